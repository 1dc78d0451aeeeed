import * as fc from "fast-check";
import { createNameRegistry } from "./entryNames";

function reserveNames(baseNames) {
  const reserveName = createNameRegistry();
  return baseNames.map((baseName) => reserveName(baseName, "pdf"));
}

test.each([
  [
    ["Haus", "Hof"],
    ["Haus.pdf", "Hof.pdf"],
  ],
  [
    ["Haus", "Haus", "Haus"],
    ["Haus.pdf", "Haus (2).pdf", "Haus (3).pdf"],
  ],
  [
    ["Müller", "MÜLLER"],
    ["Müller.pdf", "MÜLLER (2).pdf"],
  ],
  [
    ["Haus (2)", "Haus", "Haus"],
    ["Haus (2).pdf", "Haus.pdf", "Haus (3).pdf"],
  ],
])("names %j as %j", (baseNames, expectedNames) => {
  expect(reserveNames(baseNames)).toStrictEqual(expectedNames);
});

test("never returns two names that differ only by case", () => {
  const baseName = fc.string({ unit: fc.constantFrom("a", "A", "σ", "ς", "Σ", " (2)"), maxLength: 2 });

  fc.assert(
    fc.property(fc.array(baseName), (baseNames) => {
      const upperCaseNames = reserveNames(baseNames).map((name) => name.toUpperCase());

      expect(new Set(upperCaseNames).size).toBe(baseNames.length);
    }),
  );
});
