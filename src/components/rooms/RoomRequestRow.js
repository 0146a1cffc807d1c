import { memo } from "react";
import { getRoomAnswerers } from "../../domain/roomAnswers";
import { useSessionState } from "../../hooks/useSession";
import RequestRow from "../queue/RequestRow";
import RoomAnswerButtons from "./RoomAnswerButtons";

/** A request on the screen of the room `roomId`. Its card names the room only if that is another one. */
const RoomRequestRow = ({ request, roomId }) => {
  const canAnswerHere = useSessionState((state) => getRoomAnswerers(request, "done", state).length > 0);
  return (
    <RequestRow request={request} view={request.roomId === roomId ? "room" : "sender"}>
      {canAnswerHere && <RoomAnswerButtons request={request} />}
    </RequestRow>
  );
};

export default memo(RoomRequestRow);
