import { randomUUID } from "node:crypto";
import { checkScreen } from "../support/checkScreen";
import { clickButtons } from "../support/clickButtons";
import { expect, test } from "../support/fixtures";
import { createSampleOffice } from "../support/sampleOffice";

let office;

test.beforeEach(async ({ server }) => {
  office = await createSampleOffice(server);
});

const requestCode = async (page, email = office.staff.email) => {
  await clickButtons(page, "Already joined? Sign in");
  await page.getByLabel("Work email").fill(email);
  await clickButtons(page, "Email me a code");
};

test("the first start shows Welcome", async ({ launchApp }) => {
  const { page } = await launchApp();

  await expect(page.getByRole("heading", { name: "Welcome" })).toBeVisible();
  await checkScreen(page, "welcome");
});

test("a sign-in without a connection shows the network error", async ({ launchApp }) => {
  const { page } = await launchApp();
  await page.route("**/sign-in", (route) => route.abort());

  await requestCode(page);

  await expect(page.getByText("Can’t reach Roomcue")).toBeVisible();
  await checkScreen(page, "sign-in-offline");
});

test("the code screen survives a reload", async ({ launchApp }) => {
  const { page } = await launchApp();
  await requestCode(page);
  await page.getByLabel("6-digit code").fill("0");

  await page.reload();

  await expect(page.getByRole("heading", { name: "Check your email" })).toBeVisible();
  await checkScreen(page, "code-entry");
});

test("a wrong code is explained", async ({ launchApp }) => {
  const { page } = await launchApp();
  await requestCode(page, `${randomUUID()}@example.com`);

  await page.getByLabel("6-digit code").fill("042000");

  await expect(page.getByText("That code is wrong")).toBeVisible();
  await checkScreen(page, "code-entry-error");
});

test("the code screen names the limit on codes", async ({ server, launchApp }) => {
  const { email } = office.staff;
  await Promise.all(Array.from({ length: 5 }, () => server.httpClient.post("/sign-in", { email })));
  const { page } = await launchApp();

  await requestCode(page);

  await expect(page.getByText("This address has reached its limit of 5")).toBeVisible();
  await checkScreen(page, "code-entry-limit");
});

test("Welcome leads to the pairing code's field", async ({ launchApp }) => {
  const { page } = await launchApp();

  await clickButtons(page, "Use a pairing code");

  await expect(page.getByRole("textbox", { name: "Pairing code" })).toBeFocused();
  await checkScreen(page, "pairing");
});

test("a pairing link with an unknown code is explained", async ({ launchApp }) => {
  const { page } = await launchApp({ path: "/app/pair#code=7KQ2-M9XD-04TB" });

  await clickButtons(page, "Continue");

  await expect(page.getByText("That code is wrong, used or expired")).toBeVisible();
  await checkScreen(page, "pairing-error");
});

test("the first sync shows progress", async ({ launchApp }) => {
  const { page, proxy } = await launchApp({ member: office.staff, path: "/health" });
  proxy.holdNextResponse(/^GET \/requests/);

  await page.goto(`${proxy.url}/app/`);

  await expect(page.getByText("Loading your office…")).toBeVisible();
  await checkScreen(page, "first-sync-loading");
});

test("a failed first sync says that the office is unreachable", async ({ launchApp }) => {
  const { page, proxy } = await launchApp({ member: office.staff, path: "/health" });
  await page.route("**/directory", (route) => route.abort());

  await page.goto(`${proxy.url}/app/`);

  await expect(page.getByText("Can’t reach your office")).toBeVisible();
  await checkScreen(page, "first-sync-offline");
});

test("Welcome names the action that a deactivation left unsent", async ({ launchApp }) => {
  await office.createRequest();
  const { page } = await launchApp({ member: office.providerB });
  await page.route("**/transition", (route) => route.abort());
  await clickButtons(page, /^On my way/);

  await office.admin.httpClient.patch(`/members/${office.providerB.id}`, { active: false });

  await expect(page.getByText("On my way: Patient seated")).toBeVisible();
  await checkScreen(page, "welcome-deactivated");
});
