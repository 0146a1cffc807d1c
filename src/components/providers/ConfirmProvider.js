import { useCallback, useState } from "react";
import { ConfirmContext } from "../../hooks/useConfirm";
import ActionButton from "../common/ActionButton";
import DialogLayout from "../layouts/DialogLayout";

const ConfirmProvider = ({ children }) => {
  const [confirmation, setConfirmation] = useState(null);

  const confirmAction = useCallback(
    (content) => new Promise((resolve) => setConfirmation({ ...content, resolve })),
    [],
  );

  const resolveConfirmation = (isConfirmed) => {
    confirmation.resolve(isConfirmed);
    setConfirmation(null);
  };

  return (
    <ConfirmContext value={confirmAction}>
      {children}
      {confirmation && (
        <DialogLayout
          title={confirmation.title}
          message={confirmation.message}
          dismissLabel={confirmation.cancelLabel}
          onDismiss={() => resolveConfirmation(false)}
          actions={
            <ActionButton
              label={confirmation.confirmLabel}
              variant={confirmation.isDestructive ? "destructive" : "primary"}
              onPress={() => resolveConfirmation(true)}
            />
          }
        />
      )}
    </ConfirmContext>
  );
};

export default ConfirmProvider;
