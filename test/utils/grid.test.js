import { getAdjacentItem, splitIntoRows } from "../../src/utils/grid";

const ROWS = [
  ["a", "b", "c"],
  ["d", "e"],
];

test("the last row holds the remaining items", () => {
  expect(splitIntoRows(["a", "b", "c", "d", "e"], 3)).toEqual(ROWS);
});

test.each([
  ["ArrowRight", "c", "d"],
  ["ArrowRight", "e", "a"],
  ["ArrowLeft", "a", "e"],
  ["ArrowDown", "b", "e"],
  ["ArrowDown", "c", "e"],
  ["ArrowUp", "a", "d"],
  ["Enter", "a", null],
])("%s leads from %s to %s", (keyName, item, expectedItem) => {
  expect(getAdjacentItem(ROWS, item, keyName)).toBe(expectedItem);
});
