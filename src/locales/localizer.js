import { getDecimalSeparator, roundToPrecision } from "../domain/decimals";
import { joinParts } from "../domain/text";
import { memoizeByKey } from "../utils/memoizeByKey";
import { createI18n, getLanguage } from "./i18n";

const DATE_STYLES = {
  long: { day: "numeric", month: "long", year: "numeric" },
  medium: { day: "numeric", month: "short", year: "numeric" },
  dayMonth: { day: "numeric", month: "short" },
  monthYear: { month: "long", year: "numeric" },
  weekday: { weekday: "long" },
  weekdayDayMonth: { weekday: "long", day: "numeric", month: "long" },
  time: { hour: "2-digit", minute: "2-digit" },
  dateTime: { day: "numeric", month: "short", year: "numeric", hour: "2-digit", minute: "2-digit" },
};

/**
 * Creates the translator and formatters that screens, the PDF and the CSV share. Without `timeZone`, dates use the
 * phone's time zone.
 */
export function createLocalizer({ locale, timeZone }) {
  const language = getLanguage(locale);
  const decimalSeparator = getDecimalSeparator(locale);
  const getDateFormat = memoizeByKey((style) => new Intl.DateTimeFormat(locale, { ...DATE_STYLES[style], timeZone }));
  const getUtcFormat = memoizeByKey(
    (style) => new Intl.DateTimeFormat(locale, { ...DATE_STYLES[style], timeZone: "UTC" }),
  );

  /** Omits thousands separators, which parseDecimal refuses. Without `decimalCount`, all decimals are kept. */
  function formatNumber(value, decimalCount) {
    const text =
      decimalCount === undefined ? String(value) : roundToPrecision(value, decimalCount).toFixed(decimalCount);
    return text.replace(".", decimalSeparator);
  }

  return {
    locale,
    language,
    decimalSeparator,
    /** Translates a key with its namespace, such as "common:outcome.pass". */
    t: createI18n(locale).getFixedT(locale),
    /** Selects the current language from a template's `{ en, de }` text. */
    localizeText: (translations) => translations[language],
    formatNumber,
    formatMeasurement: (value, { unit, decimalCount }) => joinParts([formatNumber(value, decimalCount), unit], " "),
    /** Formats an instant (ISO text, Date or epoch milliseconds) in one of DATE_STYLES. */
    formatDate: (instant, style = "long") => getDateFormat(style).format(new Date(instant)),
    /** Formats a "YYYY-MM-DD" date, which is the same in every time zone. */
    formatCalendarDate: (isoDate, style = "long") => getUtcFormat(style).format(new Date(isoDate)),
    formatDuration,
  };
}

/** Formats a duration as "30 s", "10 min" or "2 min 30 s". Up to two minutes are stated in seconds. */
function formatDuration(durationSec) {
  const totalSeconds = Math.round(durationSec);
  if (totalSeconds <= 120) {
    return `${totalSeconds} s`;
  }
  const seconds = totalSeconds % 60;
  return joinParts([`${Math.floor(totalSeconds / 60)} min`, seconds > 0 && `${seconds} s`], " ");
}
