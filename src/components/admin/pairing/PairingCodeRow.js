import { useState } from "react";
import ListRow from "../../common/ListRow";
import PairingCodeDialog from "./PairingCodeDialog";

/** `dialogProps` are the `name` and the `memberId` or `roomId` for `PairingCodeDialog`. */
const PairingCodeRow = ({ subtitle, ...dialogProps }) => {
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  return (
    <>
      <ListRow
        icon="qr-code-outline"
        title="Show a pairing code"
        subtitle={subtitle}
        onPress={() => setIsDialogVisible(true)}
      />
      {isDialogVisible && <PairingCodeDialog {...dialogProps} onDismiss={() => setIsDialogVisible(false)} />}
    </>
  );
};

export default PairingCodeRow;
