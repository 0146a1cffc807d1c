import { parseActivationToken, parseCode } from "../../src/domain/activationInput";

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
