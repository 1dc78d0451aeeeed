import { buildSearchText, compareNames, getSearchTerms, matchesSearchTerms } from "./text";

test.each([
  ["muller", ["MÜLLER"], true],
  ["  strasse 5 ", ["Schulstraße 5"], true],
  ["lukasz", ["Łukasz"], true],
  ["nord hamburg", ["Wohnbau Nord", null, "Hamburg"], true],
  ["", ["Müller"], true],
  ["meier", ["Müller"], false],
])("query %j against fields %j matches: %s", (query, fields, expected) => {
  expect(matchesSearchTerms(buildSearchText(fields), getSearchTerms(query))).toBe(expected);
});

test("sorts embedded numbers by value", () => {
  expect(["Flat 10", "flat 2", "Flat 1"].sort(compareNames)).toEqual(["Flat 1", "flat 2", "Flat 10"]);
});
