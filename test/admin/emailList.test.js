import { parseEmailList } from "../../src/pastedLists/emailList";

const getReadableLabels = (entries) =>
  entries.filter(({ problem, skipReason }) => !problem && !skipReason).map(({ label }) => label);

const getUnreadableLabels = (entries) => entries.filter(({ problem }) => problem).map(({ label }) => label);

test.each([
  ["Windows line ends and empty lines", "sam@example.com\r\n\r\nkim@example.com\r\n"],
  ["commas", "sam@example.com,kim@example.com, "],
  ["semicolons", "sam@example.com; kim@example.com;"],
  ["spaces", "sam@example.com  kim@example.com"],
  ["a repeat in another letter case", "sam@example.com\nkim@example.com\nSam@Example.com"],
  ["names", "Sam Lee <sam@example.com>, Kim (kim@example.com)"],
  ["quoted names with commas", '"Lee, Sam" <sam@example.com>, "Kim @ home" <kim@example.com>'],
  ["Outlook’s unquoted names", "To: Lee, Sam <sam@example.com>; Park, Kim <kim@example.com>"],
  ["single quotes", "'sam@example.com'; 'kim@example.com'"],
  ["mailto links", "mailto:sam@example.com, Kim <kim@example.com<mailto:kim@example.com>>"],
  [
    "a spreadsheet’s columns",
    "Name\tEmail\tRole\r\nSam Lee\tsam@example.com\tStaff\r\nPark, Kim\tkim@example.com\t",
  ],
  ["two address columns", "Name\tEmail\tOther\nSam\tsam@example.com\tkim@example.com"],
  ["comma-separated columns", 'Sam Lee,sam@example.com\n"Park, Kim","kim@example.com"'],
  ["a repeat in direction isolates", "sam@example.com\n\u2068sam@example.com\u2069\nkim@example.com"],
  ["a chat's code fence", "```text\nsam@example.com\nkim@example.com\n```"],
  ["a code fence on the first and last lines", "```sam@example.com\nkim@example.com```"],
  ["Word’s bullets", "·\tLee, Sam <sam@example.com>\n·\tkim@example.com"],
  ["bullets", "• sam@example.com\n2. kim@example.com"],
  ["invisible characters", "\ufeffsam@example.com\u00a0\n\u200bkim@example.com."],
])("addresses are read from a list with %s", (_, text) => {
  const entries = parseEmailList(text);

  expect(getReadableLabels(entries)).toEqual(["sam@example.com", "kim@example.com"]);
  expect(getUnreadableLabels(entries)).toEqual([]);
});

test("an address keeps an apostrophe and a plus sign", () => {
  expect(getReadableLabels(parseEmailList("o'brien+clinic@example.com"))).toEqual([
    "o'brien+clinic@example.com",
  ]);
});

test.each([
  ["sam@example.com, kim.example.com", "kim.example.com"],
  ["sam@example.com\tkim.example.com", "kim.example.com"],
  ["sam@example.com\tkimexamplecom\tlee@example.com", "kimexamplecom"],
  ["kim, sam@example.com", "kim"],
  ["kim, Sam <sam@example.com>", "kim"],
  ["sam@example.com\nkim@example", "kim@example"],
  ["sam@example.com\nkim park@example.com", "kim park@example.com"],
  ["sam@example.com, kim\nlee@example.com", "kim"],
  ["Sam Lee\tsam@example.com\nKim Park\t", "Kim Park"],
])("in %j the unreadable entry is %j", (text, expectedLabel) => {
  expect(getUnreadableLabels(parseEmailList(text))).toEqual([expectedLabel]);
});

test("a title and a header are listed as skipped", () => {
  const entries = parseEmailList("Staff list\nName,Email\nSam Lee,sam@example.com");

  expect(entries.map(({ label, skipReason }) => [label, skipReason])).toEqual([
    ["Staff list", "No address on this line"],
    ["Name, Email", "No address on this line"],
    ["sam@example.com", undefined],
  ]);
});

test("a text without any address is reported, not skipped", () => {
  expect(getUnreadableLabels(parseEmailList("Sam Lee"))).toEqual(["Sam Lee"]);
});
