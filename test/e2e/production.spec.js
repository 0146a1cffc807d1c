import { createHttpClient } from "../../src/services/httpClient";
import { createEmail, expect, test } from "./support/productionStack";

test("a signal is sent and answered by two members who joined from their emails", async ({
  productionStack,
  createPage,
}) => {
  const [adminPage, providerPage] = await Promise.all([createPage(), createPage()]);
  const { adminEmail } = await productionStack.createOffice();
  await productionStack.activateMember(adminPage, { email: adminEmail, displayName: "Jordan" });
  const { sessionToken } = await adminPage.evaluate(() => JSON.parse(localStorage["roomcue.credentials"]));
  const adminClient = createHttpClient({ serverUrl: productionStack.url, sessionToken });
  const providerEmail = createEmail("provider");
  await adminClient.post("/rooms", { name: "Room 2" });
  await adminClient.post("/invites", { email: providerEmail, role: "provider" });
  await productionStack.activateMember(providerPage, { email: providerEmail, displayName: "Dr. Haddad" });

  await adminPage.getByRole("button", { name: "Send a signal" }).click();
  await adminPage.getByRole("button", { name: /^Ready for check/ }).click();
  await adminPage.getByRole("radio", { name: /^Room 2/ }).click();
  await adminPage.getByRole("button", { name: "Send to next available" }).click();
  await providerPage.getByText("Room 2").click();
  await providerPage.getByText("Sent by Jordan").waitFor();
  await providerPage.getByRole("button", { name: /^On my way/ }).click();

  await expect(adminPage.getByText("Dr. Haddad is on the way")).toBeVisible();
});

test("the served app has a manifest that Chromium can install", async ({ productionStack, createPage }) => {
  const page = await createPage();
  await page.goto(productionStack.url);
  const devTools = await page.context().newCDPSession(page);

  const { url, errors, manifest } = await devTools.send("Page.getAppManifest");

  expect({ url, errors }).toEqual({ url: `${productionStack.url}/app/manifest.json`, errors: [] });
  expect(manifest).toMatchObject({
    name: "Roomcue",
    display: "kStandalone",
    startUrl: `${productionStack.url}/app/`,
  });
  for (const size of [192, 512])
    await expect(await page.request.get(`${productionStack.url}/app/icon-${size}.png`)).toBeOK();
});
