import { checkScreen } from "../support/checkScreen";
import { clickButtons } from "../support/clickButtons";
import { expect, test } from "../support/phoneFixtures";
import { createSampleOffice } from "../support/sampleOffice";
import { signIn } from "../support/signIn";

const RESTRICTION_CASES = [
  { name: "permissionDenied", screenName: "phone-denied", expectedText: "Notifications are off for Roomcue" },
  { name: "channelSilenced", screenName: "phone-silenced", expectedText: "Signals are silenced" },
  { name: "doNotDisturb", screenName: "phone-do-not-disturb", expectedText: "Do Not Disturb is silencing" },
  { name: "ringerSilent", screenName: "phone-ringer-silent", expectedText: "This phone is set to silent" },
  { name: "batteryOptimization", screenName: "phone-battery", expectedText: "Battery saving can delay" },
];

let office;

test.beforeEach(async ({ server }) => {
  office = await createSampleOffice(server);
});

const showSettings = async (launchApp) => {
  const { page } = await launchApp({ member: office.providerB });
  await page.getByRole("tab", { name: "Settings" }).click();
  return page;
};

const setRestrictions = (page, names) =>
  page.evaluate((value) => window.phone.alertRestrictions.setNames(value), names);

test("Settings summarizes the phone's tone and vibration", async ({ launchApp }) => {
  const page = await showSettings(launchApp);

  await expect(page.getByText("Chime · Short vibration")).toBeVisible();
  await checkScreen(page, "phone-settings");
});

test("switching off sound and vibration shows a warning", async ({ launchApp }) => {
  const page = await showSettings(launchApp);
  await clickButtons(page, /^This phone/);

  await page.getByRole("switch", { name: "Sound" }).click();
  await page.getByRole("radio", { name: "Off" }).click();

  await expect(page.getByText("With sound and vibration both off")).toBeVisible();
  await checkScreen(page, "phone-alerts-silent");
});

test("a phone's alert preferences include the vibration", async ({ launchApp }) => {
  const page = await showSettings(launchApp);

  await clickButtons(page, /^This phone/);

  await expect(page.getByRole("radiogroup", { name: "Vibration" })).toBeVisible();
  await checkScreen(page, "phone-alerts");
});

for (const { name, screenName, expectedText } of RESTRICTION_CASES) {
  test(`Settings reports the restriction ${name}`, async ({ launchApp }) => {
    const page = await showSettings(launchApp);

    await setRestrictions(page, [name]);

    await expect(page.getByText(expectedText)).toBeVisible();
    await checkScreen(page, screenName);
  });
}

test("a sign-in is followed by the reason for running in the background", async ({ server, launchApp }) => {
  const { page } = await launchApp();
  await setRestrictions(page, ["batteryOptimization"]);

  await signIn(page, server, office.staff);

  await expect(page.getByRole("heading", { name: "Get signals while locked" })).toBeVisible();
  await checkScreen(page, "phone-background-reason");
});

test("Watch settings warn when the watch may not post notifications", async ({ launchApp }) => {
  const page = await showSettings(launchApp);

  await clickButtons(page, /^Watch/);

  await expect(page.getByText("it can’t use the choices below yet")).toBeVisible();
  await checkScreen(page, "phone-watch-alerts-off");
});

test("Watch settings list the remaining steps when the watch lacks the app", async ({ launchApp }) => {
  const page = await showSettings(launchApp);
  await page.evaluate(() => window.phone.watch.setPeerStatus("missingApp"));

  await clickButtons(page, /^Watch/);

  await expect(page.getByText("it needs its own Roomcue app")).toBeVisible();
  await expect(page.getByText(/^\d$/)).toHaveText(["2", "3"]);
  await checkScreen(page, "phone-watch-missing-app");
});
