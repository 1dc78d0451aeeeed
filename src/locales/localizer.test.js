import { resolveLocale } from "./i18n";
import { createLocalizer } from "./localizer";

const english = createLocalizer({ locale: "en-GB", timeZone: "America/New_York" });
const german = createLocalizer({ locale: "de-DE", timeZone: "Europe/Berlin" });

test("formats a measurement with the locale's decimal separator", () => {
  expect(german.formatMeasurement(1058.35, { unit: "°C", decimalCount: 1 })).toBe("1058,4 °C");
});

test("never formats a negative zero", () => {
  expect(english.formatNumber(-0.04, 1)).toBe("0.0");
});

test("formats an instant in the given time zone", () => {
  expect(german.formatDate("2027-01-11T23:30:00.000Z")).toBe("12. Januar 2027");
});

test("formats a calendar date independently of the time zone", () => {
  expect(english.formatCalendarDate("2027-01-12")).toBe("12 January 2027");
});

test.each([
  [30, "30 s"],
  [120, "120 s"],
  [150, "2 min 30 s"],
  [600, "10 min"],
])("formats a duration of %d s as %j", (durationSec, expected) => {
  expect(english.formatDuration(durationSec)).toBe(expected);
});

test.each([
  ["system", "de-AT", "de-AT"],
  ["system", "fr-FR", "en-GB"],
  ["en", "de-DE", "en-GB"],
  ["en", "en-US", "en-US"],
  ["de", "en-US", "de-DE"],
])("resolves setting %s on a %s phone to %s", (languageSetting, deviceLanguageTag, expected) => {
  expect(resolveLocale(languageSetting, deviceLanguageTag)).toBe(expected);
});
