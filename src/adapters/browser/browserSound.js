import { Asset } from "expo-asset";
import { createStore } from "zustand/vanilla";
import { TONE_ASSETS } from "../toneAssets";

/** Plays the tones. `store` has `isBlocked` while the browser's autoplay policy may mute the page. */
export const createBrowserSound = () => {
  const readState = () => ({ isBlocked: !navigator.userActivation.hasBeenActive });
  const store = createStore(readState);

  // After the press has been handled, so that the banner leaves without moving a button from under it.
  const handlePressEnd = () => setTimeout(() => store.getState().isBlocked && store.setState(readState));
  for (const eventName of ["click", "keyup"])
    window.addEventListener(eventName, handlePressEnd, { capture: true });

  // Loaded at once, because the notice of a Pending action has to sound while the server is unreachable.
  const audioByTone = Object.fromEntries(
    Object.entries(TONE_ASSETS).map(([tone, asset]) => [tone, new Audio(Asset.fromModule(asset).uri)]),
  );

  const playTone = (tone) => {
    const audio = audioByTone[tone];
    if (audio.error) audio.load();
    audio.currentTime = 0;
    audio.play().then(
      () => store.setState({ isBlocked: false }),
      (error) => store.setState({ isBlocked: error.name === "NotAllowedError" }),
    );
  };

  return { store, playTone };
};
