import { createLocalizer } from "../locales/localizer";
import { searchTemplates } from "./searchTemplates";

function searchTemplateIds({ query = "", recentTemplateIds = [], locale = "en-GB" }) {
  const groups = searchTemplates({ query, recentTemplateIds }, createLocalizer({ locale }));
  return groups.map(({ id, templates }) => [id, templates.map((template) => template.id)]);
}

test("groups all templates by trade", () => {
  expect(searchTemplateIds({}).map(([groupId]) => groupId)).toEqual([
    "general",
    "water",
    "gas",
    "heating",
    "chimney",
    "ventilation",
  ]);
});

test("lists the known recent templates first", () => {
  const [firstGroup] = searchTemplateIds({ recentTemplateIds: ["draught", "unknown", "hot-tap"] });

  expect(firstGroup).toEqual(["recent", ["draught", "hot-tap"]]);
});

test.each([
  ["GAS tight", "en-GB", [["gas", ["gas-tightness"]]]],
  ["kuo", "en-GB", [["chimney", ["carbon-monoxide"]]]],
  ["ausdehnungsgefass", "de-DE", [["heating", ["expansion-vessel"]]]],
  ["voltage", "en-GB", []],
])("searching for %p in %s returns %j", (query, locale, expectedGroups) => {
  expect(searchTemplateIds({ query, locale, recentTemplateIds: ["draught"] })).toEqual(expectedGroups);
});
