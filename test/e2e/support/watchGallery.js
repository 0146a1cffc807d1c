import path from "node:path";
import { createExportFixture } from "./exportWebApp";
import { test as baseTest } from "./fixtures";

// Playwright serves every request from the export; nothing listens at this address.
const GALLERY_URL = "http://localhost/index.html";

export const test = baseTest.extend({
  galleryDirectory: createExportFixture("watchGallery"),

  /** The watch app on four faces. `face` is the smallest round one. */
  gallery: async ({ galleryDirectory, createPage }, provide) => {
    const page = await createPage({ viewport: { width: 940, height: 255 }, deviceScaleFactor: 2 });
    await page.route("**/*", (route) =>
      route.fulfill({ path: path.join(galleryDirectory, new URL(route.request().url()).pathname) }),
    );
    await page.goto(GALLERY_URL);
    await provide({
      page,
      face: page.getByRole("region", { name: "Round 192" }),
      sendQueue: (queue) => page.evaluate((fields) => window.gallery.phone.sendQueue(fields), queue),
      sendStatus: (status) => page.evaluate((value) => window.gallery.phone.sendStatus(value), status),
      setResult: (result) => page.evaluate((value) => (window.gallery.phone.result = value), result),
      setPeerStatus: (status) => page.evaluate((value) => window.gallery.watch.setPeerStatus(value), status),
      /** Makes the phone respond to everything with `responseText`, or never with null. */
      setResponseText: (responseText) =>
        page.evaluate((text) => {
          window.gallery.phone.getResponse = () => new Promise((resolve) => text !== null && resolve(text));
        }, responseText),
      runTimers: () => page.evaluate(() => window.gallery.runTasks()),
    });
  },
});
