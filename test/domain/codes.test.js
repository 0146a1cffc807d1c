import { pairingCodeSchema, parseCode } from "../../src/domain/codes";

test.each([
  "004217",
  "004 217",
  " 004-217\r\n",
  "004\u00A0217",
  "００４２１７",
  "Your code is 004217. It lasts 10 minutes.",
  "5th Avenue Dental: 004217",
])("the code %j keeps its leading zeros", (text) => {
  expect(parseCode(text)).toBe("004217");
});

test.each(["7KQ2-M9XD-04TB", " 7KQ2 M9XD 04TB\n", "7KQ2–M9XD–04TB", "７ＫＱ２M9XD04TB"])(
  "the pairing code %j is read without its separators",
  (text) => {
    expect(pairingCodeSchema.parse(text)).toBe("7KQ2M9XD04TB");
  },
);
