import { useNavigation } from "@react-navigation/native";
import { getRequestsToHandOver } from "../../domain/handover";
import {
  AVAILABLE_CHANGES,
  createBusyChanges,
  formatBusy,
  formatOffDutyTitle,
  getAvailability,
} from "../../domain/members";
import { useTimedSessionState } from "../useServerTime";
import { useSession } from "../useSession";

const describeOwnStatus = ({ member, directory, outboxEntries, isOutboxPending }, now) => ({
  availability: getAvailability(member, now),
  busyTitle: formatBusy(member),
  offDutyTitle: formatOffDutyTitle(member, directory.office.timeZone, now),
  isPending: isOutboxPending && outboxEntries.some(({ kind }) => kind === "member"),
});

export const useAvailability = () => {
  const navigation = useNavigation();
  const session = useSession();

  const setOffDutyUntil = (offDutyUntil) => {
    session.updateAvailability({ ...AVAILABLE_CHANGES, offDutyUntil });
    const { openRequests } = session.store.getState();
    if (getRequestsToHandOver(openRequests, session.memberId).length > 0)
      navigation.navigate("HandoverQuestion");
  };

  return {
    ...useTimedSessionState(describeOwnStatus),
    setAvailable: () => session.updateAvailability(AVAILABLE_CHANGES),
    /** `minutes` is null when Busy has no end. */
    setBusy: (minutes) => session.updateAvailability(createBusyChanges(minutes, session.getServerTime())),
    setOffDutyUntil,
  };
};
