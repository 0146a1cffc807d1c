import { act } from "@testing-library/react-native";
import { DeviceEventEmitter } from "react-native";
import { setUpTestServer } from "../support/jestServer";
import { createOffice } from "../support/office";
import { openApps } from "../support/renderApp";
import { waitUntil } from "../support/waitUntil";

const server = setUpTestServer();
let office;

beforeEach(async () => {
  office = await createOffice(server);
});

const openRoomStep = async (app, signal = /^Patient seated/) => {
  await app.press("Send a signal");
  await app.press(signal);
};

const openTargetStep = async (app, signal) => {
  await openRoomStep(app, signal);
  await app.press(/^Room 2/, "radio");
};

/** Five taps: Send, the signal, the room, the target and the submit button. */
const sendSignal = async (app, targetName) => {
  await openTargetStep(app);
  await app.press(new RegExp(`^${targetName}`), "radio");
  await app.press(/^Send to/);
};

const waitForServerRequest = () => waitUntil(async () => (await office.staff.getRequests())[0]);

const waitForPush = (request) =>
  waitUntil(async () => (await server.getPushes()).find(({ payload }) => payload.requestId === request.id));

const pressAndroidBackButton = () => act(() => DeviceEventEmitter.emit("hardwareBackPress"));

test("a signal sent in five taps appears as Waiting for its recipient", async () => {
  const [sender, provider] = await openApps(server, [office.staff, office.providerB]);

  await sendSignal(sender, "Provider B");

  const row = await provider.findByRole("button", { name: "From Staff A · To you" });
  expect(row).toHaveTextContent(/Patient seated.*Room 2.*Waiting/);
});

test("the recipient's push leaves within 5 seconds", async () => {
  const [sender] = await openApps(server, [office.staff]);

  await sendSignal(sender, "Provider B");

  const request = await waitForServerRequest();
  const push = await waitForPush(request);
  expect(push.memberId).toBe(office.providerB.id);
  expect(Date.parse(push.sentAt) - Date.parse(request.createdAt)).toBeLessThan(5000);
});

test("submitting returns to Sent with a confirmation", async () => {
  const [sender] = await openApps(server, [office.staff]);

  await sendSignal(sender, "Doctors");

  expect(await sender.findByText("Sent Patient seated · Room 2")).toBeOnTheScreen();
  expect(await sender.findByRole("tab", { name: "Sent", selected: true })).toBeOnTheScreen();
});

test("Next available offers the request to the provider who is not busy", async () => {
  await office.providerB.httpClient.patch("/members/me", { available: false });
  const [sender] = await openApps(server, [office.staff]);

  await sendSignal(sender, "Next available");

  expect(await sender.findByText(/^Offered to Provider C/)).toBeOnTheScreen();
  expect((await waitForPush(await waitForServerRequest())).memberId).toBe(office.providerC.id);
});

test("a signal sent offline is Pending, and exists once after reconnecting", async () => {
  const [sender] = await openApps(server, [office.staff]);
  await sender.device.goOffline();
  await sendSignal(sender, "Provider B");
  await sender.findByText("Pending");

  await sender.device.goOnline();

  expect(await sender.findAllByText("Waiting")).toHaveLength(1);
  expect(await office.staff.getRequests()).toHaveLength(1);
});

describe("the note", () => {
  const enterNoteAndChooseRoom = async (note) => {
    const [sender] = await openApps(server, [office.staff]);
    await openRoomStep(sender);
    await sender.enterText("Add a note (optional)", note);
    await sender.press(/^Room 2/, "radio");
    return sender;
  };

  test("may have 140 code points", async () => {
    const sender = await enterNoteAndChooseRoom("🦷".repeat(140));

    await sender.press(/^Send to/);

    expect((await waitForServerRequest()).note).toBe("🦷".repeat(140));
  });

  test("is kept and refused at 141 code points", async () => {
    const sender = await enterNoteAndChooseRoom("a".repeat(141));

    expect(await sender.findByText("Use 140 characters or fewer")).toBeOnTheScreen();
    expect(sender.getByLabelText("Add a note (optional)")).toHaveDisplayValue("a".repeat(141));
  });

  test("is not discarded without a question", async () => {
    const [sender] = await openApps(server, [office.staff]);
    await openRoomStep(sender);
    await sender.enterText("Add a note (optional)", "Bring gauze");

    await sender.press("Back");
    await sender.press("Close");

    expect(await sender.findByText("Discard this signal?")).toBeOnTheScreen();
  });
});

describe("the target step", () => {
  test("preselects the signal's default target", async () => {
    await office.admin.httpClient.post("/signals", {
      label: "X-rays ready",
      colour: "#6A35B8",
      urgency: 2,
      defaultTargetKind: "group",
      defaultTargetGroupId: office.group.id,
    });
    const [sender] = await openApps(server, [office.staff]);

    await openTargetStep(sender, /^X-rays ready/);

    expect(await sender.findByRole("button", { name: "Send to Doctors" })).toBeOnTheScreen();
  });

  test.each([
    ["Provider B", /Room 2$/],
    ["Provider C", /Available$/],
    ["Avery Admin", /Busy$/],
    ["Next available", /1 provider is free now/],
  ])("shows %s with the status %s", async (name, expectedStatus) => {
    await office.providerB.postTransition(await office.createRequest({ sender: office.admin }), "ack");
    await office.admin.httpClient.patch("/members/me", { available: false });
    const [sender] = await openApps(server, [office.staff]);

    await openTargetStep(sender);

    expect(await sender.findByRole("radio", { name })).toHaveTextContent(expectedStatus);
  });

  test("goes back one step with Android's back button", async () => {
    const [sender] = await openApps(server, [office.staff]);
    await openTargetStep(sender);
    await sender.findByText("Who is it for?");

    await pressAndroidBackButton();

    expect(await sender.findByText("Which room?")).toBeOnTheScreen();
  });
});
