import { devices } from "@playwright/test";
import { checkScreen } from "../support/checkScreen";
import { clickButtons } from "../support/clickButtons";
import { expect, test } from "../support/fixtures";
import { createSampleOffice } from "../support/sampleOffice";

const ANDROID_USER_AGENT = devices["Pixel 7"].userAgent;

let office;
let token;
let activationPath;

test.beforeEach(async ({ server }) => {
  office = await createSampleOffice(server);
  const invite = await office.admin.httpClient.post("/invites", { email: "sam@example.com", role: "staff" });
  [, token] = invite.activationUrl.split("#token=");
  activationPath = `/app/activate#token=${token}`;
});

test("activation names the office", async ({ launchApp }) => {
  const { page } = await launchApp({ path: activationPath });

  await expect(page.getByRole("heading", { name: office.name })).toBeVisible();
  await checkScreen(page, "activation");
});

test("activation on Android offers the app", async ({ launchApp }) => {
  const { page, proxy } = await launchApp({ path: "/health", userAgent: ANDROID_USER_AGENT });
  proxy.stubResponse(/^GET \/server-info$/, { androidAppUrl: `${proxy.url}/roomcue.apk` });

  await page.goto(proxy.url + activationPath);

  await expect(page.getByRole("button", { name: "Get the Android app" })).toBeVisible();
  await checkScreen(page, "activation-android");
});

test("activation on an iPhone says when the web app alerts", async ({ launchApp }) => {
  const { page } = await launchApp({ path: activationPath, userAgent: devices["iPhone 15"].userAgent });

  await expect(page.getByText("Roomcue alerts you only while it’s open").last()).toBeVisible();
  await checkScreen(page, "activation-iphone");
});

test("a link that is being checked shows progress", async ({ launchApp }) => {
  const { page, proxy } = await launchApp({ path: "/health" });
  proxy.holdNextResponse(/^POST \/invites\/lookup/);

  await page.goto(proxy.url + activationPath);

  await expect(page.getByText("Checking your link…")).toBeVisible();
  await checkScreen(page, "activation-loading");
});

test("a link that cannot be checked offers a retry", async ({ launchApp }) => {
  const { page, proxy } = await launchApp({ path: "/health" });
  await page.route("**/invites/lookup", (route) => route.abort(), { times: 1 });
  await page.goto(proxy.url + activationPath);
  await page.getByText("Couldn’t check your link").waitFor();
  await checkScreen(page, "activation-offline");

  await clickButtons(page, "Try again");

  await expect(page.getByRole("heading", { name: office.name })).toBeVisible();
});

for (const { screenName, path } of [
  { screenName: "activation-invalid", path: "/app/activate#token=unknown" },
  { screenName: "activation-damaged", path: "/app/activate%23token=unknown" },
]) {
  test(`${path} asks for a new link`, async ({ launchApp }) => {
    const { page } = await launchApp({ path });

    await expect(page.getByText("Ask your office for a new link")).toBeVisible();
    await checkScreen(page, screenName);
  });
}

test("an empty pasted link is explained", async ({ launchApp }) => {
  const { page } = await launchApp();

  await clickButtons(page, "Paste my activation link", "Continue");

  await expect(page.getByText("Paste the whole link")).toBeVisible();
  await checkScreen(page, "paste-link-error");
});

test.describe("on a signed-in device", () => {
  test("a valid link offers a sign-out", async ({ launchApp }) => {
    const { page } = await launchApp({ member: office.staff, path: activationPath });

    await expect(page.getByRole("heading", { name: `Join ${office.name}?` })).toBeVisible();
    await checkScreen(page, "signed-in-link");
  });

  test("an invalid link asks for a new one", async ({ launchApp }) => {
    const { page } = await launchApp({ member: office.staff, path: "/app/activate#token=unknown" });

    await expect(page.getByText("Ask your office for a new link")).toBeVisible();
    await checkScreen(page, "signed-in-link-invalid");
  });

  test("a pairing link asks before it replaces the session", async ({ launchApp }) => {
    const { page } = await launchApp({ member: office.staff, path: "/app/pair#code=7KQ2-M9XD-04TB" });

    await expect(page.getByText(`${office.staff.displayName} will be signed out here`)).toBeVisible();
    await checkScreen(page, "signed-in-pairing-link");
  });
});
