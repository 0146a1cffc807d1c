import { FlatList, StyleSheet, View } from "react-native";
import { radius } from "../../constants/theme";
import { useIsWideLayout } from "../../hooks/useLayout";
import { useRovingFocus } from "../../hooks/useRovingFocus";
import { useColors } from "../../hooks/useTheme";
import { splitIntoRows } from "../../utils/grid";
import NoMatches from "../common/NoMatches";
import Panel from "../common/Panel";
import SectionHeading from "../common/SectionHeading";
import { VIRTUALIZED_FORM_PROPS } from "../layouts/PanelList";
import { contentStyle } from "../layouts/ScreenLayout";

const CELL_PADDING = 5;
const WIDE_CONTENT_WIDTH = 1120;
const VIEWPORT_ROW_COUNT = 8;

const createRows = (sections, columnCount) =>
  sections.flatMap(({ title, options }) =>
    splitIntoRows(options, columnCount).map((rowOptions, rowIndex) => ({
      key: rowOptions[0].id,
      title: rowIndex === 0 ? title : undefined,
      options: rowOptions,
    })),
  );

const getEnabledIds = ({ options }) => options.filter(({ isDisabled }) => !isDisabled).map(({ id }) => id);

/** The first render fills the viewport, and extends to a nearby `selectedId`, which gets the focus on mount. */
const countInitialRows = (rows, selectedId) => {
  const selectedIndex = rows
    .slice(0, VIRTUALIZED_FORM_PROPS.initialNumToRender)
    .findIndex((row) => getEnabledIds(row).includes(selectedId));
  return Math.max(VIEWPORT_ROW_COUNT, selectedIndex + 1);
};

/**
 * A virtualized grid of choices that is one tab stop. A section is `{ title, options }`, and an option has an `id`
 * and optionally `isDisabled`. `renderOption(option, rowProps)` returns a list row that takes `rowProps`.
 * `keyHandlers` are those of `useRovingFocus`.
 */
const OptionGrid = ({ sections, columnCount, selectedId, header, renderOption, ...keyHandlers }) => {
  const colors = useColors();
  const isWideLayout = useIsWideLayout();
  const rows = createRows(sections, columnCount);
  const idRows = rows.map(getEnabledIds).filter((ids) => ids.length > 0);
  const getFocusProps = useRovingFocus({ idRows, initialId: selectedId, ...keyHandlers });

  const renderCell = (option) => (
    <View key={option.id} style={[styles.cell, { width: `${100 / columnCount}%` }]}>
      <Panel style={styles.panel}>
        {renderOption(option, {
          style: styles.option,
          ...(option.isDisabled ? { disabled: true } : getFocusProps(option.id)),
        })}
        {option.id === selectedId && <View style={[styles.outline, { borderColor: colors.info }]} />}
      </Panel>
    </View>
  );

  const renderRow = ({ item: { title, options } }) => (
    <>
      {title && <SectionHeading style={styles.heading}>{title}</SectionHeading>}
      <View style={styles.row}>{options.map(renderCell)}</View>
    </>
  );

  return (
    <FlatList
      {...VIRTUALIZED_FORM_PROPS}
      initialNumToRender={countInitialRows(rows, selectedId)}
      data={rows}
      renderItem={renderRow}
      ListHeaderComponent={<View style={styles.header}>{header}</View>}
      ListEmptyComponent={NoMatches}
      contentContainerStyle={[styles.content, isWideLayout && styles.wideContent]}
    />
  );
};

const styles = StyleSheet.create({
  content: { ...contentStyle, paddingHorizontal: contentStyle.padding - CELL_PADDING },
  wideContent: { maxWidth: WIDE_CONTENT_WIDTH },
  header: { gap: 12, paddingHorizontal: CELL_PADDING, paddingBottom: 12 - CELL_PADDING },
  heading: { marginTop: 10, paddingHorizontal: CELL_PADDING },
  row: { flexDirection: "row" },
  cell: { padding: CELL_PADDING },
  panel: { flexGrow: 1 },
  // The negative offset keeps a browser's focus ring inside the panel, which clips its children.
  option: { flexGrow: 1, minHeight: 64, borderRadius: radius.card, outlineOffset: -4 },
  outline: {
    position: "absolute",
    inset: 0,
    borderWidth: 2,
    borderRadius: radius.card,
    pointerEvents: "none",
  },
});

export default OptionGrid;
