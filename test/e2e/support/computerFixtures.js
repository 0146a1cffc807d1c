import { expect, test as baseTest } from "./roomFixtures";
import { COMPUTER_VIEWPORT } from "./viewports";

export { expect };

export const test = baseTest.extend({
  /** Resolves to a computer's page at `path`, by default signed in as the admin. */
  launchComputer: async ({ office, launchApp }, provide) => {
    await provide(async (path, options) => {
      const { page } = await launchApp({
        member: office.admin,
        path,
        viewport: COMPUTER_VIEWPORT,
        permissions: ["notifications"],
        ...options,
      });
      await page.getByRole("tab", { name: "Settings" }).waitFor();
      return page;
    });
  },
});

export const getHeading = (page, name) => page.getByRole("heading", { name, exact: true }).first();

export const getPath = (page) => page.url().replace(new URL(page.url()).origin, "");

/** From Send's first step, chooses Patient seated, types `note` and chooses Op 7. */
export const showTargetStep = async (page, note = "") => {
  await page.getByRole("button", { name: "Patient seated", exact: true }).click();
  await page.getByLabel("Add a note (optional)").fill(note);
  await page.getByRole("radio", { name: "Op 7" }).click();
  await getHeading(page, "Who is it for?").waitFor();
};
