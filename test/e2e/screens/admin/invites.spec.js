import { expect, test } from "../../support/adminFixtures";
import { checkScreen } from "../../support/checkScreen";
import { clickButtons } from "../../support/clickButtons";

const LONG_EMAIL = "wilhelmina.featherstonehaugh@dental.example.com";

const simulateMailFailure = (page) =>
  page.route("**/invites", async (route) => {
    if (route.request().method() !== "POST") return route.continue();
    const response = await route.fetch();
    return route.fulfill({ response, json: { ...(await response.json()), emailSent: false } });
  });

test("a pending invite offers Resend invite", async ({ office, showSettings }) => {
  await office.admin.httpClient.post("/invites", { email: "sam@example.com", role: "staff" });
  const { page } = await showSettings(office.admin);

  await clickButtons(page, "Members", /^sam@/);

  await expect(page.getByRole("button", { name: "Resend invite" })).toBeVisible();
  await checkScreen(page, "invite-actions");
});

test("the invite form previews a pasted list", async ({ office, showSettings }) => {
  const { page } = await showSettings(office.admin);
  await clickButtons(page, "Members", "Invite by email");

  await page.getByLabel("Email addresses").fill(`Sam <sam@example.com>, ${office.staff.email}`);

  await expect(page.getByText("Already a member")).toBeVisible();
  await checkScreen(page, "invite-form");
});

test("an invite whose email could not be sent still has its link", async ({ office, showSettings }) => {
  const { page } = await showSettings(office.admin);
  await page.context().grantPermissions(["clipboard-read", "clipboard-write"]);
  await simulateMailFailure(page);
  await clickButtons(page, "Members", "Invite by email");
  await page.getByLabel("Email addresses").fill("sam@example.com");

  await clickButtons(page, "Send invite", "Copy link");

  await expect(page.getByText("We couldn’t email sam@example.com")).toBeVisible();
  await checkScreen(page, "invite-link");
  expect(await page.evaluate(() => navigator.clipboard.readText())).toContain("/app/activate#token=");
});

test("the banner wraps a 47-character address", async ({ office, showSettings }) => {
  const { page } = await showSettings(office.admin);
  await clickButtons(page, "Members", "Invite by email");
  await page.getByLabel("Email addresses").fill(LONG_EMAIL);

  await clickButtons(page, "Send invite");

  const message = page.getByText(`We emailed the link to ${LONG_EMAIL}`);
  const rightEdge = await message.evaluate(
    (element) => element.getBoundingClientRect().left + element.scrollWidth,
  );
  expect(rightEdge).toBeLessThanOrEqual(328);
  await checkScreen(page, "invite-link-long-address");
});

test("Members marks an invite whose email failed", async ({ office, showSettings }) => {
  const invite = await office.admin.httpClient.post("/invites", { email: LONG_EMAIL, role: "staff" });
  const { page, proxy } = await showSettings(office.admin);
  proxy.stubResponse(/^GET \/invites$/, [{ ...invite, emailSent: false }]);

  await clickButtons(page, "Members");

  await expect(page.getByText("Staff · Email not sent")).toBeVisible();
  await checkScreen(page, "members-failed-email");
});
