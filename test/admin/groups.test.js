import { setUpTestServer } from "../support/jestServer";
import { createOffice } from "../support/office";
import { showSettings } from "../support/showSettings";

const server = setUpTestServer();
let office;
let adminClient;

beforeEach(async () => {
  office = await createOffice(server);
  adminClient = office.admin.httpClient;
});

const showAdminSettings = (...names) => showSettings(server, office.admin, ...names);

test("a new group has the selected members", async () => {
  const app = await showAdminSettings("Groups", "Add");

  await app.enterText("Group name", "Assistants");
  await app.press(/^Staff A/, "checkbox");
  await app.press("Save");
  await app.findByText("Added Assistants");

  expect((await adminClient.get("/groups"))[0]).toMatchObject({
    name: "Assistants",
    memberIds: [office.staff.id],
  });
});

test("removing one member keeps the member that another admin added", async () => {
  const { providerB, providerC, staff, group } = office;
  const app = await showAdminSettings("Groups", /^Doctors/);
  await app.press(/^Provider C/, "checkbox");
  await adminClient.patch(`/groups/${group.id}`, { memberIds: [providerB.id, providerC.id, staff.id] });
  await app.findByRole("checkbox", { name: /^Staff A/, checked: true });

  await app.press("Save");
  await app.findByText("Saved Doctors");

  const [{ memberIds }] = await adminClient.get("/groups");
  expect(new Set(memberIds)).toEqual(new Set([providerB.id, staff.id]));
});

test("adding one member keeps a removal that has not arrived yet", async () => {
  const app = await showAdminSettings("Groups", /^Doctors/);
  app.device.proxy.stallWebSockets();
  await adminClient.patch(`/groups/${office.group.id}`, { memberIds: [] });

  await app.press(/^Staff A/, "checkbox");
  await app.press("Save");
  await app.findByText("Saved Doctors");

  expect((await adminClient.get("/groups"))[0].memberIds).toEqual([office.staff.id]);
});

test("a save sends only the added and the removed members", async () => {
  const app = await showAdminSettings("Groups", /^Doctors/);
  const patchSpy = jest.spyOn(app.device.getSession().httpClient, "patch");
  await app.press(/^Staff A/, "checkbox");
  await app.press(/^Provider C/, "checkbox");

  await app.press("Save");
  await app.findByText("Saved Doctors");

  expect(patchSpy.mock.calls).toEqual([
    [
      `/groups/${office.group.id}`,
      { addedMemberIds: [office.staff.id], removedMemberIds: [office.providerC.id] },
    ],
  ]);
});

test("a group that is deleted while its form is open is added again with the selected members", async () => {
  const app = await showAdminSettings("Groups", /^Doctors/);
  await app.press(/^Provider C/, "checkbox");
  await adminClient.delete(`/groups/${office.group.id}`);
  await app.findByText(/^Someone just deleted this group/);

  await app.press("Save");
  await app.findByText("Added Doctors");

  expect((await adminClient.get("/groups"))[0].memberIds).toEqual([office.providerB.id]);
});
