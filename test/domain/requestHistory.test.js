import { describeRequestEvent } from "../../src/domain/requestHistory";

const DIRECTORY = {
  membersById: { haddad: { displayName: "Dr. Haddad" } },
  groupsById: { doctors: { name: "Doctors" } },
  roomsById: { op7: { name: "Op 7" } },
};

test.each([
  ["Acknowledged by Dr. Haddad, at Op 7", { kind: "ack", computerRoomId: "op7" }],
  [
    "Passed on by Dr. Haddad to Doctors",
    { reason: "handover", targetKind: "group", targetGroupId: "doctors" },
  ],
  ["Passed on by Dr. Haddad to you", { reason: "handover", targetKind: "person", targetMemberId: "viewer" }],
  [
    "Passed on by Dr. Haddad to Next available, for Op 7",
    { reason: "handover", targetKind: "next", roomId: "op7" },
  ],
  ["Room changed to Op 7 by Dr. Haddad", { reason: "room_change", roomId: "op7" }],
  ["Taken over by Dr. Haddad", { reason: "claim" }],
  ["Changed by Dr. Haddad", { reason: "future_reason" }],
  ["Changed", { kind: "future_kind", memberId: null }],
])("the history reads %s", (expectedText, fields) => {
  const event = { kind: "reassign", reason: null, memberId: "haddad", ...fields };

  expect(describeRequestEvent(event, DIRECTORY, "viewer").text).toBe(expectedText);
});
