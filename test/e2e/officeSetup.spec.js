import { clickButtons } from "./support/clickButtons";
import { createEmail, expect, test } from "./support/productionStack";

test("a new office gets from its activation email to an answered signal", async ({
  productionStack,
  createPage,
}) => {
  const { adminEmail } = await productionStack.createOffice({ plan: "basic" });
  const staffEmail = createEmail("jordan");
  const adminPage = await createPage();
  const staffPage = await createPage();

  await test.step("the admin activates and opens the checklist", async () => {
    await productionStack.activateMember(adminPage, { email: adminEmail, displayName: "Dr. Okafor" });
    await clickButtons(adminPage, "Set up your office");
    await adminPage.getByRole("radio", { name: "Yes" }).click();
  });

  await test.step("adds rooms", async () => {
    await clickButtons(adminPage, /Add your rooms/);
    await adminPage.getByLabel("Room names").fill("Room 1\tFront hall\r\nRoom 2\tBack hall\r\n");
    await adminPage.getByRole("radio", { name: "Room 1" }).click();
    await clickButtons(adminPage, "Add 2 rooms");
  });

  await test.step("invites a teammate and finishes the checklist", async () => {
    await clickButtons(adminPage, /Invite your team/);
    await adminPage.getByLabel("Email addresses").fill(`Jordan <${staffEmail}>`);
    await clickButtons(adminPage, "Send invite");
    await clickButtons(adminPage, "Done");
    await clickButtons(adminPage, /Send a test alert/);
    await expect(adminPage.getByText("All done. Your office is ready")).toBeVisible();
  });

  await test.step("adds a group", async () => {
    await clickButtons(adminPage, "Groups");
    await clickButtons(adminPage, "Add");
    await adminPage.getByLabel("Group name").fill("Doctors");
    await adminPage.getByRole("checkbox", { name: "Dr. Okafor" }).click();
    await clickButtons(adminPage, "Save");
    await expect(adminPage.getByRole("button", { name: "Doctors 1 person" })).toBeVisible();
    await clickButtons(adminPage, "Back");
  });

  await test.step("adds a custom signal for that group", async () => {
    await clickButtons(adminPage, "Custom signals");
    await clickButtons(adminPage, "Add");
    await adminPage.getByLabel("Label").fill("X-rays ready");
    await clickButtons(adminPage, "Default target: No default");
    await adminPage.getByRole("radio", { name: "Doctors" }).click();
    await clickButtons(adminPage, "Save");
    await expect(adminPage.getByText("1 of 3 used")).toBeVisible();
  });

  await test.step("the teammate activates and sends that signal", async () => {
    await productionStack.activateMember(staffPage, { email: staffEmail, displayName: "Jordan" });
    await clickButtons(staffPage, "Send a signal");
    await clickButtons(staffPage, /^X-rays ready/);
    await staffPage.getByRole("radio", { name: "Room 2 Back hall" }).click();
    await clickButtons(staffPage, "Send to Doctors");
  });

  await test.step("the admin answers", async () => {
    await clickButtons(adminPage, "Back");
    await adminPage.getByRole("tab", { name: "Received" }).click();
    await clickButtons(adminPage, /^X-rays ready/);
    await expect(adminPage.getByText("Sent by Jordan")).toBeVisible();
    await clickButtons(adminPage, /^On my way/);
    await expect(staffPage.getByText("Dr. Okafor is on the way")).toBeVisible();
  });
});
