import { expect, test } from "../../support/adminFixtures";
import { checkScreen } from "../../support/checkScreen";
import { clickButtons } from "../../support/clickButtons";

const CODE_PATTERN = /^\w{4}-\w{4}-\w{4}$/;

const showRoomCode = (page, { room }) =>
  clickButtons(page, "Rooms", new RegExp(`^${room.name}`), /^Show a pairing code/);

test("a room's pairing code has a QR code", async ({ office, showSettings }) => {
  const { page } = await showSettings(office.admin);

  await showRoomCode(page, office);

  await expect(page.getByRole("img", { name: "QR code of the pairing link" })).toBeVisible();
  await checkScreen(page, "pairing-code");
});

test("a room's computer is set up with the code that an admin shows", async ({
  office,
  showSettings,
  launchApp,
}) => {
  const { page: adminPage } = await showSettings(office.admin);
  await showRoomCode(adminPage, office);
  const { page: computerPage } = await launchApp();
  await clickButtons(computerPage, "Use a pairing code");

  await computerPage.getByRole("textbox").fill(await adminPage.getByText(CODE_PATTERN).innerText());
  await computerPage.keyboard.press("Enter");

  await expect(computerPage.getByRole("heading", { name: office.room.name })).toBeVisible();
  await expect(adminPage.getByRole("heading", { name: "Signed in" })).toBeVisible();
  await checkScreen(adminPage, "pairing-code-used");
});

test("an expired pairing code offers a new one", async ({ office, showSettings }) => {
  const { page, proxy } = await showSettings(office.admin);
  proxy.stubResponse(/pairing-code$/, { expiresAt: "2020-01-01T00:00:00Z" });

  await showRoomCode(page, office);

  await expect(page.getByRole("button", { name: "Show a new code" })).toBeVisible();
  await checkScreen(page, "pairing-code-expired");
});

test("a pairing code that fails to load offers a retry", async ({ office, showSettings }) => {
  const { page } = await showSettings(office.admin);
  await page.route("**/pairing-code", (route) => route.abort());

  await showRoomCode(page, office);

  await expect(page.getByText("Couldn’t get a code")).toBeVisible();
  await checkScreen(page, "pairing-code-error");
});
