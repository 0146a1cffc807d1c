import { startDevice } from "../support/device";
import { setUpTestServer } from "../support/jestServer";
import { createOffice } from "../support/office";

const server = setUpTestServer();

test("an icon from a newer server is logged", async () => {
  const { staff } = await createOffice(server);
  const directory = await staff.httpClient.get("/directory");
  directory.signals[0].icon = "rocket";
  const device = await startDevice(server);
  device.proxy.stubResponse(/^GET \/directory/, directory);

  await device.signIn(staff);

  expect(device.logError).toHaveBeenCalledWith(
    new Error("Unknown signal icon: rocket"),
    "Reading a signal failed",
  );
});
