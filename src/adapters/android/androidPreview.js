import { createAudioPlayer } from "expo-audio";
import { ImpactFeedbackStyle, impactAsync } from "expo-haptics";
import { VIBRATION_PATTERNS } from "../../constants/prefs";
import { TONE_ASSETS } from "../toneAssets";

// expo-haptics has only fixed effects, so a longer vibration is a run of its heavy impact.
const IMPACT_DURATION_MS = 60;

const getImpactTimes = (pattern) => {
  const impactTimes = [];
  let startTime = 0;
  pattern.forEach((durationMs, index) => {
    const impactCount = index % 2 === 0 ? 0 : Math.ceil(durationMs / IMPACT_DURATION_MS);
    for (let count = 0; count < impactCount; count += 1)
      impactTimes.push(startTime + count * IMPACT_DURATION_MS);
    startTime += durationMs;
  });
  return impactTimes;
};

/** Each preview ends the previous one of its kind. */
export const createAndroidPreview = (scheduler) => {
  let player = null;
  let impactCancellers = [];

  const playTone = (tone) => {
    player ??= createAudioPlayer();
    player.replace(TONE_ASSETS[tone]);
    player.play();
  };

  const playVibration = (vibration) => {
    impactCancellers.forEach((cancelImpact) => cancelImpact());
    impactCancellers = getImpactTimes(VIBRATION_PATTERNS[vibration] ?? []).map((time) =>
      scheduler.schedule(() => impactAsync(ImpactFeedbackStyle.Heavy), time),
    );
  };

  return { playTone, playVibration };
};
