import { expect } from "@playwright/test";

const IDLE_FRAME_COUNT = 4;

/** Runs in the page. React Native animates by writing `style` attributes, so a frame without a write is idle. */
const waitForIdleFrames = async (frameCount) => {
  let idleFrameCount = 0;
  const observer = new MutationObserver(() => {
    idleFrameCount = 0;
  });
  observer.observe(document.body, { subtree: true, attributeFilter: ["style"] });
  while (idleFrameCount < frameCount) {
    await new Promise(requestAnimationFrame);
    idleFrameCount += 1;
  }
  observer.disconnect();

  const finiteAnimations = document
    .getAnimations()
    .filter(({ effect }) => effect.getTiming().iterations !== Infinity);
  await Promise.allSettled(finiteAnimations.map(({ finished }) => finished));
};

/** Resolves when no press guard dims a control and no animation is running. */
export const waitForTransitions = async (page) => {
  await page.evaluate(waitForIdleFrames, IDLE_FRAME_COUNT);
  await expect
    .poll(() => page.locator('div[aria-disabled="true"]:not([role])').count(), { intervals: [50] })
    .toBe(0);
  await page.evaluate(waitForIdleFrames, IDLE_FRAME_COUNT);
};
