import { useMutation, useQuery } from "@tanstack/react-query";
import Avatar from "../src/components/common/Avatar";
import ErrorBanner from "../src/components/common/ErrorBanner";
import ListSection from "../src/components/common/ListSection";
import OptionRow from "../src/components/common/OptionRow";
import { getInitials, getMemberColor } from "../src/domain/memberAvatars";
import { formatRole } from "../src/domain/members";
import { useClientState, useRuntime } from "../src/hooks/useRuntime";

const TestLogins = ({ onSignedIn }) => {
  const { client, adapters } = useRuntime();
  const currentMemberId = useClientState(({ session }) => session?.memberId);
  const members = useQuery({ queryKey: ["logins"], queryFn: () => client.httpClient.get("/dev/logins") });
  const login = useMutation({
    mutationFn: async (memberId) => client.signIn(await client.httpClient.post(`/dev/logins/${memberId}`)),
    onSuccess: onSignedIn,
  });
  const error = members.error ?? login.error;

  return (
    <>
      <ErrorBanner message={error && `${adapters.serverUrl}: ${error.message}`} />
      <ListSection title="Test logins" role="radiogroup">
        {members.data?.map((member) => (
          <OptionRow
            key={member.id}
            leading={
              <Avatar
                icon={member.roomId && "desktop-outline"}
                initials={getInitials(member.displayName)}
                fillColor={getMemberColor(member)}
              />
            }
            title={member.displayName}
            subtitle={formatRole(member)}
            isSelected={member.id === currentMemberId}
            onPress={() => login.mutate(member.id)}
          />
        ))}
      </ListSection>
    </>
  );
};

export default TestLogins;
