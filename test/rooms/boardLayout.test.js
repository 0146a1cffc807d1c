import { fitRoomName, getBoardLayout, getRowLayout } from "../../src/components/rooms/boardLayout";

const PHONE = { width: 328, height: 400, fontScale: 1, roomCount: 12, longestNameLength: 5 };
const COMPUTER = { ...PHONE, width: 1128, height: 510, longestNameLength: 13 };

test.each([
  { device: "a phone", area: PHONE, expectedCount: 2 },
  { device: "a 320 dp phone", area: { ...PHONE, width: 288 }, expectedCount: 2 },
  { device: "a phone at font scale 2", area: { ...PHONE, fontScale: 2 }, expectedCount: 1 },
  { device: "a computer with 12 rooms", area: COMPUTER, expectedCount: 4 },
  { device: "a computer with 60 rooms", area: { ...COMPUTER, roomCount: 60 }, expectedCount: 6 },
])("$device has $expectedCount columns", ({ area, expectedCount }) => {
  expect(getBoardLayout(area).columnCount).toBe(expectedCount);
});

test("a tile is twice as high at font scale 2", () => {
  expect(getRowLayout(getBoardLayout({ ...PHONE, fontScale: 2 }), 5).tileHeight).toBe(212);
});

test("three rows of tiles fill the height of a computer's board", () => {
  expect(getRowLayout(getBoardLayout(COMPUTER), 5).tileHeight).toBe(163);
});

test.each([
  { device: "a phone", area: PHONE, nameLength: 5, hasTimerRow: false },
  { device: "a phone", area: PHONE, nameLength: 13, hasTimerRow: true },
  { device: "a computer", area: COMPUTER, nameLength: 13, hasTimerRow: false },
])(
  "with a name of $nameLength characters on $device, hasTimerRow is $hasTimerRow",
  ({ area, nameLength, hasTimerRow }) => {
    const boardLayout = getBoardLayout({ ...area, longestNameLength: 13 });

    expect(getRowLayout(boardLayout, nameLength).hasTimerRow).toBe(hasTimerRow);
  },
);

test.each([
  [240, "Paediatric Recovery Suite A"],
  [139, "Paediatric… A"],
])("a name width of %i shows %s", (nameWidth, expectedText) => {
  const room = { name: "Paediatric Recovery Suite A", shortName: "Paediatric… A" };

  expect(fitRoomName(room, nameWidth).text).toBe(expectedText);
});
