import { formatOrdinal, sortNaturally } from "../../src/utils/text";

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
