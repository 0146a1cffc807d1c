import dayjs from "dayjs";
import { pressAndroidBackButton } from "../support/backButton";
import { getTexts } from "../support/getTexts";
import { setUpTestServer } from "../support/jestServer";
import { createOffice } from "../support/office";
import { launchApps } from "../support/renderApp";
import { waitUntil } from "../support/waitUntil";
import { showRoomStep, showTargetStep, sendSignal } from "./sendSteps";

const server = setUpTestServer();
let office;

beforeEach(async () => {
  office = await createOffice(server);
});

describe("the note", () => {
  const enterNoteAndChooseRoom = async (note) => {
    const [sender] = await launchApps(server, [office.staff]);
    await showRoomStep(sender);
    await sender.enterText("Add a note (optional)", note);
    await sender.press(/^Room 2/, "radio");
    return sender;
  };

  test("may have 140 code points", async () => {
    const sender = await enterNoteAndChooseRoom("🦷".repeat(140));

    await sender.press(/^Send to/);
    await sender.findByText("Sent Patient seated · Room 2");
    await sender.device.waitForEmptyOutbox();

    expect(await office.staff.getRequests()).toMatchObject([{ note: "🦷".repeat(140) }]);
  });

  test("is kept and rejected at 141 code points", async () => {
    const sender = await enterNoteAndChooseRoom("a".repeat(141));

    expect(await sender.findByText("Use 140 characters or fewer")).toBeOnTheScreen();
    expect(sender.getByLabelText("Add a note (optional)")).toHaveDisplayValue("a".repeat(141));
  });

  test("is not discarded without a confirmation", async () => {
    const [sender] = await launchApps(server, [office.staff]);
    await showRoomStep(sender);
    await sender.enterText("Add a note (optional)", "Bring gauze");

    await sender.press("Back");
    await sender.press("Close");

    expect(await sender.findByText("Discard this signal?")).toBeOnTheScreen();
  });
});

describe("the target step", () => {
  test("does not preselect Next available for the only provider", async () => {
    await office.admin.httpClient.patch(`/members/${office.providerC.id}`, { active: false });
    const [sender] = await launchApps(server, [office.providerB]);

    await showTargetStep(sender);

    expect(await sender.findByRole("radio", { name: /You’re the only provider/ })).not.toBeChecked();
  });

  test("preselects the signal's default target", async () => {
    await office.admin.httpClient.post("/signals", {
      label: "X-rays ready",
      colour: "#6A35B8",
      urgency: 2,
      defaultTargetKind: "group",
      defaultTargetGroupId: office.group.id,
    });
    const [sender] = await launchApps(server, [office.staff]);

    await showTargetStep(sender, /^X-rays ready/);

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
    const [sender] = await launchApps(server, [office.staff]);

    await showTargetStep(sender);

    expect(await sender.findByRole("radio", { name })).toHaveTextContent(expectedStatus);
  });

  test("shows the room of the most urgent request that a member has acknowledged", async () => {
    const [sender] = await launchApps(server, [office.staff]);
    for (const fields of [{}, { signal: "Urgent", roomId: office.otherRoom.id }]) {
      const request = await office.createRequest({ sender: office.admin, ...fields });
      await office.providerB.postTransition(request, "ack");
    }
    const hasBothAnswers = () =>
      sender.device.getState().openRequests.filter(({ status }) => status === "acknowledged").length === 2;
    await waitUntil(hasBothAnswers);

    await showTargetStep(sender);

    expect(sender.getByRole("radio", { name: "Provider B" })).toHaveTextContent(/Room 4$/);
  });

  test("lists the providers before the groups and the staff", async () => {
    const [sender] = await launchApps(server, [office.staff]);

    await showTargetStep(sender);

    const names = sender.getAllByText(/^(Next available|Provider \w|Doctors|Avery Admin)$/);
    expect(getTexts(names)).toEqual(["Next available", "Provider B", "Provider C", "Doctors", "Avery Admin"]);
  });

  describe("when Provider B has no device connected", () => {
    beforeEach(() => office.providerB.disconnect());

    test.each([
      ["Provider B", /Provider · No device connected$/],
      ["Next available", /1 provider is free now/],
      ["Doctors", /1 person can be reached/],
    ])("shows %s with the status %s", async (name, expectedStatus) => {
      const [sender] = await launchApps(server, [office.staff]);

      await showTargetStep(sender);

      expect(sender.getByRole("radio", { name })).toHaveTextContent(expectedStatus);
    });

    test("warns when they are chosen", async () => {
      const [sender] = await launchApps(server, [office.staff]);
      await showTargetStep(sender);

      await sender.press("Provider B", "radio");

      expect(await sender.findByText("No device connected. Your signal may not be seen.")).toBeOnTheScreen();
    });

    test("still sends to them", async () => {
      const [sender] = await launchApps(server, [office.staff]);

      await sendSignal(sender, "Provider B");

      await sender.findByText("Send again");
      await sender.device.waitForEmptyOutbox();
      expect(await office.staff.getRequests()).toMatchObject([{ targetMemberId: office.providerB.id }]);
    });
  });

  test("says that nobody can be reached when every other provider is off duty", async () => {
    const offDutyUntil = dayjs().add(3, "day").format("YYYY-MM-DD");
    await office.providerC.httpClient.patch("/members/me", { offDutyUntil });
    const [sender] = await launchApps(server, [office.providerB]);

    await showTargetStep(sender);

    expect(sender.getByRole("radio", { name: "Next available", checked: false })).toHaveTextContent(
      /Nobody can be reached$/,
    );
  });

  test("shows the addresses of two members with the same name", async () => {
    for (const { id } of [office.providerB, office.providerC]) {
      await office.admin.httpClient.patch(`/members/${id}`, { displayName: "Maria" });
    }
    const [sender] = await launchApps(server, [office.staff]);

    await showTargetStep(sender);

    expect(sender.getByText(office.providerB.email, { exact: false })).toBeOnTheScreen();
    expect(sender.getByText(office.providerC.email, { exact: false })).toBeOnTheScreen();
  });

  test("goes back one step with Android's back button", async () => {
    const [sender] = await launchApps(server, [office.staff]);
    await showTargetStep(sender);

    pressAndroidBackButton();

    expect(await sender.findByText("Which room?")).toBeOnTheScreen();
  });

  test("goes back to the room step when the chosen room is archived", async () => {
    const [sender] = await launchApps(server, [office.staff]);
    await showTargetStep(sender);

    await office.admin.httpClient.patch(`/rooms/${office.room.id}`, { archived: true });

    expect(await sender.findByText("The room you chose was just removed. Choose another.")).toBeOnTheScreen();
  });
});

