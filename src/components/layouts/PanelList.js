import { SectionList, StyleSheet, View } from "react-native";
import PanelSlice from "../common/PanelSlice";
import SectionHeading from "../common/SectionHeading";
import { contentStyle } from "./ScreenLayout";

/** For a virtualized list that has a text field in its header. */
export const VIRTUALIZED_FORM_PROPS = {
  initialNumToRender: 16,
  windowSize: 5,
  keyboardShouldPersistTaps: "handled",
  // On Android, clipping takes the focus from the field.
  removeClippedSubviews: false,
};

const renderSectionHeader = ({ section: { title } }) =>
  title ? <SectionHeading style={styles.heading}>{title}</SectionHeading> : null;

const renderItem = ({ item, index, section }) => (
  <PanelSlice isFirst={index === 0} isLast={index === section.data.length - 1}>
    {section.renderRow(item)}
  </PanelSlice>
);

/**
 * A virtualized list with the look of `ListSection`. A section is `{ key, title, data, renderRow }`, its
 * items have an `id`, and it is left out while it has none.
 */
const PanelList = ({ sections, header, footer, emptyState, ...listProps }) => (
  <SectionList
    sections={sections.filter(({ data }) => data.length > 0)}
    renderSectionHeader={renderSectionHeader}
    renderItem={renderItem}
    ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : null}
    ListFooterComponent={footer}
    ListEmptyComponent={emptyState}
    contentContainerStyle={styles.content}
    {...VIRTUALIZED_FORM_PROPS}
    {...listProps}
  />
);

const styles = StyleSheet.create({
  content: { ...contentStyle, flexGrow: 1 },
  header: { gap: 16, marginBottom: 16 },
  heading: { marginBottom: 4 },
});

export default PanelList;
