import { checkScreen } from "../support/checkScreen";
import { test } from "../support/devStack";
import { expect } from "../support/fixtures";

const ANSWER_BUTTON = { name: "On my way: Patient seated, Consult" };

test("a signal reaches another member's phone and watch preview, whose answer changes the sender's row", async ({
  launchDevApp,
}) => {
  const sender = await launchDevApp("Priya");
  const provider = await launchDevApp("Dr. Lindqvist", { viewport: { width: 1100, height: 780 } });
  const watchButton = provider
    .getByRole("region", { name: "Watch preview" })
    .getByRole("button", ANSWER_BUTTON);

  await sender.getByRole("button", { name: "Send a signal" }).click();
  await sender.getByRole("button", { name: /^Patient seated/ }).click();
  await sender.getByRole("radio", { name: /^Consult/ }).click();
  await sender.getByRole("radio", { name: /^Dr. Lindqvist/ }).click();
  await sender.getByRole("button", { name: "Send to Dr. Lindqvist" }).click();
  // One on the phone's screen and one on the watch.
  await expect(provider.getByRole("button", ANSWER_BUTTON)).toHaveCount(2);
  await checkScreen(provider, "dev-watch-preview");
  await watchButton.click();

  await expect(sender.getByText("Dr. Lindqvist is on the way")).toBeVisible();
});

test("the test login of a room's computer shows its room screen", async ({ launchDevApp }) => {
  const page = await launchDevApp("Room 2", { permissions: ["screen-wake-lock"] });

  await expect(page.getByRole("button", { name: "Send Urgent to Next available" })).toBeVisible();
});

test.describe("Watch settings", () => {
  let page;

  test.beforeEach(async ({ launchDevApp }) => {
    page = await launchDevApp("Dr. Haddad");
    await page.getByRole("tab", { name: "Settings" }).click();
    await page.getByRole("button", { name: /^Watch Connected · Pulse vibration/ }).click();
  });

  test("show the vibration of a connected watch", async () => {
    await expect(page.getByRole("radio", { name: /^Pulse/ })).toBeChecked();
    await checkScreen(page, "settings-watch");
  });

  test("explain pairing when the watch is out of range", async () => {
    await page.getByRole("button", { name: "Open dev tools" }).click();
    await page.getByRole("switch", { name: "In range of the phone" }).click();
    await page.getByRole("button", { name: "Close dev tools" }).click();

    await expect(page.getByText("Pair your watch")).toBeVisible();
    await checkScreen(page, "settings-watch-setup");
  });
});
