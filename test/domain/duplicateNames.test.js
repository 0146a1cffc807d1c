import { getDistinguishingEmail } from "../../src/domain/duplicateNames";

const MARIA = { displayName: "Maria", email: "maria.lopez@example.com", active: true, roomId: null };
const OTHER_MARIA = { ...MARIA, email: "maria.rossi@example.com" };

test.each([
  { description: "the same name", otherFields: {}, expected: "maria.lopez@example.com" },
  {
    description: "the name in capitals",
    otherFields: { displayName: "MARIA" },
    expected: "maria.lopez@example.com",
  },
  { description: "another name", otherFields: { displayName: "Mario" }, expected: null },
  { description: "the same name, deactivated", otherFields: { active: false }, expected: null },
])("beside a member with $description, the shown address is $expected", ({ otherFields, expected }) => {
  const directory = { members: [MARIA, { ...OTHER_MARIA, ...otherFields }] };

  expect(getDistinguishingEmail(MARIA, { directory, member: MARIA })).toBe(expected);
});

test("a room's computer shows no address", () => {
  const directory = { members: [MARIA, OTHER_MARIA] };

  expect(getDistinguishingEmail(MARIA, { directory, member: { roomId: "room" } })).toBeNull();
});
