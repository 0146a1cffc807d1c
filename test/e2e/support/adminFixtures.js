import { createNewOfficeAdmin } from "../../support/newOffice";
import { test as baseTest } from "./fixtures";
import { createSampleOffice } from "./sampleOffice";

export const test = baseTest.extend({
  /** The sample office on the basic plan. */
  office: async ({ server }, provide) => provide(await createSampleOffice(server, { plan: "basic" })),

  /** The only member of an office without rooms, groups or custom signals. */
  newOfficeAdmin: async ({ server }, provide) => provide(await createNewOfficeAdmin(server)),

  /** Shows the Settings tab, signed in as `member`. Resolves to `{ page, proxy }`. */
  showSettings: async ({ launchApp }, provide) =>
    provide(async (member, contextOptions) => {
      const app = await launchApp({ member, permissions: ["notifications"], ...contextOptions });
      await app.page.getByRole("tab", { name: "Settings" }).click();
      return app;
    }),
});

export { expect } from "./fixtures";
