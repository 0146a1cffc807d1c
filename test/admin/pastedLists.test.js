import { parseEmailList } from "../../src/pastedLists/emailList";
import { formatEntryProblems } from "../../src/pastedLists/pastedList";
import { parseRoomList } from "../../src/pastedLists/roomList";

const getRooms = (text, hintChoice) =>
  parseRoomList(text, hintChoice).entries.map(({ label, detail }) => [label, detail]);

const getReadableLabels = (entries) => entries.filter(({ problem }) => !problem).map(({ label }) => label);

const getUnreadableLabels = (entries) => entries.filter(({ problem }) => problem).map(({ label }) => label);

describe("email addresses", () => {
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
    ["bullets", "• sam@example.com\n2. kim@example.com"],
    ["invisible characters", "\ufeffsam@example.com\u00a0\n\u200bkim@example.com."],
  ])("are read from a list with %s", (_, text) => {
    const entries = parseEmailList(text);

    expect(getReadableLabels(entries)).toEqual(["sam@example.com", "kim@example.com"]);
    expect(getUnreadableLabels(entries)).toEqual([]);
  });

  test("keep an apostrophe and a plus sign", () => {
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
});

describe("rooms", () => {
  test.each([
    ["Windows line ends and empty lines", "Room 1\r\n\r\nRoom 2\r\n \r\nLab\r\n"],
    ["commas and semicolons", "Room 1, Room 2;\nLab"],
    ["a repeat in another letter case", "Room 1\nRoom 2\nroom  1\nLab"],
    ["a spreadsheet’s row", "Room 1\tRoom 2\tLab"],
    ["a header and an empty column", "\tRooms\n\tRoom 1\n\tRoom 2\n\tLab"],
    ["bullets and numbering", "• Room 1\n- Room 2\n3.\tLab"],
    ["quotes", '"Room 1", "Room 2", "Lab"'],
    ["invisible characters", "\ufeffRoom\u00a01\nRoom 2\u200b\nLab"],
  ])("are read from a list with %s", (_, text) => {
    expect(getReadableLabels(parseRoomList(text).entries)).toEqual(["Room 1", "Room 2", "Lab"]);
  });

  test.each([
    ["a spreadsheet", "Room 1\tHall, left\r\nLab\t\r\n"],
    ["a cell with a line break", 'Room 1\t"Hall,\nleft"\nLab'],
    ["a table below a title", "Our rooms\n\nRoom;Location\nRoom 1;Hall, left\nLab;"],
    ["a table in another column order", "Chairs\tLocation\tRoom\n2\tHall, left\tRoom 1\n0\t\tLab"],
    ["a table with a header", 'Room,Location\nRoom 1,"Hall, left"\nLab,'],
  ])("take their hints from %s", (_, text) => {
    expect(getRooms(text)).toEqual([
      ["Room 1", "Hall, left"],
      ["Lab", ""],
    ]);
  });

  test("take their hints from two comma-separated columns when asked to", () => {
    expect(getRooms("Room 1, Front hall", true)).toEqual([["Room 1", "Front hall"]]);
  });

  test("keep names that look like numbers or formulas", () => {
    expect(getReadableLabels(parseRoomList("007\n1.10\n=A1").entries)).toEqual(["007", "1.10", "=A1"]);
  });

  test("stay separate after an unclosed quote", () => {
    expect(getReadableLabels(parseRoomList('"Blue room\nLab').entries)).toEqual(['"Blue room', "Lab"]);
  });

  test("are read the same from the text that is left in the form", () => {
    const [entry] = parseRoomList("Lab, east\t\nRoom 1\tHall").entries;

    expect(getRooms(entry.text)).toEqual([["Lab, east", ""]]);
  });

  test("report a name that is too long", () => {
    const { entries } = parseRoomList("x".repeat(61));

    expect(formatEntryProblems(entries)).toBe(`“${"x".repeat(40)}…”: Use 60 characters or fewer`);
  });
});
