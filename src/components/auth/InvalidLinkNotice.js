import { useNavigation } from "@react-navigation/native";
import ActionButton from "../common/ActionButton";
import EmptyState from "../common/EmptyState";
import AuthLayout from "./AuthLayout";

const InvalidLinkNotice = () => {
  const navigation = useNavigation();
  return (
    <AuthLayout onBack={navigation.popToTop}>
      <EmptyState
        icon="link"
        intent="warning"
        title="Ask your office for a new link"
        message="This one has expired or was already used."
      />
      <ActionButton
        label="Already joined? Sign in"
        variant="outlined"
        onPress={() => navigation.navigate("SignIn")}
      />
    </AuthLayout>
  );
};

export default InvalidLinkNotice;
