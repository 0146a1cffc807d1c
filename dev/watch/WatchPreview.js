import { useStore } from "zustand";
import { createStore } from "zustand/vanilla";
import ListSection from "../../src/components/common/ListSection";
import SwitchRow from "../../src/components/common/SwitchRow";
import WatchFrame from "./WatchFrame";

// Outside React, because the dev panel unmounts when it is collapsed.
const settingsStore = createStore(() => ({ isRound: true, isSmall: false, isInRange: true }));

export const WatchPreview = ({ watch }) => {
  const { isRound, isSmall } = useStore(settingsStore);
  return (
    <WatchFrame client={watch.client} face={{ size: isSmall ? 192 : 227, isRound }} label="Watch preview" />
  );
};

export const WatchPreviewSettings = ({ watch }) => {
  const settings = useStore(settingsStore);
  const isCharging = useStore(watch.tray.store, (state) => state.isCharging);

  const setInRange = (isInRange) => {
    settingsStore.setState({ isInRange });
    watch.setPeerStatus(isInRange ? "reachable" : "disconnected");
  };

  return (
    <ListSection title="Watch preview">
      <SwitchRow title="In range of the phone" value={settings.isInRange} onValueChange={setInRange} />
      <SwitchRow
        title="On its charger"
        value={isCharging}
        onValueChange={(value) => watch.tray.store.setState({ isCharging: value })}
      />
      <SwitchRow
        title="Round face"
        value={settings.isRound}
        onValueChange={(isRound) => settingsStore.setState({ isRound })}
      />
      <SwitchRow
        title="Small face"
        value={settings.isSmall}
        onValueChange={(isSmall) => settingsStore.setState({ isSmall })}
      />
    </ListSection>
  );
};
