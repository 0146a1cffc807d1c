import { createStore } from "zustand/vanilla";
import { shallow } from "zustand/vanilla/shallow";
import { serializeTask } from "../sync/serializeTask";

/**
 * System or browser settings that block or delay alerts. The names are the keys of `ALERT_RESTRICTIONS`.
 * @typedef {object} AlertRestrictions
 * @property {(prefs: object) => Promise<string[]>} list The most serious comes first.
 * @property {(restriction: string, prefs: object) => Promise<void>} resolve Asks the member, or opens settings.
 * @property {(listener: () => void) => () => void} subscribe Reports that the list may have changed.
 */

/** Keeps the device's current `restrictions` in a store. `getPrefs` returns undefined while signed out. */
export const createRestrictionMonitor = ({ alertRestrictions, getPrefs }) => {
  const store = createStore(() => ({ restrictions: [] }));

  const refresh = serializeTask(async () => {
    const prefs = getPrefs();
    const previousRestrictions = store.getState().restrictions;
    // Alerts wait for this function, so a failed query must not reject it.
    const restrictions = prefs ? await alertRestrictions.list(prefs).catch(() => previousRestrictions) : [];
    if (!shallow(restrictions, previousRestrictions)) store.setState({ restrictions });
    return restrictions;
  });

  const resolve = async (restriction) => {
    await alertRestrictions.resolve(restriction, getPrefs());
    await refresh();
  };

  return { store, refresh, resolve };
};