describe("the second half of a double tap", () => {
  test("chooses no signal after Send", async () => {
    const [sender] = await launchApps(server, [office.staff]);
    sender.device.scheduler.pauseTime();
    await sender.press("Send a signal");

    await sender.pressImmediately(/^Urgent/);

    expect(sender.getByText("What’s ready?")).toBeOnTheScreen();
  });

  test("chooses no room after the signal", async () => {
    const [sender] = await launchApps(server, [office.staff]);
    sender.device.scheduler.pauseTime();
    await showRoomStep(sender);

    await sender.pressImmediately(/^Room 2/, "radio");

    expect(sender.getByRole("radio", { name: /^Room 2/ })).not.toBeChecked();
  });

  test("chooses no target after the room", async () => {
    const [sender] = await launchApps(server, [office.staff]);
    sender.device.scheduler.pauseTime();
    await showTargetStep(sender);

    await sender.pressImmediately(/^Doctors/, "radio");

    expect(sender.getByRole("radio", { name: /^Next available/ })).toBeChecked();
  });

  test("does not send to the preselected target", async () => {
    const [sender] = await launchApps(server, [office.staff]);
    sender.device.scheduler.pauseTime();
    await showTargetStep(sender);

    await sender.pressImmediately("Send to next available");
    await sender.press(/^Doctors/, "radio");
    await sender.press("Send to Doctors");
    await sender.findByText("Sent Patient seated · Room 2");
    await sender.device.waitForEmptyOutbox();

    expect(await office.staff.getRequests()).toMatchObject([{ targetKind: "group" }]);
  });
});

test("the signal step does not show urgency", async () => {
  const [sender] = await launchApps(server, [office.staff]);

  await sender.press("Send a signal");

  expect(await sender.findByRole("button", { name: "Patient seated" })).not.toHaveTextContent(/Urgency/);
});

test("the room step shows the rooms before the note", async () => {
  const [sender] = await launchApps(server, [office.staff]);

  await showRoomStep(sender);

  expect(getTexts(sender.getAllByText(/^(Room \d|Add a note)/))).toEqual([
    "Room 2",
    "Room 4",
    "Add a note (optional)",
  ]);
});
