import { createLocalizer } from "./localizer";

afterEach(() => jest.restoreAllMocks());

test.each([
  ["en-GB", 1, "1 point"],
  ["en-GB", 0, "0 points"],
  ["de-DE", 2, "2 Messstellen"],
  ["de-DE-u-fw-mon-mu-celsius", 1200, "1.200 Messstellen"],
])("%s pluralises %d without Intl.PluralRules, which Hermes lacks", (locale, count, expectedText) => {
  jest.spyOn(Intl, "PluralRules").mockImplementation(() => {
    throw new TypeError("Intl.PluralRules is not a constructor");
  });

  expect(createLocalizer({ locale }).t("common:pointCount", { count })).toBe(expectedText);
});
