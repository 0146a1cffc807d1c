import { Linking, PermissionsAndroid } from "react-native";
import { createWatchAdapters } from "../../watch/src/adapters/watchAdapters";

jest.mock("../../modules/watch-bridge", () => ({ watchBridgeModule: { isScreenRound: () => true } }));

test.each([
  ["granted", 0],
  ["never_ask_again", 1],
])(
  "a permission request that ends in %s opens the watch's settings %i times",
  async (result, expectedCount) => {
    jest.spyOn(PermissionsAndroid, "request").mockResolvedValue(result);
    Linking.openSettings.mockClear();

    await createWatchAdapters({ logError: jest.fn() }).device.requestNotificationPermission();

    expect(Linking.openSettings).toHaveBeenCalledTimes(expectedCount);
  },
);
