import ReassignLayout from "../../components/queue/ReassignLayout";
import RoomList from "../../components/send/RoomList";

const RoomChangeScreen = ({ navigation, route }) => (
  <ReassignLayout clientId={route.params.clientId} title="Change room" question="Which room?">
    {({ request, header, reassignRequest }) => (
      <RoomList
        header={header}
        selectedRoomId={request.roomId}
        onSelect={(roomId) => (roomId === request.roomId ? navigation.goBack() : reassignRequest({ roomId }))}
      />
    )}
  </ReassignLayout>
);

export default RoomChangeScreen;
