import { devices } from "@playwright/test";
import { createOffice } from "../support/office";
import { clickButtons } from "./support/clickButtons";
import { expect, test } from "./support/fixtures";

test("Open in the app passes the token and the server to the Android app", async ({ server, launchApp }) => {
  const { admin } = await createOffice(server);
  const invite = await admin.httpClient.post("/invites", { email: "sam@example.com", role: "staff" });
  const [, token] = invite.activationUrl.split("#token=");
  const activationPath = `/app/activate#token=${token}`;
  const { page, proxy } = await launchApp({ path: activationPath, userAgent: devices["Pixel 7"].userAgent });
  const devTools = await page.context().newCDPSession(page);
  await devTools.send("Page.enable");
  const navigation = new Promise((resolve) => devTools.once("Page.frameRequestedNavigation", resolve));

  await clickButtons(page, "Open in the app");

  const query = `token=${token}&server=${encodeURIComponent(proxy.url)}`;
  const fallbackUrl = encodeURIComponent(proxy.url + activationPath);
  expect((await navigation).url).toBe(
    `intent://activate?${query}#Intent;scheme=roomcue;package=app.roomcue;S.browser_fallback_url=${fallbackUrl};end`,
  );
});
