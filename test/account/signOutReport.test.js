import { setUpTestServer } from "../support/jestServer";
import { createOffice } from "../support/office";
import { launchApps } from "../support/renderApp";
import { restartApp } from "./signInSteps";

const LOST_SEND_MESSAGE = "Not sent, so tell your team yourself:\n• Patient seated · Room 2, for Provider B";

const server = setUpTestServer();
let office;
let app;

/** Each test starts offline, with one Pending send. */
beforeEach(async () => {
  office = await createOffice(server);
  [app] = await launchApps(server, [office.staff]);
  await app.device.goOffline();
  await app.device.getSession().sendSignal(office.createDraft({ note: "Private note" }));
});

const reconnect = async () => {
  app.device.proxy.setOnline(true);
  app.device.network.emit();
  await app.findByText("Welcome");
};

test("a revoked session names the send that waits for the next sign-in", async () => {
  await office.staff.httpClient.post("/sign-out-others");

  await reconnect();

  expect(
    app.getByText("Not sent until you sign in again:\n• Patient seated · Room 2, for Provider B"),
  ).toBeOnTheScreen();
});

describe("after a deactivation", () => {
  beforeEach(async () => {
    await office.admin.httpClient.patch(`/members/${office.staff.id}`, { active: false });
    await reconnect();
  });

  test("the lost send is named, also after a restart", async () => {
    app = await restartApp(app);

    expect(await app.findByText(LOST_SEND_MESSAGE)).toBeOnTheScreen();
  });

  test("OK removes the message", async () => {
    await app.press("OK");

    expect(app.queryByText(/^Not sent/)).toBeNull();
  });

  test("the device stores no note", () => {
    const { storage, secureStorage } = app.device;

    expect([...storage.values, ...secureStorage.values].join()).not.toContain("Private note");
  });
});
