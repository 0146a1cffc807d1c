import { StyleSheet, View } from "react-native";
import { radius, size } from "../../constants/theme";
import { formatServerHost } from "../../domain/serverAddress";
import { createStylesHook } from "../../hooks/useTheme";
import Icon from "../common/Icon";
import InlineButton from "../common/InlineButton";
import ThemedText from "../common/ThemedText";

/** Shows the whole host, never a shortened one, because the member decides by it whether to trust a link. */
const ServerHost = ({ serverUrl, onChangePress }) => {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <Icon name="globe-outline" color="mutedText" />
      <ThemedText variant={onChangePress ? "body" : "label"} style={styles.host}>
        {formatServerHost(serverUrl)}
      </ThemedText>
      {onChangePress && <InlineButton label="Change" color="info" onPress={onChangePress} />}
    </View>
  );
};

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    container: {
      minHeight: size.touchTarget,
      flexDirection: "row",
      alignItems: "center",
      paddingLeft: 12,
      borderRadius: radius.control,
      backgroundColor: colors.background,
    },
    host: { flex: 1, minWidth: 0, padding: 10 },
  }),
);

export default ServerHost;
