import { setUpTestServer } from "../support/jestServer";
import { createOffice } from "../support/office";
import { launchApps } from "../support/renderApp";
import { showSettings } from "../support/showSettings";

const server = setUpTestServer();
let office;

beforeEach(async () => {
  office = await createOffice(server);
});

test("a member changes their own name", async () => {
  const app = await showSettings(server, office.staff, /^Staff A/);

  await app.enterText("Name your team will see", "Sam");
  await app.press("Save");
  await app.findByText("Saved your name");

  expect((await office.staff.httpClient.get("/members/me")).displayName).toBe("Sam");
});

test("signing out other devices revokes only their sessions", async () => {
  const app = await showSettings(server, office.staff, /^Staff A/, /^Sign out my other/, "Sign them out");
  await app.findByText("Your other devices are signed out");

  await expect(office.staff.httpClient.get("/members/me")).rejects.toMatchObject({ status: 401 });
  expect(await app.device.getSession().httpClient.get("/members/me")).toMatchObject({ id: office.staff.id });
});

test("signing out warns of a Pending action", async () => {
  const [app] = await launchApps(server, [office.staff]);
  await app.device.goOffline();
  await app.device.getSession().sendSignal(office.createDraft());
  await app.selectTab("Settings");

  await app.press("Sign out");

  expect(await app.findByText(/1 action is still Pending and will be lost/)).toBeOnTheScreen();
});

test("a member of an inactive office is signed out and told why", async () => {
  const [app] = await launchApps(server, [office.staff]);

  await office.update({ active: false });

  expect(await app.findByText(/^Your office’s Roomcue account isn’t active/)).toBeOnTheScreen();
});
