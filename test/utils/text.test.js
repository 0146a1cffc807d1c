import { formatOrdinal, insertNoBreakSpaces, sortNaturally } from "../../src/utils/text";

test("names sort by their numbers, whatever their letter case", () => {
  const rooms = [{ name: "Room 10" }, { name: "room 2" }, { name: "Consult" }];

  expect(sortNaturally(rooms, "name").map(({ name }) => name)).toEqual(["Consult", "room 2", "Room 10"]);
});

test("ordinals get their English suffixes", () => {
  expect([2, 3, 4, 11, 12, 21, 113].map(formatOrdinal)).toEqual([
    "2nd",
    "3rd",
    "4th",
    "11th",
    "12th",
    "21st",
    "113th",
  ]);
});

test.each([
  ["Urgent · Room 4", "Urgent · Room\u00A04"],
  ["Busy until 8:35 AM · 2nd in line", "Busy until\u00A08:35\u00A0AM · 2nd in line"],
  ["Passed on by Dr. Haddad", "Passed on by Dr.\u00A0Haddad"],
])("a line cannot break inside the name or the time in %s", (text, expectedText) => {
  expect(insertNoBreakSpaces(text)).toBe(expectedText);
});
