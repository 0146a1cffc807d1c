import { act } from "@testing-library/react-native";
import { createWatchRow } from "../fakes/fakePhone";
import { renderWithFakePhone } from "./renderWatch";

// React prints each error that a boundary catches.
beforeEach(() => jest.spyOn(console, "error").mockImplementation(() => {}));
afterEach(() => jest.restoreAllMocks());

const renderFailingScreen = async () => {
  const devices = await renderWithFakePhone();
  act(() => devices.watch.client.store.setState({ queue: { rows: null } }));
  return devices;
};

test("an error during a render shows the error screen and is logged", async () => {
  const { watch, screen } = await renderFailingScreen();

  expect(screen.getByRole("heading", { name: "Something went wrong" })).toBeOnTheScreen();
  expect(watch.logError).toHaveBeenCalledWith(expect.any(TypeError), "Rendering the watch app failed");
});

test("Try again shows the queue that arrived during the error screen", async () => {
  const { phone, screen } = await renderFailingScreen();
  await phone.sendQueue({ rows: [createWatchRow()] });

  await screen.press("Try again");

  expect(await screen.findByText("1 waiting")).toBeOnTheScreen();
});
