import { WATCH_STATUSES } from "../../constants/watchStatuses";
import { getPlanUsage } from "../../domain/plan";
import { useDirectory } from "../../hooks/useSession";
import ListRow from "../common/ListRow";
import ListSection from "../common/ListSection";

const PlanDetails = () => {
  const directory = useDirectory();
  const { name, timeZone, watchEnabled } = directory.office;
  const { planName, usageText } = getPlanUsage(directory);
  return (
    <ListSection title="Office and plan">
      <ListRow icon="business-outline" title={name} subtitle={planName} />
      <ListRow icon="color-palette-outline" title="Custom signals" subtitle={usageText} />
      <ListRow
        icon="watch-outline"
        title="Watch"
        subtitle={watchEnabled ? "Included" : WATCH_STATUSES.planExcluded.label}
      />
      <ListRow icon="globe-outline" title="Time zone" subtitle={timeZone.replaceAll("_", " ")} />
    </ListSection>
  );
};

export default PlanDetails;
