import { useDeferredValue } from "react";
import { View } from "react-native";
import { useIsWideLayout } from "../../hooks/useLayout";
import { useScrollEnd } from "../../hooks/useScrollEnd";
import { useRowPositions } from "../../utils/useRowPositions";
import PressGuard from "../common/PressGuard";
import SectionHeading from "../common/SectionHeading";
import RequestGrid from "./RequestGrid";
import RequestList from "./RequestList";
import SendButton, { SEND_BUTTON_MARGIN } from "./SendButton";

const HEADER_KEY = "header";

/** Returns a row for each item, after a row with the `title` of each section that has items. */
const listRows = (sections) =>
  sections.flatMap(({ title, items, renderItem }) => {
    const rows = items.map((item) => ({ key: item.clientId, item, renderItem }));
    return title && rows.length > 0 ? [{ key: title, title }, ...rows] : rows;
  });

/**
 * Cards under the floating Send button: a list on a phone, and a grid on a wide screen. A section is
 * `{ title, items, renderItem }`, and each item has a `clientId`.
 */
const RequestCollection = ({ sections, header, emptyState }) => {
  const Layout = useIsWideLayout() ? RequestGrid : RequestList;
  const rows = listRows(sections);
  const { positionKeys, heightsByKey, recordLayout } = useRowPositions([
    HEADER_KEY,
    ...rows.map(({ key }) => key),
  ]);
  const [, ...rowPositionKeys] = positionKeys;
  const { isNearEnd, scrollProps } = useScrollEnd(SEND_BUTTON_MARGIN);
  // False in the first render, so that the cards are painted before Paper's `FAB` is loaded.
  const isButtonRendered = useDeferredValue(true, false);

  const renderRow = ({ key, title, item, renderItem }, index, style) => {
    const handleLayout = (event) => recordLayout(key, event);
    return title ? (
      <SectionHeading key={key} onLayout={handleLayout} style={style}>
        {title}
      </SectionHeading>
    ) : (
      <PressGuard key={key} positionKey={rowPositionKeys[index]} onLayout={handleLayout} style={style}>
        {renderItem(item)}
      </PressGuard>
    );
  };

  return (
    <>
      <Layout
        rows={rows}
        heightsByKey={heightsByKey}
        renderRow={renderRow}
        header={<View onLayout={(event) => recordLayout(HEADER_KEY, event)}>{header}</View>}
        emptyState={emptyState}
        scrollProps={scrollProps}
      />
      {isButtonRendered && <SendButton isCompact={!isNearEnd} />}
    </>
  );
};

export default RequestCollection;
