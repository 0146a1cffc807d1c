import { createRoomComputer } from "../support/roomComputer";
import { expect, getHeading, getPath, showTargetStep, test } from "./support/computerFixtures";
import { waitForTransitions } from "./support/waitForTransitions";

const HEADINGS_BY_PATH = {
  "/app/": "Received",
  "/app/sent": "Sent",
  "/app/send": "Send a signal",
  "/app/requests/:clientId": "Request",
  "/app/requests/:clientId/hand-over": "Send to someone else",
  "/app/rooms/:roomId": "Op 1",
  "/app/settings/members/:memberId": "Edit member",
  "/app/settings/rooms/edit": "New room",
  "/app/settings/rooms/edit/:roomId": "Edit room",
};

for (const [pathPattern, heading] of Object.entries(HEADINGS_BY_PATH)) {
  test(`a reload at ${pathPattern} shows ${heading} again`, async ({ office, launchComputer }) => {
    const { clientId } = await office.createRequest();
    const path = pathPattern
      .replace(":clientId", clientId)
      .replace(":roomId", office.room.id)
      .replace(":memberId", office.staff.id);
    const page = await launchComputer(path);
    await getHeading(page, heading).waitFor();
    await expect.poll(() => getPath(page)).toBe(path);

    await page.reload();

    await expect(getHeading(page, heading)).toBeVisible();
  });
}

for (const path of [
  "/app/members/unknown",
  "/app/settings/members/unknown",
  "/app/settings/signals/edit/constructor",
  "/app/rooms/%E0%A4%A",
]) {
  test(`${path} shows Not found`, async ({ launchComputer }) => {
    const page = await launchComputer(path);

    await expect(getHeading(page, "Nothing at this address")).toBeVisible();
  });
}

test("the address of an unknown request shows No longer in the queue", async ({ launchComputer }) => {
  const page = await launchComputer("/app/requests/unknown");

  await expect(getHeading(page, "No longer in the queue")).toBeVisible();
});

test("an admin's address shows Not found to a staff member", async ({ office, launchComputer }) => {
  const page = await launchComputer("/app/settings/members", { member: office.staff });

  await expect(getHeading(page, "Nothing at this address")).toBeVisible();
});

test.describe("the computer of Op 7", () => {
  let options;

  test.beforeEach(async ({ server, office }) => {
    const member = await createRoomComputer(server, office, office.roomsByName["Op 7"]);
    options = { member, permissions: ["screen-wake-lock"] };
  });

  for (const pathPattern of [
    "/app/rooms/:roomId",
    "/app/requests/:clientId",
    "/app/requests/:clientId/hand-over",
  ]) {
    test(`shows Not found at ${pathPattern} of another room`, async ({ office, launchComputer }) => {
      const { clientId, roomId } = await office.createRequest();
      const path = pathPattern.replace(":clientId", clientId).replace(":roomId", roomId);

      const page = await launchComputer(path, options);

      await expect(getHeading(page, "Nothing at this address")).toBeVisible();
    });
  }

  test("ignores another room in the query", async ({ office, launchComputer }) => {
    const page = await launchComputer(`/app/?roomId=${office.room.id}`, options);

    await expect(getHeading(page, "Op 7")).toBeVisible();
    await expect.poll(() => getPath(page)).toBe("/app/");
  });
});

test("Send's address holds nothing of its draft", async ({ office, launchComputer }) => {
  const page = await launchComputer(`/app/rooms/${office.room.id}`);

  await page.getByRole("button", { name: "Add a note or choose someone else" }).click();

  await expect.poll(() => getPath(page)).toBe("/app/send");
});

test("a signed-in page removes an activation link's token from its address", async ({
  office,
  launchComputer,
}) => {
  const { activationUrl } = await office.admin.httpClient.post("/invites", {
    email: "sam@example.com",
    role: "staff",
  });

  const page = await launchComputer(`/app/activate${new URL(activationUrl).hash}`);

  await expect(page.getByRole("dialog")).toBeVisible();
  expect(getPath(page)).toBe("/app/");
});

test("signing out resets the address", async ({ launchComputer }) => {
  const page = await launchComputer("/app/settings");

  await page.getByRole("button", { name: "Sign out" }).click();
  await page.getByRole("dialog").getByRole("button", { name: "Sign out" }).click();

  await expect.poll(() => getPath(page)).toBe("/app/");
});

test.describe("a reload", () => {
  /** Reloads `page`, declines the browser's question, and resolves to the type of its dialog. */
  const declineReload = async (page) => {
    const dialogPromise = page.waitForEvent("dialog");
    await page.evaluate(() => setTimeout(() => window.location.reload()));
    const dialog = await dialogPromise;
    await dialog.dismiss();
    return dialog.type();
  };

  test("warns about a note in Send", async ({ launchComputer }) => {
    const page = await launchComputer("/app/send");
    await showTargetStep(page, "Bring the chart");

    expect(await declineReload(page)).toBe("beforeunload");
  });

  test("warns about an unsaved form", async ({ launchComputer }) => {
    const page = await launchComputer("/app/settings/rooms/edit");
    await page.getByLabel("Room name").pressSequentially("Lab");

    expect(await declineReload(page)).toBe("beforeunload");
  });

  test("warns about a Pending answer that the full storage does not hold", async ({ office, launchApp }) => {
    await office.createRequest();
    const { page, proxy } = await launchApp({ member: office.providerB, expectedError: "Saving the record" });
    await page.getByText("For me").click();
    proxy.setOnline(false);
    await page.evaluate(() => {
      Storage.prototype.setItem = () => {
        throw new DOMException("The storage is full", "QuotaExceededError");
      };
    });
    await page.getByRole("button", { name: /^On my way/ }).click();
    await page.getByText(/storage is full/).waitFor();

    expect(await declineReload(page)).toBe("beforeunload");
  });

  test("does not warn after the note was sent", async ({ launchComputer }) => {
    const page = await launchComputer("/app/send");
    await showTargetStep(page, "Bring the chart");
    await page.getByRole("button", { name: /^Send to/ }).click();
    await getHeading(page, "Sent").waitFor();
    await waitForTransitions(page);
    const dialogTypes = [];
    page.on("dialog", (dialog) => {
      dialogTypes.push(dialog.type());
      return dialog.accept();
    });

    await page.reload();

    expect(dialogTypes).toEqual([]);
  });
});
