import { checkScreen } from "../support/checkScreen";
import { clickButtons } from "../support/clickButtons";
import { expect, test } from "../support/phoneFixtures";
import { createSampleOffice } from "../support/sampleOffice";

const SERVER_INFO_CALL = /^GET \/server-info$/;

const startOutdatedApp = async ({ server, launchApp }, minimumAppVersion) => {
  const { staff } = await createSampleOffice(server);
  const { page, proxy } = await launchApp({ member: staff, path: "/health" });
  proxy.stubResponse(SERVER_INFO_CALL, { version: "9.0.0", minimumAppVersion, androidAppUrl: proxy.url });
  await page.goto(`${proxy.url}/app/`);
  return page;
};

test("Welcome shows the preset server", async ({ launchApp }) => {
  const { page, proxy } = await launchApp();

  await expect(page.getByText(new URL(proxy.url).host)).toBeVisible();
  await checkScreen(page, "phone-welcome");
});

test("an address that is not a Roomcue server is explained", async ({ launchApp }) => {
  const { page, proxy } = await launchApp();
  proxy.stubResponse(SERVER_INFO_CALL, {});
  await clickButtons(page, "Change");
  await page.getByLabel("Roomcue address").fill(proxy.url);

  await clickButtons(page, "Continue");

  await expect(page.getByText("isn’t a Roomcue server")).toBeVisible();
  await checkScreen(page, "phone-server-address");
});

test("a link to another server asks for confirmation", async ({ launchApp }) => {
  const { page } = await launchApp();
  await clickButtons(page, "Paste my activation link");
  await page.getByRole("textbox").fill("https://roomcue.maplestreetdental.example/app/activate#token=abc");

  await clickButtons(page, "Continue");

  await expect(page.getByText("roomcue.maplestreetdental.example")).toBeVisible();
  await checkScreen(page, "phone-link-server");
});

test("a link to another server asks for confirmation on a signed-in phone", async ({ server, launchApp }) => {
  const { staff } = await createSampleOffice(server);
  const { page } = await launchApp({ member: staff });
  await page.getByText("Nothing waiting").waitFor();

  await page.evaluate(() =>
    window.phone.linkEvents.emit("https://roomcue.oakroad.example/app/activate#token=abc"),
  );

  await expect(page.getByText("This link leads to roomcue.oakroad.example")).toBeVisible();
  await checkScreen(page, "phone-signed-in-link-server");
});

test("Settings offers a newer app", async ({ server, launchApp }) => {
  const page = await startOutdatedApp({ server, launchApp }, "1.0.0");

  await page.getByRole("tab", { name: "Settings" }).click();

  await expect(page.getByText("Version 9.0.0 is available.")).toBeVisible();
  await checkScreen(page, "phone-update-available");
});

test("Settings shows both versions", async ({ server, launchApp }) => {
  const page = await startOutdatedApp({ server, launchApp }, "1.0.0");
  await page.getByRole("tab", { name: "Settings" }).click();

  await page.getByRole("button", { name: "Sign out" }).scrollIntoViewIfNeeded();

  await expect(page.getByText("App 1.1.0 · Server 9.0.0")).toBeVisible();
  await checkScreen(page, "phone-about");
});

test("an app below the server's minimum asks for the update", async ({ server, launchApp }) => {
  const page = await startOutdatedApp({ server, launchApp }, "9.0.0");

  await expect(page.getByRole("button", { name: "Get the update" })).toBeVisible();
  await checkScreen(page, "phone-update-required");
});
