import { File } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { shareFile } from "../../src/adapters/android/shareFile";

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

test("the share sheet gets the latest export with that name", async () => {
  await shareFile({ name: "signals.csv", mimeType: "text/csv", text: "An earlier, longer export" });

  await shareFile({ name: "signals.csv", mimeType: "text/csv", text: "Tomás" });

  const [uri, options] = shareAsync.mock.lastCall;
  expect(options).toEqual({ mimeType: "text/csv" });
  expect(await new File(uri).text()).toBe("Tomás");
});
