import { expect, test } from "../../support/adminFixtures";
import { checkScreen } from "../../support/checkScreen";
import { clickButtons } from "../../support/clickButtons";
import { LONG_NAME } from "../../support/sampleOffice";

const deactivateMember = ({ admin, members }) =>
  admin.httpClient.patch(`/members/${members[4].id}`, { displayName: LONG_NAME, active: false });

test("the account screen is prefilled with the member's name", async ({ office, showSettings }) => {
  const { page } = await showSettings(office.admin);

  await clickButtons(page, /^Dr. Okafor/);

  await expect(page.getByRole("textbox").first()).toHaveValue("Dr. Okafor");
  await checkScreen(page, "account");
});

test("Members lists a pending invite", async ({ office, showSettings }) => {
  await office.admin.httpClient.post("/invites", { email: "sam@example.com", role: "staff" });
  await deactivateMember(office);
  const { page } = await showSettings(office.admin);

  await clickButtons(page, "Members");

  await expect(page.getByText("sam@example.com")).toBeVisible();
  await checkScreen(page, "members");
});

test("Members reports that the invites failed to load", async ({ office, showSettings }) => {
  const { page } = await showSettings(office.admin);
  await page.route("**/invites", (route) => route.abort());

  await clickButtons(page, "Members");

  await expect(page.getByText("Couldn’t load the pending invites")).toBeVisible();
  await checkScreen(page, "members-error");
});

test("a search of Members for an unknown name shows No matches", async ({ office, showSettings }) => {
  const { page } = await showSettings(office.admin);
  await clickButtons(page, "Members");

  await page.getByRole("searchbox").fill("Riley");

  await expect(page.getByText("No matches")).toBeVisible();
  await checkScreen(page, "members-no-matches");
});

test("an active member's form offers Deactivate", async ({ office, showSettings }) => {
  const { page } = await showSettings(office.admin);

  await clickButtons(page, "Members", /^Dr. Haddad/);

  await expect(page.getByRole("button", { name: /^Deactivate/ })).toBeVisible();
  await checkScreen(page, "member-form");
});

test("a deactivated member's form offers Reactivate", async ({ office, showSettings }) => {
  await deactivateMember(office);
  const { page } = await showSettings(office.admin);

  await clickButtons(page, "Members", /^Dr. Wilhelmina/);

  await expect(page.getByRole("button", { name: /^Reactivate/ })).toBeVisible();
  await checkScreen(page, "member-form-deactivated");
});

test("the confirmation for deactivating an admin names what ends", async ({
  server,
  office,
  showSettings,
}) => {
  const { httpClient, id } = office.providerB;
  await office.admin.httpClient.patch(`/members/${id}`, { role: "admin" });
  await httpClient.post("/invites", { email: "sam@example.com", role: "admin" });
  await server.httpClient.post("/pair", await httpClient.post(`/rooms/${office.room.id}/pairing-code`));
  const { page } = await showSettings(office.admin);

  await clickButtons(page, "Members", new RegExp(`^${office.providerB.displayName}`), "Deactivate member");

  await expect(page.getByText("Unused invites are cancelled: sam@example.com.")).toBeVisible();
  await checkScreen(page, "member-admin-deactivation");
});
