import { useCallback, useState } from "react";
import { ConfirmContext } from "../../hooks/useConfirm";
import ActionButton from "./ActionButton";
import DialogLayout from "./DialogLayout";

const ConfirmProvider = ({ children }) => {
  const [question, setQuestion] = useState(null);

  const confirm = useCallback(
    (content) => new Promise((resolve) => setQuestion({ ...content, resolve })),
    [],
  );

  const answerQuestion = (isConfirmed) => {
    question.resolve(isConfirmed);
    setQuestion(null);
  };

  return (
    <ConfirmContext value={confirm}>
      {children}
      {question && (
        <DialogLayout
          title={question.title}
          message={question.message}
          dismissLabel={question.cancelLabel}
          onDismiss={() => answerQuestion(false)}
          actions={
            <ActionButton
              label={question.confirmLabel}
              variant={question.isDestructive ? "destructive" : "primary"}
              onPress={() => answerQuestion(true)}
            />
          }
        />
      )}
    </ConfirmContext>
  );
};

export default ConfirmProvider;
