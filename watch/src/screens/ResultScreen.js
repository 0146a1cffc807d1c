import { useEffect, useEffectEvent } from "react";
import { StyleSheet } from "react-native";
import ButtonPair from "../components/ButtonPair";
import PillButton from "../components/PillButton";
import WatchLayout from "../components/WatchLayout";
import WatchMessage from "../components/WatchMessage";
import WatchPressGuard from "../components/WatchPressGuard";
import { useWatchClient } from "../hooks/useWatchClient";

const UNDO_DURATION_MS = 5000;

// A result without `durationMs` stays until it is dismissed. One with two buttons has no `icon`, which would
// move them into the narrow bottom of a round face.
const APPEARANCES = {
  accepted: { icon: "checkmark-circle-outline", color: "success", durationMs: 1500 },
  pending: { icon: "time-outline", color: "warning", durationMs: 3000 },
  question: { color: "warning" },
  rejected: { icon: "alert-circle-outline", color: "error" },
  unconfirmed: { color: "error" },
  unknown: { icon: "information-circle-outline", color: "info" },
};

const canUndo = ({ status, tap }) =>
  (status === "accepted" || status === "pending") && tap.message.type === "send";

/** Returns at most two buttons. Each dismisses `result`, and then calls its `onPress` if it has one. */
const getButtons = (result, { answerQuestion, retryTap, undoSend }) => {
  if (canUndo(result)) return [{ label: "Undo", variant: "neutral", onPress: () => undoSend(result) }];
  switch (result.status) {
    case "accepted":
    case "pending":
      return [];
    case "question":
      return result.choices.map(({ label, changes }) =>
        changes ? { label, onPress: () => answerQuestion(result, changes) } : { label },
      );
    case "unconfirmed":
      return [{ label: "OK" }, { label: "Try again", onPress: () => retryTap(result) }];
    default:
      return [{ label: "OK" }];
  }
};

/** Shows a `TapResult` over the whole face. */
const ResultScreen = ({ result }) => {
  const client = useWatchClient();
  const { icon, color, durationMs } = APPEARANCES[result.status];
  const timeoutMs = canUndo(result) ? UNDO_DURATION_MS : durationMs;
  const handleTimeout = useEffectEvent(() => client.dismissResult(result));

  useEffect(() => {
    if (timeoutMs === undefined) return undefined;
    return client.scheduler.schedule(() => handleTimeout(), timeoutMs);
  }, [client, timeoutMs]);

  const renderButton = ({ label, variant, onPress }, isCompact) => {
    const handlePress = () => {
      client.dismissResult(result);
      onPress?.();
    };
    return <PillButton label={label} variant={variant} isCompact={isCompact} onPress={handlePress} />;
  };

  const [firstButton, secondButton] = getButtons(result, client);

  return (
    <WatchLayout>
      <WatchMessage icon={icon} color={color} title={result.text} help={result.detail}>
        {firstButton && (
          <WatchPressGuard positionKey={result.status} style={secondButton && styles.pair}>
            {secondButton ? (
              <ButtonPair
                first={renderButton({ ...firstButton, variant: "neutral" })}
                second={renderButton(secondButton)}
              />
            ) : (
              renderButton(firstButton, true)
            )}
          </WatchPressGuard>
        )}
      </WatchMessage>
    </WatchLayout>
  );
};

const styles = StyleSheet.create({
  pair: { marginBottom: 16 },
});

export default ResultScreen;
