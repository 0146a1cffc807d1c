import { useEffect } from "react";
import ButtonPair from "../components/ButtonPair";
import PillButton from "../components/PillButton";
import WatchLayout from "../components/WatchLayout";
import WatchMessage from "../components/WatchMessage";
import { useScreenPressGuard } from "../hooks/usePressGuard";
import { useWatchClient } from "../hooks/useWatchClient";

const UNDO_DURATION_MS = 5000;

// A notice without `durationMs` stays until it is dismissed.
const APPEARANCES = {
  accepted: { icon: "checkmark", color: "success", durationMs: 1500 },
  pending: { icon: "clock", color: "warning", durationMs: 3000 },
  duplicate: { icon: "clock", color: "warning" },
  rejected: { icon: "alert", color: "error" },
  unconfirmed: { icon: "alert", color: "error" },
};

/** The outcome of a tap, over the whole face. */
const NoticeScreen = ({ notice }) => {
  const { scheduler, dismissNotice, sendDuplicate, undoSend } = useWatchClient();
  const guardPress = useScreenPressGuard(notice);
  const { icon, color, durationMs } = APPEARANCES[notice.status];
  const canUndo = notice.message.type === "send" && durationMs !== undefined;

  useEffect(() => {
    if (durationMs === undefined) return undefined;
    return scheduler.schedule(() => dismissNotice(notice), canUndo ? UNDO_DURATION_MS : durationMs);
  }, [canUndo, dismissNotice, durationMs, notice, scheduler]);

  const createPressHandler = (runAction) =>
    guardPress(() => {
      dismissNotice(notice);
      runAction?.(notice);
    });

  const renderButtons = () => {
    if (notice.status === "duplicate") {
      return (
        <ButtonPair
          first={<PillButton label="Don’t send" variant="neutral" onPress={createPressHandler()} />}
          second={<PillButton label="Send anyway" onPress={createPressHandler(sendDuplicate)} />}
        />
      );
    }
    if (canUndo)
      return <PillButton label="Undo" variant="neutral" isCompact onPress={createPressHandler(undoSend)} />;
    return durationMs === undefined && <PillButton label="OK" isCompact onPress={createPressHandler()} />;
  };

  return (
    <WatchLayout>
      <WatchMessage icon={icon} color={color} title={notice.text} help={notice.detail}>
        {renderButtons()}
      </WatchMessage>
    </WatchLayout>
  );
};

export default NoticeScreen;
