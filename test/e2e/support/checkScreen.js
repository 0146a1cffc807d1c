import { AxeBuilder } from "@axe-core/playwright";
import { expect } from "@playwright/test";
import { SMALL_PHONE_VIEWPORT } from "./viewports";
import { waitForTransitions } from "./waitForTransitions";

const SCREENSHOT_DIRECTORY = process.env.SCREENSHOT_DIRECTORY;
const PHONE_WIDTH = 360;
// Not the tag `cat.color`, which would also enable the WCAG AAA rule `color-contrast-enhanced`.
const COLOR_RULE_IDS = ["color-contrast", "link-in-text-block"];

const scanAccessibility = async (axeBuilder, name) => {
  const { violations } = await axeBuilder.setLegacyMode().analyze();
  const seriousViolations = violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .flatMap(({ id, nodes }) => nodes.map(({ html, failureSummary }) => `${id}: ${failureSummary} ${html}`));
  expect.soft(seriousViolations, `accessibility of ${name}`).toEqual([]);
};

const setColorScheme = async (page, colorScheme) => {
  await page.emulateMedia({ colorScheme });
  await waitForTransitions(page);
};

const saveScreenshots = async (page, name) => {
  const saveScreenshot = (variant) =>
    page.screenshot({ path: `${SCREENSHOT_DIRECTORY}/${name}.${variant}.png` });
  const viewport = page.viewportSize();
  await saveScreenshot(viewport.width);
  await setColorScheme(page, "dark");
  await saveScreenshot("dark");
  await setColorScheme(page, "light");
  if (viewport.width !== PHONE_WIDTH) return;
  await page.setViewportSize(SMALL_PHONE_VIEWPORT);
  await waitForTransitions(page);
  await saveScreenshot(SMALL_PHONE_VIEWPORT.width);
  await page.setViewportSize(viewport);
};

/**
 * Fails on a serious accessibility violation in light or dark mode. Dark mode differs only in its colours,
 * so its scan runs only `COLOR_RULE_IDS`. Under `npm run screenshots` it also saves pictures as `name`.
 */
export const checkScreen = async (page, name) => {
  await page.mouse.move(0, 0);
  await waitForTransitions(page);
  await scanAccessibility(new AxeBuilder({ page }), name);
  if (SCREENSHOT_DIRECTORY) await saveScreenshots(page, name);

  await setColorScheme(page, "dark");
  await scanAccessibility(new AxeBuilder({ page }).withRules(COLOR_RULE_IDS), `${name} in dark mode`);
  await setColorScheme(page, "light");
};
