import { sortNaturally } from "../../src/utils/text";

test("names sort by their numbers, whatever their letter case", () => {
  const rooms = [{ name: "Room 10" }, { name: "room 2" }, { name: "Consult" }];

  expect(sortNaturally(rooms, "name").map(({ name }) => name)).toEqual(["Consult", "room 2", "Room 10"]);
});
