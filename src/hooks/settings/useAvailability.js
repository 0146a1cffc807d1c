import { formatOffDutyTitle, getAvailability } from "../../domain/members";
import { useServerTime } from "../useServerTime";
import { useCurrentMember, useDirectory, useSession } from "../useSession";

export const useAvailability = () => {
  const session = useSession();
  const member = useCurrentMember();
  const { timeZone } = useDirectory().office;
  const availability = useServerTime((now) => getAvailability(member, now));
  const offDutyTitle = useServerTime((now) => formatOffDutyTitle(member, timeZone, now));

  return {
    availability,
    offDutyTitle,
    /** Takes "available" or "busy", and ends any time off duty. */
    setAvailability: (value) =>
      session.updateAvailability({ available: value === "available", offDutyUntil: null }),
    setOffDutyUntil: (offDutyUntil) => session.updateAvailability({ offDutyUntil }),
  };
};
