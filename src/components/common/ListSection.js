import { Children, Fragment } from "react";
import { StyleSheet, View } from "react-native";
import { Divider } from "react-native-paper";
import Panel from "./Panel";
import SectionHeading from "./SectionHeading";

/** Rows on one panel, with dividers between them. Renders nothing without rows. */
const ListSection = ({ title, role, children }) => {
  const rows = Children.toArray(children);
  if (rows.length === 0) return null;
  return (
    <View style={styles.section}>
      {title && <SectionHeading>{title}</SectionHeading>}
      <Panel role={role} aria-label={role && title}>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider bold horizontalInset />}
            {row}
          </Fragment>
        ))}
      </Panel>
    </View>
  );
};

const styles = StyleSheet.create({
  section: { gap: 8 },
});

export default ListSection;
