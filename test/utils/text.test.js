import { parseActivationToken, parseCode } from "../../src/utils/activationInput";
import { getInitial, sortNaturally } from "../../src/utils/text";

test.each([
  "004217",
  "004 217",
  " 004-217\r\n",
  "004\u00A0217",
  "００４２１７",
  "Your code is 004217. It lasts 10 minutes.",
])("the code %j keeps its leading zeros", (text) => {
  expect(parseCode(text)).toBe("004217");
});

test.each([
  ["https://clinic.example.com/app/activate#token=a-B_9", "a-B_9"],
  ["roomcue://activate?token=a-B_9", "a-B_9"],
  ["Open <https://clinic.example.com/app/activate#token=a-B_9>.", "a-B_9"],
  ["https://clinic.example.com/app/", null],
  [null, null],
])("the link %j has the token %j", (text, expectedToken) => {
  expect(parseActivationToken(text)).toBe(expectedToken);
});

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
