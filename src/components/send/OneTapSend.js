import { useState } from "react";
import { StyleSheet } from "react-native";
import PressGuard from "../common/PressGuard";
import Touchable from "../common/Touchable";

/** A `Touchable` that sends in one tap. Each press restarts its `PressGuard`, so a double tap sends once. */
const OneTapSend = ({ positionKey, onSend, ...touchableProps }) => {
  const [pressCount, setPressCount] = useState(0);

  const handlePress = () => {
    setPressCount(pressCount + 1);
    onSend();
  };

  return (
    <PressGuard positionKey={`${positionKey}/${pressCount}`} style={styles.guard}>
      <Touchable onPress={handlePress} {...touchableProps} />
    </PressGuard>
  );
};

const styles = StyleSheet.create({
  guard: { flexGrow: 1 },
});

export default OneTapSend;
