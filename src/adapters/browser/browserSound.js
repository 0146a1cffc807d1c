import { Asset } from "expo-asset";
import { createStore } from "zustand/vanilla";
import { TONE_ASSETS } from "../toneAssets";

const ACTIVATION_EVENT_NAMES = ["click", "keyup"];

const createAudio = (tone) => new Audio(Asset.fromModule(TONE_ASSETS[tone]).uri);

/** Plays the tones. `store` has `isBlocked` while the browser's autoplay policy mutes the page. */
export const createBrowserSound = () => {
  const store = createStore(() => ({ isBlocked: !navigator.userActivation.hasBeenActive }));

  // These events end a press, so the banner that leaves does not move a button from under the pointer.
  for (const eventName of ACTIVATION_EVENT_NAMES) {
    const updateStore = () => store.setState({ isBlocked: !navigator.userActivation.hasBeenActive });
    window.addEventListener(eventName, updateStore, { capture: true });
  }

  const playTone = (tone) => {
    createAudio(tone)
      .play()
      .then(
        () => store.setState({ isBlocked: false }),
        (error) => store.setState({ isBlocked: error.name === "NotAllowedError" }),
      );
  };

  return { store, playTone };
};
