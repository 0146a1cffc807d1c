import { readFile } from "node:fs/promises";
import { expect, test } from "./support/adminFixtures";
import { clickButtons } from "./support/clickButtons";

test("a browser downloads the export with its byte order mark and accents", async ({
  office,
  showSettings,
}) => {
  await office.admin.httpClient.patch(`/members/${office.staff.id}`, { displayName: "Tomás" });
  await office.createRequest();
  const { page } = await showSettings(office.admin);
  const downloadPromise = page.waitForEvent("download");

  await clickButtons(page, "Wait times", "Export as CSV");

  const download = await downloadPromise;
  expect(await readFile(await download.path(), "utf8")).toMatch(/^\ufeffSent at,.*\r\n.*,Tomás,/);
});
