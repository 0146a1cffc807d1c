import { Asset } from "expo-asset";
import { createStore } from "zustand/vanilla";
import { SECOND_MS } from "../../constants/durations";
import { TONE_ASSETS } from "../toneAssets";

// `play` stays pending while the browser defers a background tab's media, and the notification waits for it.
const PLAY_TIMEOUT_MS = 2 * SECOND_MS;
// `play` rejects with the first under the autoplay policy, and with the second when the timeout calls `pause`.
const BLOCKED_ERROR_NAMES = ["NotAllowedError", "AbortError"];

/** Plays the tones. `store` has `isBlocked` while the browser's autoplay policy may mute the page. */
export const createBrowserSound = (logError) => {
  const readState = () => ({ isBlocked: !navigator.userActivation.hasBeenActive });
  const store = createStore(readState);

  // The update is deferred, so that removing the banner does not move a button before its press is handled.
  const handlePressEnd = () => setTimeout(() => store.getState().isBlocked && store.setState(readState));
  for (const eventName of ["click", "keyup"])
    window.addEventListener(eventName, handlePressEnd, { capture: true });

  // The tones are loaded now, because some alerts have to sound while the server is unreachable.
  const audioByTone = Object.fromEntries(
    Object.entries(TONE_ASSETS).map(([tone, asset]) => [tone, new Audio(Asset.fromModule(asset).uri)]),
  );

  /** Resolves to whether the tone has started. */
  const playTone = async (tone) => {
    const audio = audioByTone[tone];
    if (audio.error) audio.load();
    audio.currentTime = 0;
    const timeoutId = setTimeout(() => audio.pause(), PLAY_TIMEOUT_MS);
    try {
      await audio.play();
      store.setState({ isBlocked: false });
      return true;
    } catch (error) {
      if (!BLOCKED_ERROR_NAMES.includes(error.name)) logError(error, `Playing the tone ${tone} failed`);
      store.setState({ isBlocked: true });
      return false;
    } finally {
      clearTimeout(timeoutId);
    }
  };

  return { store, playTone };
};
