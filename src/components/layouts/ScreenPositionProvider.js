import { useIsFocused } from "@react-navigation/native";
import { PositionKeyContext, usePositionKey } from "../../hooks/usePositionKey";

/** Restarts the press guards of `children` when their screen gains the focus, or `bannerHeight` changes. */
const ScreenPositionProvider = ({ bannerHeight, children }) => {
  const positionKey = usePositionKey(`${useIsFocused()}/${bannerHeight}`);
  return <PositionKeyContext value={positionKey}>{children}</PositionKeyContext>;
};

export default ScreenPositionProvider;
