import { indexDirectory } from "../../src/domain/directory";
import { findDuplicateRequest, getRecentSends } from "../../src/domain/recentSends";
import { NEXT_AVAILABLE_TARGET, createGroupTarget, createPersonTarget } from "../../src/domain/targets";

const member = { id: "sender", displayName: "Sender", active: true, offDutyUntil: null };
const directory = indexDirectory({
  members: [member],
  rooms: ["1", "2", "3", "4", "5", "6", "archived"].map((id) => ({
    id,
    name: id,
    archived: id === "archived",
  })),
  groups: [{ id: "doctors", name: "Doctors", memberIds: ["dentist"] }],
  signals: [{ id: "signal", label: "Signal" }],
});

const createSend = (roomId, minute, fields) => ({
  senderId: member.id,
  signalTypeId: "signal",
  roomId,
  createdAt: `2027-01-08T10:0${minute}:00Z`,
  ...NEXT_AVAILABLE_TARGET,
  ...fields,
});

const listRecentSends = (requests, sendHistory = []) =>
  getRecentSends({ sendHistory, requests, directory, member }, 0);

test("lists the five most recent pairs, newest first", () => {
  const requests = ["1", "2", "3", "4", "5", "6"].map((roomId, minute) => createSend(roomId, minute));

  expect(listRecentSends(requests).map(({ room }) => room.name)).toEqual(["6", "5", "4", "3", "2"]);
});

test("lists a repeated pair once, with its last target", () => {
  const recentSends = listRecentSends(
    [createSend("1", 2, createPersonTarget(member.id))],
    [createSend("1", 1)],
  );

  expect(recentSends).toMatchObject([{ targetName: "Sender" }]);
});

test("leaves out an archived room", () => {
  expect(listRecentSends([createSend("archived", 1)])).toEqual([]);
});

test("leaves out another member's send", () => {
  expect(listRecentSends([createSend("1", 1, { senderId: "other" })])).toEqual([]);
});

test("pinned pairs keep their order, and a newer pair follows them", () => {
  const requests = [createSend("1", 1), createSend("2", 2), createSend("3", 3)];

  const recentSends = getRecentSends({ sendHistory: [], requests, directory, member }, 0, [
    "signal/1",
    "signal/2",
  ]);

  expect(recentSends.map(({ room }) => room.name)).toEqual(["1", "2", "3"]);
});

describe("findDuplicateRequest", () => {
  const TARGETS = {
    "a person": createPersonTarget("dentist"),
    "their group": createGroupTarget("doctors"),
    "a person outside the group": createPersonTarget("assistant"),
    "Next available": NEXT_AVAILABLE_TARGET,
  };

  test.each([
    ["a person", "a person", true],
    ["a person", "their group", true],
    ["their group", "a person", true],
    ["their group", "a person outside the group", false],
    ["a person", "Next available", false],
  ])("for a request to %s and a draft to %s gives %s", (requestTarget, draftTarget, isDuplicate) => {
    const request = createSend("1", 1, { status: "waiting", ...TARGETS[requestTarget] });

    const duplicate = findDuplicateRequest([request], createSend("1", 2, TARGETS[draftTarget]), directory);

    expect(duplicate === request).toBe(isDuplicate);
  });
});
