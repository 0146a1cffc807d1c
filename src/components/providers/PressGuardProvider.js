import { useReducer } from "react";
import { PositionKeyContext, UncoverContext } from "../../hooks/usePositionKey";

const PressGuardProvider = ({ children }) => {
  const [uncoverCount, reportUncover] = useReducer((count) => count + 1, 0);
  return (
    <UncoverContext value={reportUncover}>
      <PositionKeyContext value={uncoverCount}>{children}</PositionKeyContext>
    </UncoverContext>
  );
};

export default PressGuardProvider;
