import { waitFor } from "@testing-library/react-native";
import { startDevice } from "../support/device";
import { setUpTestServer } from "../support/jestServer";
import { createNewOfficeAdmin } from "../support/newOffice";
import { createOffice } from "../support/office";
import { renderApps } from "../support/renderApp";
import { showSettings } from "../support/showSettings";

const server = setUpTestServer();

const showNewOfficeSettings = async () => showSettings(server, await createNewOfficeAdmin(server));

test("answering Yes makes the admin a provider", async () => {
  const app = await showNewOfficeSettings();

  await app.press("Yes", "radio");

  expect(await app.findByText(/^Admin and provider/)).toBeOnTheScreen();
});

test("progress survives a restart", async () => {
  const { device, ...app } = await showNewOfficeSettings();
  await app.press("No", "radio");
  await app.press(/^Send a test alert/);
  await app.findByText("2 of 4 done");

  await device.restart();
  const [restartedApp] = renderApps([device]);
  await restartedApp.selectTab("Settings");

  expect(await restartedApp.findByText("2 of 4 done")).toBeOnTheScreen();
});

test("the checklist can be hidden", async () => {
  const app = await showNewOfficeSettings();

  await app.press("Hide the checklist");

  await waitFor(() => expect(app.queryByText("Set up your office")).not.toBeOnTheScreen());
});

test("an office with rooms and a team has no checklist", async () => {
  const { admin } = await createOffice(server);
  const app = await showSettings(server, admin, "Rooms", "Back");

  await app.findByText("Wait times");

  expect(app.queryByText("Set up your office")).toBeNull();
});

test("progress that was stored in format version 1 is read", async () => {
  const admin = await createNewOfficeAdmin(server);
  const device = await startDevice(server, { member: admin });
  const record = { formatVersion: 1, data: { isOpen: true, hasProviderAnswer: false, hasTestedAlert: true } };
  await device.storage.setItem(`roomcue.member.${admin.id}.setupProgress`, JSON.stringify(record));

  const [app] = renderApps([device]);
  await app.selectTab("Settings");

  expect(await app.findByText("1 of 4 done")).toBeOnTheScreen();
});
