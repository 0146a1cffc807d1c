import { useNavigation } from "@react-navigation/native";
import { Divider } from "react-native-paper";
import ActionButton from "../common/ActionButton";
import ThemedText from "../common/ThemedText";

/** Only a member can get a pairing code, so an activation does not offer one. */
const MissingEmailHelp = ({ isActivation }) => {
  const navigation = useNavigation();
  return (
    <>
      <Divider bold />
      <ThemedText color="mutedText">
        <ThemedText variant="label">No email? </ThemedText>
        {isActivation
          ? "Check your spam folder, or tell whoever invited you. Your link keeps working."
          : "Check your spam folder, or ask an admin for a pairing code. It needs no email."}
      </ThemedText>
      {!isActivation && (
        <ActionButton
          label="Use a pairing code"
          icon="key-outline"
          variant="outlined"
          onPress={() => navigation.navigate("Pairing")}
        />
      )}
    </>
  );
};

export default MissingEmailHelp;
