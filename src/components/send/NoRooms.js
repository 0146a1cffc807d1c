import { useNavigation } from "@react-navigation/native";
import { useCurrentMember } from "../../hooks/useSession";
import ActionButton from "../common/ActionButton";
import EmptyState from "../common/EmptyState";

const NoRooms = () => {
  const navigation = useNavigation();
  const isAdmin = useCurrentMember().role === "admin";
  return (
    <EmptyState
      icon="location"
      title="No rooms yet"
      message={`Every signal says where to go. ${isAdmin ? "Add your rooms first." : "Ask an admin to add your rooms."}`}
    >
      {isAdmin && <ActionButton label="Add rooms" icon="add" onPress={() => navigation.navigate("Rooms")} />}
    </EmptyState>
  );
};

export default NoRooms;
