import { waitFor } from "@testing-library/react-native";
import { setUpTestServer } from "../support/jestServer";
import { createNewOfficeAdmin } from "../support/newOffice";
import { createOffice } from "../support/office";
import { openSettings } from "../support/openSettings";
import { renderApps } from "../support/renderApp";

const server = setUpTestServer();

const openNewOfficeSettings = async () => openSettings(server, await createNewOfficeAdmin(server));

test("answering Yes makes the admin a provider", async () => {
  const app = await openNewOfficeSettings();

  await app.press("Yes", "radio");

  expect(await app.findByText(/^Admin and provider/)).toBeOnTheScreen();
});

test("progress survives a restart", async () => {
  const { device, ...app } = await openNewOfficeSettings();
  await app.press("No", "radio");
  await app.press(/^Send a test alert/);
  await app.findByText("2 of 4 done");

  await device.restart();
  const [restartedApp] = renderApps([device]);
  await restartedApp.openTab("Settings");

  expect(await restartedApp.findByText("2 of 4 done")).toBeOnTheScreen();
});

test("the checklist can be hidden", async () => {
  const app = await openNewOfficeSettings();

  await app.press("Hide the checklist");

  await waitFor(() => expect(app.queryByText("Set up your office")).not.toBeOnTheScreen());
});

test("an office with rooms and a team has no checklist", async () => {
  const { admin } = await createOffice(server);
  const app = await openSettings(server, admin, "Rooms", "Back");

  await app.findByText("Wait times");

  expect(app.queryByText("Set up your office")).toBeNull();
});
