import { formatServerHost } from "../../domain/serverAddress";
import { useRuntime } from "../../hooks/useRuntime";
import { useServerInfo } from "../../hooks/useServerInfo";
import { useDirectory } from "../../hooks/useSession";
import ListRow from "../common/ListRow";
import ListSection from "../common/ListSection";

const AboutSection = () => {
  const { appVersion } = useRuntime().adapters;
  const { serverUrl, serverVersion } = useServerInfo();
  const { office } = useDirectory();
  return (
    <ListSection title="About">
      <ListRow icon="business-outline" title={office.name} subtitle={formatServerHost(serverUrl)} />
      <ListRow
        icon="information-circle-outline"
        title="Version"
        subtitle={serverVersion ? `App ${appVersion} · Server ${serverVersion}` : `App ${appVersion}`}
      />
    </ListSection>
  );
};

export default AboutSection;
