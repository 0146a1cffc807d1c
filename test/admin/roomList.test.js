import { formatEntryProblems } from "../../src/pastedLists/pastedList";
import { EVERY_CELL_CHOICE, createColumnChoice, parseRoomList } from "../../src/pastedLists/roomList";

const getRoomEntries = (text, options) =>
  parseRoomList(text, options).entries.filter(({ skipReason }) => !skipReason);

const getRooms = (text, options) => getRoomEntries(text, options).map(({ label, detail }) => [label, detail]);

const getNames = (text, options) => getRoomEntries(text, options).map(({ label }) => label);

/** Returns the choice that a tap on the cell with `firstName` makes. */
const chooseFirstRoom = (text, firstName) => {
  const { rows } = parseRoomList(text).table;
  const rowIndex = rows.findIndex((cells) => cells.includes(firstName));
  return createColumnChoice(rows, rowIndex, rows[rowIndex].indexOf(firstName));
};

describe("a list", () => {
  test.each([
    ["Windows line ends and empty lines", "Room 1\r\n\r\nRoom 2\r\n \r\nLab\r\n"],
    ["commas and semicolons", "Room 1, Room 2;\nLab"],
    ["an empty column", "\tRoom 1\n\tRoom 2\n\tLab"],
    ["bullets and numbering", "• Room 1\n- Room 2\n3.\tLab"],
    ["a chat's code fence on the first and last lines", "```Room 1\nRoom 2\nLab```"],
    ["quotes", '"Room 1", "Room 2", "Lab"'],
    ["invisible characters", "\ufeffRoom\u00a01\nRoom 2\u200b\nLab"],
  ])("is read with %s", (_, text) => {
    expect(getNames(text)).toEqual(["Room 1", "Room 2", "Lab"]);
  });

  test.each(["·", "●", "\uf0b7"])("is read with Word's bullet %j", (bullet) => {
    const text = `${bullet}\tExam 1\n${bullet}\tExam 2\n${bullet}\tLab`;

    expect(getNames(text)).toEqual(["Exam 1", "Exam 2", "Lab"]);
  });

  test("shows a repeat in another letter case as skipped", () => {
    expect(parseRoomList("Room 1\nroom  1").entries[1].skipReason).toBe("Listed twice");
  });

  test("skips its first line when that is a heading", () => {
    expect(getNames("\nRooms, east wing\nRoom 1\nLab", { hasHeading: true })).toEqual(["Room 1", "Lab"]);
  });

  test("keeps names that look like numbers or formulas", () => {
    expect(getNames("007\n1.10\n=A1")).toEqual(["007", "1.10", "=A1"]);
  });

  test("keeps its lines separate after an unclosed quote", () => {
    expect(getNames('"Blue room\nLab')).toEqual(['"Blue room', "Lab"]);
  });

  test("reports a name that is too long", () => {
    const { entries } = parseRoomList("x".repeat(61));

    expect(formatEntryProblems(entries)).toBe(`“${"x".repeat(40)}…”: Use 60 characters or fewer`);
  });
});

describe("a table", () => {
  test("has no entries until its column is chosen", () => {
    expect(parseRoomList("#\tRoom\n1\tExam A").entries).toEqual([]);
  });

  test.each([
    [
      "#\tRoom\n1\tExam A\n2\tExam B",
      "Exam A",
      [
        ["Exam A", ""],
        ["Exam B", ""],
      ],
    ],
    ["Name\tRoom\tLocation\nDr. Lee\tExam 1\tEast", "Exam 1", [["Exam 1", "East"]]],
    ["Room Number\tLocation\n4\tEast", "4", [["4", "East"]]],
  ])("%j is read from the first room %j down", (text, firstName, expectedRooms) => {
    expect(getRooms(text, { columnChoice: chooseFirstRoom(text, firstName) })).toEqual(expectedRooms);
  });

  test.each([
    ["tabs", "Room 1\tHall, left\r\nLab\t\r\n"],
    ["a cell with a line break", 'Room 1\t"Hall,\nleft"\nLab'],
    ["a title and semicolons", "Our rooms\n\nRoom;Location\nRoom 1;Hall, left\nLab;"],
    ["commas", 'Room,Location\nRoom 1,"Hall, left"\nLab,'],
    ["commas and a stray tab", 'Room,\tLocation\nRoom 1,"Hall, left"\nLab,'],
    ["a dash in its first column", "Dr. Lee\tRoom 1\tHall, left\n-\tLab\t"],
    ["Markdown", "| Room | Location |\n| --- | --- |\n| Room 1 | Hall, left |\n| Lab | |"],
  ])("with %s takes its hints from the next column", (_, text) => {
    expect(getRooms(text, { columnChoice: chooseFirstRoom(text, "Room 1") })).toEqual([
      ["Room 1", "Hall, left"],
      ["Lab", ""],
    ]);
  });

  test("takes its hints from the chosen column", () => {
    const columnChoice = { nameIndex: 2, firstName: "Room 1", hintIndex: 1 };

    expect(getRooms("Chairs\tLocation\tRoom\n2\tHall\tRoom 1", { columnChoice })).toEqual([
      ["Room 1", "Hall"],
    ]);
  });

  test.each(["Room 1\tRoom 2\tLab\tX-ray", "Room 1, Room 2\nLab, X-ray"])(
    "%j can be read as one room in each cell",
    (text) => {
      expect(getNames(text, { columnChoice: EVERY_CELL_CHOICE })).toEqual([
        "Room 1",
        "Room 2",
        "Lab",
        "X-ray",
      ]);
    },
  );

  test("shows the lines above the first room as skipped", () => {
    const text = "#\tRoom\n1\tExam A";

    const { entries } = parseRoomList(text, { columnChoice: chooseFirstRoom(text, "Exam A") });

    expect(entries[0]).toEqual({ label: "#, Room", skipReason: "Above the first room" });
  });

  test("reports a row without a name", () => {
    const text = "Exam 1\tEast\n\tWest";

    const { entries } = parseRoomList(text, { columnChoice: chooseFirstRoom(text, "Exam 1") });

    expect(entries[1]).toEqual({ label: "West", problem: "This line has no room name" });
  });

  test("keeps its first room when the header is deleted after the choice", () => {
    const columnChoice = chooseFirstRoom("#\tRoom\n1\tExam A\n2\tExam B", "Exam A");

    expect(getNames("1\tExam A\n2\tExam B", { columnChoice })).toEqual(["Exam A", "Exam B"]);
  });

  test("needs a new choice when it replaces another table", () => {
    const columnChoice = chooseFirstRoom("1\tExam A", "Exam A");

    expect(parseRoomList("Lab\tEast", { columnChoice }).table.choice).toBeNull();
  });

  test("leaves a text in the form that is read as the same room", () => {
    const text = "Lab, east\t\nRoom 1\tHall";
    const [entry] = parseRoomList(text, { columnChoice: chooseFirstRoom(text, "Lab, east") }).entries;

    expect(getRooms(entry.text)).toEqual([["Lab, east", ""]]);
  });
});
