import { useNavigation } from "@react-navigation/native";
import { useCurrentMember } from "../../hooks/useSession";
import ListRow from "../common/ListRow";
import ListSection from "../common/ListSection";

const ENTRIES = [
  { routeName: "Members", title: "Members", icon: "person-add-outline" },
  { routeName: "Groups", title: "Groups", icon: "people-outline" },
  { routeName: "Rooms", title: "Rooms", icon: "location-outline" },
  { routeName: "Signals", title: "Custom signals", icon: "color-palette-outline" },
  { routeName: "WaitTimes", title: "Wait times", icon: "bar-chart-outline" },
];

const OfficeSection = () => {
  const navigation = useNavigation();
  if (useCurrentMember().role !== "admin") return null;
  return (
    <ListSection title="Office">
      {ENTRIES.map(({ routeName, title, icon }) => (
        <ListRow key={routeName} icon={icon} title={title} onPress={() => navigation.navigate(routeName)} />
      ))}
    </ListSection>
  );
};

export default OfficeSection;
