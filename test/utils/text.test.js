import { getInitial, sortNaturally } from "../../src/utils/text";

test("names sort by their numbers, whatever their letter case", () => {
  const rooms = [{ name: "Room 10" }, { name: "room 2" }, { name: "Consult" }];

  expect(sortNaturally(rooms, "name").map(({ name }) => name)).toEqual(["Consult", "room 2", "Room 10"]);
});

test.each([
  ["Dr. Okafor", "O"],
  ["Dr Haddad", "H"],
  ["drew", "D"],
  ["Dr.", "D"],
  ["𠮷田", "𠮷"],
])("the initial of %s is %s", (displayName, expectedInitial) => {
  expect(getInitial(displayName)).toBe(expectedInitial);
});
