import { MEMBER_COLORS } from "../../src/constants/theme";
import { assignInitials, getInitials, getMemberColor } from "../../src/domain/memberAvatars";

const getTeamInitials = (displayNames) =>
  Object.values(assignInitials(displayNames.map((displayName, index) => ({ id: index, displayName }))));

test.each([
  ["Dr. Okafor", "O"],
  ["Dr Haddad", "H"],
  ["drew", "D"],
  ["Dr.", "D"],
  ["Sam de Vries", "SV"],
  ["𠮷田", "𠮷"],
])("the initials of %s are %s", (displayName, expectedInitials) => {
  expect(getInitials(displayName)).toBe(expectedInitials);
});

test.each([
  { displayNames: ["Dr. Haddad", "Jordan"], expectedInitials: ["H", "J"] },
  { displayNames: ["Aisha", "Alex", "Dr. Amari"], expectedInitials: ["Ai", "Al", "Am"] },
  { displayNames: ["Marcus", "Maya"], expectedInitials: ["Mr", "My"] },
  { displayNames: ["Anna Adams", "Avery Allen"], expectedInitials: ["An", "Av"] },
  { displayNames: ["Maria", "Maria"], expectedInitials: ["M1", "M2"] },
])("the teammates $displayNames get the initials $expectedInitials", ({ displayNames, expectedInitials }) => {
  expect(getTeamInitials(displayNames)).toEqual(expectedInitials);
});

test.each([0, 7])("ten consecutive people from colourIndex %i have different colours", (firstIndex) => {
  const colors = Array.from({ length: 10 }, (_, index) =>
    getMemberColor({ colourIndex: firstIndex + index }),
  );

  expect(colors.sort()).toEqual([...MEMBER_COLORS].sort());
});

test.each([{}, { colourIndex: null }])("the member %j has no colour", (member) => {
  expect(getMemberColor(member)).toBeNull();
});
