import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import ActionButton from "../../src/components/common/ActionButton";
import ListRow from "../../src/components/common/ListRow";
import ListSection from "../../src/components/common/ListSection";

const WatchNotificationList = ({ tray }) => {
  const { notifications, toastText } = useStore(tray.store);
  return (
    <ListSection title="Watch notifications">
      {toastText && <ListRow icon="chatbox-outline" title={toastText} subtitle="The last button’s result" />}
      {notifications.map((notification) => (
        <View key={notification.tag}>
          <ListRow title={notification.title} subtitle={notification.body} />
          <View style={styles.buttons}>
            {notification.buttons.map(({ label }) => (
              <ActionButton
                key={label}
                label={label}
                aria-label={`Watch notification: ${label}`}
                variant="text"
                onPress={() => tray.pressButton(notification, label)}
              />
            ))}
          </View>
        </View>
      ))}
    </ListSection>
  );
};

const styles = StyleSheet.create({
  buttons: { flexDirection: "row", flexWrap: "wrap", columnGap: 8, paddingHorizontal: 10 },
});

export default WatchNotificationList;
