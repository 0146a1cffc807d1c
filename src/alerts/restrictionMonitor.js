import { createStore } from "zustand/vanilla";
import { shallow } from "zustand/vanilla/shallow";
import { ALERT_RESTRICTIONS } from "../constants/alertRestrictions";
import { getUrgentPrefs } from "../domain/alertPrefs";
import { serializeTask } from "../sync/serializeTask";

/**
 * Reads the system's or the browser's settings that block or delay the alerts that are posted with `prefs`.
 * @typedef {object} AlertRestrictions
 * @property {(prefs: object) => Promise<string[]>} list Resolves to keys of `ALERT_RESTRICTIONS`.
 * @property {(restriction: string, prefs: object) => Promise<void>} resolve Shows the system's permission
 *   dialog or its settings screen.
 * @property {(listener: () => void) => () => void} subscribe Reports that the list may have changed.
 */

// Urgency 4 has its own channel. Each key is the name under which a restriction of only that channel is shown.
const URGENT_ONLY_RESTRICTIONS = {
  urgentChannelSilenced: "channelSilenced",
  urgentDoNotDisturb: "doNotDisturb",
};

/**
 * Keeps the device's `restrictions` in a store, the most serious first.
 * @param options.getPrefs Returns null while the device has no member to alert.
 */
export const createRestrictionMonitor = ({ adapters: { alertRestrictions, logError }, getPrefs }) => {
  const store = createStore(() => ({ restrictions: [] }));
  let routineRestrictions = [];
  let urgentRestrictions = [];
  let notifierRestrictions = [];

  const listUrgentOnlyRestrictions = () =>
    Object.entries(URGENT_ONLY_RESTRICTIONS)
      .filter(([, name]) => urgentRestrictions.includes(name) && !routineRestrictions.includes(name))
      .map(([urgentOnlyName]) => urgentOnlyName);

  const updateStore = () => {
    const names = [...notifierRestrictions, ...routineRestrictions, ...listUrgentOnlyRestrictions()];
    const restrictions = Object.keys(ALERT_RESTRICTIONS).filter((name) => names.includes(name));
    if (!shallow(restrictions, store.getState().restrictions)) store.setState({ restrictions });
  };

  /** Never rejects, because alerts wait for it. After a failed query the previous restrictions stay. */
  const refresh = serializeTask(async () => {
    const prefs = getPrefs();
    try {
      routineRestrictions = prefs ? await alertRestrictions.list(prefs) : [];
      urgentRestrictions = prefs ? await alertRestrictions.list(getUrgentPrefs(prefs)) : [];
    } catch (error) {
      logError(error, "Reading the system's notification settings failed");
    }
    updateStore();
    return store.getState().restrictions;
  });

  const getPostRestrictions = ({ isUrgent }) => [
    ...notifierRestrictions,
    ...(isUrgent ? urgentRestrictions : routineRestrictions),
  ];

  const setNotifierFailed = (hasFailed) => {
    notifierRestrictions = hasFailed ? ["notifierFailed"] : [];
    updateStore();
  };

  const resolve = async (restriction) => {
    if (restriction in URGENT_ONLY_RESTRICTIONS) {
      await alertRestrictions.resolve(URGENT_ONLY_RESTRICTIONS[restriction], getUrgentPrefs(getPrefs()));
    } else {
      await alertRestrictions.resolve(restriction, getPrefs());
    }
    await refresh();
  };

  return { store, refresh, resolve, getPostRestrictions, listUrgentOnlyRestrictions, setNotifierFailed };
};
