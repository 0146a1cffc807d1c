import { checkScreen } from "../support/checkScreen";
import { expect, test } from "../support/fixtures";
import { createSampleOffice } from "../support/sampleOffice";

const createActivationPath = async (server) => {
  const { admin } = await createSampleOffice(server);
  const invite = await admin.httpClient.post("/invites", { email: "sam@example.com", role: "staff" });
  return invite.activationUrl.replace(server.url, "");
};

test("welcome, pasted link and sign-in", async ({ openApp }) => {
  const { page, proxy } = await openApp();
  await expect(page.getByRole("heading", { name: "Welcome" })).toBeVisible();
  await checkScreen(page, "welcome");

  await page.getByRole("button", { name: "Paste my activation link" }).click();
  await page.getByRole("button", { name: "Continue" }).click();
  await checkScreen(page, "paste-link-error");

  await page.getByRole("button", { name: "Back" }).click();
  await page.getByRole("button", { name: "Already joined? Sign in" }).click();
  await page.getByLabel("Work email").fill("sam@example.com");
  proxy.setOnline(false);
  await page.getByRole("button", { name: "Email me a code" }).click();
  await expect(page.getByText("Can’t reach Roomcue")).toBeVisible();
  await checkScreen(page, "sign-in-offline");
});

test("activation and code entry", async ({ server, openApp }) => {
  const { page } = await openApp({ path: await createActivationPath(server) });
  await page.getByLabel("Name your team will see").fill("Sam");
  await page.getByLabel("Work email").fill("sam@example.com");
  await checkScreen(page, "activation");

  await page.getByRole("button", { name: "Email me a code" }).click();
  await page.getByLabel("6-digit code").fill("042");
  await checkScreen(page, "code-entry");

  await page.getByLabel("6-digit code").fill("042000");
  await expect(page.getByText("That code is wrong")).toBeVisible();
  await checkScreen(page, "code-entry-error");
});

test("activation link loading, unreachable and invalid", async ({ openApp }) => {
  const { page, proxy } = await openApp();
  const lookupReply = proxy.holdNextReply(/^POST \/invites\/lookup/);
  await page.goto(`${proxy.url}/app/activate#token=unknown`);
  await lookupReply;
  await checkScreen(page, "activation-loading");

  proxy.setOnline(false);
  await expect(page.getByText("Couldn’t check your link")).toBeVisible();
  await checkScreen(page, "activation-offline");

  proxy.setOnline(true);
  await page.getByRole("button", { name: "Try again" }).click();
  await expect(page.getByText("Ask your office for a new link")).toBeVisible();
  await checkScreen(page, "activation-invalid");
});

test("first sync loading and unreachable", async ({ server, openApp }) => {
  const office = await createSampleOffice(server);
  const { page, proxy } = await openApp({ member: office.staff, path: "/health" });
  const queueReply = proxy.holdNextReply(/^GET \/requests/);
  await page.goto(`${proxy.url}/app/`);
  await queueReply;
  await checkScreen(page, "first-sync-loading");

  await page.route("**/directory", (route) => route.abort());
  (await queueReply).deliver();
  await expect(page.getByText("Can’t reach your office")).toBeVisible();
  await checkScreen(page, "first-sync-offline");
});

test("signed out by deactivation", async ({ server, openApp }) => {
  const office = await createSampleOffice(server);
  const { page } = await openApp({ member: office.staff });
  await office.admin.httpClient.patch(`/members/${office.staff.id}`, { active: false });

  await expect(page.getByText("Your office has deactivated your account")).toBeVisible();
  await checkScreen(page, "welcome-deactivated");
});
