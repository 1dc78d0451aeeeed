import * as fc from "fast-check";
import { createLocalizer } from "../locales/localizer";
import { getFloorName, getNextName, suggestNodeName } from "./structureNames";

const localizer = createLocalizer({ locale: "en-GB" });

describe("getNextName", () => {
  test.each([
    ["Flat 9", "Flat 10"],
    ["WE 007", "WE 008"],
    ["Flat 2.3", "Flat 2.4"],
    ["Flat 3 left", "Flat 4 left"],
    ["1st floor", "2nd floor"],
    ["10th floor", "11th floor"],
    ["20th floor", "21st floor"],
    ["3. OG", "4. OG"],
    ["Block A", "Block B"],
    ["Block Z", "Block Z 2"],
    ["Kitchen", "Kitchen 2"],
    ["WC", "WC 2"],
    ["Meter 90071992547409930", "Meter 90071992547409930 2"],
  ])("continues %s with %s", (name, expectedName) => {
    expect(getNextName(name, new Set())).toBe(expectedName);
  });

  test("skips names that are in use", () => {
    expect(getNextName("Flat 1", new Set(["Flat 2", "Flat 3", "Flat 5"]))).toBe("Flat 4");
  });

  test("never repeats a name, whatever the first one is", () => {
    fc.assert(
      fc.property(fc.string(), (name) => {
        const usedNames = new Set([name]);
        for (let index = 0; index < 30; index++) {
          usedNames.add(getNextName(name, usedNames));
        }
        expect(usedNames.size).toBe(31);
      }),
    );
  });
});

test.each([
  ["en-GB", 0, "Ground floor"],
  ["en-GB", 3, "3rd floor"],
  ["en-GB", 112, "112th floor"],
  ["de-DE", 0, "Erdgeschoss"],
  ["de-DE", 3, "3. OG"],
])("in %s, floor %i is named %s", (locale, floorNumber, expectedName) => {
  expect(getFloorName(floorNumber, createLocalizer({ locale }))).toBe(expectedName);
});

describe("suggestNodeName", () => {
  const rows = [
    { id: "ground", kind: "floor", name: "Ground floor", parentId: null },
    { id: "flat", kind: "unit", name: "Flat 1", parentId: "ground" },
  ];

  test.each([
    ["floor", null, "1st floor"],
    ["unit", "ground", "Flat 2"],
    ["unit", "otherFloor", "Flat 2"],
    ["section", null, "Section A"],
    ["room", "flat", ""],
  ])("proposes for a %s in parentId %s the name %j", (kind, parentId, expectedName) => {
    expect(suggestNodeName(rows, { kind, parentId }, localizer)).toBe(expectedName);
  });
});
