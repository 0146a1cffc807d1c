import { useSignOut } from "../../hooks/auth/useSignOut";
import ListRow from "../common/ListRow";
import ListSection from "../common/ListSection";

const SignOutSection = () => {
  const signOut = useSignOut();
  return (
    <ListSection>
      <ListRow icon="log-out-outline" title="Sign out" isDestructive trailing={null} onPress={signOut} />
    </ListSection>
  );
};

export default SignOutSection;
