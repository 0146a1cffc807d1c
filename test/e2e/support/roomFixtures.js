import { createRoomComputer } from "../../support/roomComputer";
import { createDentalOffice } from "./dentalOffice";
import { test as baseTest } from "./fixtures";
import { COMPUTER_VIEWPORT } from "./viewports";

export { expect } from "./fixtures";

export const test = baseTest.extend({
  office: async ({ server }, provide) => {
    await provide(await createDentalOffice(server));
  },

  /** As `launchApp`, by default for Jordan, with Received's Rooms view selected. */
  showRoomBoard: async ({ office, launchApp }, provide) => {
    await provide(async (options) => {
      const app = await launchApp({ member: office.staff, ...options });
      await app.page.getByRole("radio", { name: "Rooms" }).click();
      return app;
    });
  },

  /** As `launchApp`, for the computer of Op 7. */
  startRoomComputer: async ({ server, office, launchApp }, provide) => {
    await provide(async (options) => {
      const member = await createRoomComputer(server, office, office.roomsByName["Op 7"]);
      const app = await launchApp({
        member,
        viewport: COMPUTER_VIEWPORT,
        permissions: ["screen-wake-lock"],
        ...options,
      });
      await app.page.getByRole("radiogroup", { name: "Send to" }).waitFor();
      return app;
    });
  },
});
