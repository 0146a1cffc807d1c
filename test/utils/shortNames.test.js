import * as fc from "fast-check";
import { getShortNames } from "../../src/utils/shortNames";

const listShortNames = (names) => names.map((name) => getShortNames(names).get(name));

test.each([
  { kind: "short names", names: ["Hygiene 1", "Hygiene 2"], expected: ["Hygiene 1", "Hygiene 2"] },
  {
    kind: "long names that begin differently",
    names: ["Sterilization and Supplies", "Consultation Room Upstairs"],
    expected: ["Sterilization and Supplies", "Consultation Room Upstairs"],
  },
  {
    kind: "long names that differ in their last word",
    names: ["Paediatric Recovery Suite A", "Paediatric Recovery Suite B"],
    expected: ["Paediatric… A", "Paediatric… B"],
  },
  {
    kind: "numbers that share a digit",
    names: ["Treatment Room 11", "Treatment Room 12"],
    expected: ["Treatment… 11", "Treatment… 12"],
  },
  {
    kind: "names without a space",
    names: ["Behandlungszimmer1", "Behandlungszimmer2"],
    expected: ["Behandlungs… 1", "Behandlungs… 2"],
  },
  {
    kind: "a name that another one extends",
    names: ["Recovery Suite East", "Recovery Suite East 2"],
    expected: ["Recovery… East", "Recove… East 2"],
  },
  {
    kind: "names that differ in two words",
    names: ["Surgery Wing East Bay 1", "Surgery Wing East Bay 2", "Surgery Wing West"],
    expected: ["Surge… East… 1", "Surge… East… 2", "Surgery… West"],
  },
])("shortens $kind to $expected", ({ names, expected }) => {
  expect(listShortNames(names)).toEqual(expected);
});

test("different names have different short names", () => {
  const word = fc.constantFrom("Treatment", "treatment", "Room", "East", "Sterilization", "🦷", "1", "12");
  const name = fc.array(word, { minLength: 1, maxLength: 6 }).map((words) => words.join(" "));

  fc.assert(
    fc.property(fc.uniqueArray(name, { maxLength: 30, size: "max" }), (names) => {
      expect(new Set(getShortNames(names).values()).size).toBe(names.length);
    }),
    { seed: 1, numRuns: 300 },
  );
});
