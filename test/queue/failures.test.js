import { act } from "@testing-library/react-native";
import { SECOND_MS } from "../../src/constants/durations";
import { setUpTestServer } from "../support/jestServer";
import { createOffice } from "../support/office";
import { launchApps } from "../support/renderApp";
import { startStubServer } from "../support/stubServer";
import { waitUntil } from "../support/waitUntil";

const server = setUpTestServer();
let office;
let app;
let request;

beforeEach(async () => {
  office = await createOffice(server);
  request = await office.createRequest();
  [app] = await launchApps(server, [office.providerB]);
  await app.findByText("Room 2");
});

const respondWithError = async (status, body) => {
  const port = await startStubServer((_, response) => response.writeHead(status).end(JSON.stringify(body)));
  app.device.proxy.setTargetPort(port);
};

const acknowledgeRequest = () => app.device.getSession().transitionRequest(request.clientId, "ack");

describe("after a render error", () => {
  beforeEach(async () => {
    // React itself logs every error that a boundary catches.
    const consoleError = jest.spyOn(console, "error").mockImplementation();
    act(() =>
      app.device.getSession().store.setState({ openRequests: [{ ...request, note: { isText: false } }] }),
    );
    await app.findByText("This screen couldn’t be shown");
    consoleError.mockRestore();
  });

  test("the error is logged", () => {
    expect(app.device.logError).toHaveBeenCalledWith(expect.any(Error), "Rendering the app failed");
  });

  test("Try again shows a request that arrived meanwhile", async () => {
    const newRequest = await office.createRequest({ roomId: office.otherRoom.id });
    await waitUntil(() => app.device.findRequest(newRequest));

    await app.press("Try again");

    expect(await app.findByText("Room 4")).toBeOnTheScreen();
  });
});

describe("an error code from a newer server", () => {
  beforeEach(async () => {
    await respondWithError(409, { code: "future_code", message: "future_code" });
    await acknowledgeRequest();
  });

  test("is shown generically", async () => {
    expect(await app.findByText("Something went wrong. Try again")).toBeOnTheScreen();
  });

  test("is logged", async () => {
    await app.device.waitForEmptyOutbox();

    expect(app.device.logError).toHaveBeenCalledWith(
      expect.any(Error),
      "The server responded with code future_code",
    );
  });
});

test("a server that fails every call shows the banner after 2 seconds", async () => {
  await respondWithError(500, { code: "database_unavailable", message: "database_unavailable" });
  app.device.scheduler.pauseTime();
  await acknowledgeRequest();

  app.device.scheduler.advanceTime(2 * SECOND_MS);

  expect(await app.findByText("Roomcue isn’t responding 1 action is still Pending")).toBeOnTheScreen();
});

test("Sign out does not warn of tones that were chosen offline", async () => {
  await app.device.goOffline();
  for (const tone of ["bell", "marimba", "ping"]) await app.device.getSession().updateDevicePrefs({ tone });
  await app.selectTab("Settings");

  await app.press("Sign out");

  expect(await app.findByText("This device will stop getting your signals.")).toBeOnTheScreen();
});
