import openApi from "../../server/openapi.json";
import { SIGNAL_ICONS } from "../../src/constants/signals";
import { getSignalIcon } from "../../src/domain/directory";

test("a signal is shown with its own icon", () => {
  expect(getSignalIcon({ icon: "eye" })).toBe("eye");
});

test("an unknown icon is shown as a bell", () => {
  expect(getSignalIcon({ icon: "rocket" })).toBe("notifications");
});

test("the app offers exactly the icons that the server accepts", () => {
  const acceptedIcons = openApi.components.schemas.SignalTypeCreate.properties.icon.enum;

  expect(SIGNAL_ICONS.map(({ value }) => value)).toEqual(acceptedIcons);
});
