import { AxeBuilder } from "@axe-core/playwright";
import { expect } from "@playwright/test";
import { SMALL_PHONE_VIEWPORT } from "./viewports";
import { waitForTransitions } from "./waitForTransitions";

const SCREENSHOT_DIRECTORY = process.env.SCREENSHOT_DIRECTORY;
const PHONE_WIDTH = 360;

const scanAccessibility = async (page, name) => {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  const seriousViolations = violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .flatMap(({ id, nodes }) => nodes.map(({ html, failureSummary }) => `${id}: ${failureSummary} ${html}`));
  expect.soft(seriousViolations, `accessibility of ${name}`).toEqual([]);
};

const saveScreenshots = async (page, name) => {
  const saveScreenshot = async (variant) => {
    await waitForTransitions(page);
    await page.screenshot({ path: `${SCREENSHOT_DIRECTORY}/${name}.${variant}.png` });
  };
  const viewport = page.viewportSize();
  await saveScreenshot(viewport.width);
  await page.emulateMedia({ colorScheme: "dark" });
  await saveScreenshot("dark");
  await scanAccessibility(page, `${name} in dark mode`);
  await page.emulateMedia({ colorScheme: "light" });
  if (viewport.width !== PHONE_WIDTH) return;
  await page.setViewportSize(SMALL_PHONE_VIEWPORT);
  await saveScreenshot(SMALL_PHONE_VIEWPORT.width);
  await page.setViewportSize(viewport);
};

/**
 * Fails on a serious accessibility violation. Under `npm run screenshots` it also saves pictures as `name`,
 * and scans dark mode too.
 */
export const checkScreen = async (page, name) => {
  await page.mouse.move(0, 0);
  await waitForTransitions(page);
  await scanAccessibility(page, name);
  if (SCREENSHOT_DIRECTORY) await saveScreenshots(page, name);
};
