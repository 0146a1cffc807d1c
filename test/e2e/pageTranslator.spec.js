import { expect, test } from "./support/fixtures";
import { createSampleOffice } from "./support/sampleOffice";

/** Replaces each text node with a `<font>` element, as Chrome's translator does. */
const translatePage = (page) =>
  page.evaluate(() => {
    const walker = document.createTreeWalker(document.getElementById("root"), NodeFilter.SHOW_TEXT);
    const textNodes = [];
    while (walker.nextNode()) textNodes.push(walker.currentNode);
    for (const textNode of textNodes) {
      const fontElement = document.createElement("font");
      fontElement.textContent = textNode.data;
      textNode.replaceWith(fontElement);
    }
  });

test("a translated row of Sent follows its request", async ({ server, launchApp }) => {
  const office = await createSampleOffice(server);
  const request = await office.createRequest();
  const { page } = await launchApp({ member: office.staff });
  await page.getByRole("tab", { name: "Sent" }).click();
  await page.getByText("Waiting", { exact: true }).waitFor();

  await translatePage(page);
  await office.providerB.httpClient.post(`/requests/${request.id}/receipt`);
  await expect(page.getByText("Delivered", { exact: true })).toBeVisible();

  await translatePage(page);
  await office.providerB.postTransition(request, "ack");
  await expect(page.getByText("Dr. Haddad is on the way")).toBeVisible();
});

test("a translated row follows a room that loses its location hint", async ({ server, launchApp }) => {
  const office = await createSampleOffice(server);
  await office.createRequest({ roomId: office.otherRoom.id });
  const { page } = await launchApp({ member: office.providerB });
  await page.getByText("Back hall").waitFor();
  await translatePage(page);

  await office.admin.httpClient.patch(`/rooms/${office.otherRoom.id}`, { name: "Lab", locationHint: null });

  await expect(page.getByText("Lab", { exact: true })).toBeVisible();
  await expect(page.getByText("Back hall")).toBeHidden();
});
