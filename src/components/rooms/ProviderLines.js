import { useState } from "react";
import { View } from "react-native";
import { getOnDutyProviders } from "../../domain/providerLines";
import { useTimedSessionState } from "../../hooks/useServerTime";
import ListSection from "../common/ListSection";
import Panel from "../common/Panel";
import Columns from "./Columns";
import ProviderLine from "./ProviderLine";
import ShowAllButton from "./ShowAllButton";

const COLLAPSED_LINE_COUNT = 4;

/** One line for each on-duty provider: rows on one panel, or with `isHorizontal` a panel each, side by side. */
const ProviderLines = ({ title, isHorizontal }) => {
  const providers = useTimedSessionState(({ directory }, now) => getOnDutyProviders(directory, now));
  const [isExpanded, setIsExpanded] = useState(false);
  if (providers.length === 0) return null;

  const shownProviders = isExpanded ? providers : providers.slice(0, COLLAPSED_LINE_COUNT);
  const lines = shownProviders.map((provider) => <ProviderLine key={provider.id} provider={provider} />);

  return (
    <View>
      {isHorizontal ? (
        <Columns columnCount={providers.length < COLLAPSED_LINE_COUNT ? 3 : COLLAPSED_LINE_COUNT}>
          {lines.map((line) => (
            <Panel key={line.key}>{line}</Panel>
          ))}
        </Columns>
      ) : (
        <ListSection title={title}>{lines}</ListSection>
      )}
      {providers.length > COLLAPSED_LINE_COUNT && (
        <ShowAllButton isExpanded={isExpanded} onExpandedChange={setIsExpanded} />
      )}
    </View>
  );
};

export default ProviderLines;
