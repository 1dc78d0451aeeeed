import { createInstance } from "i18next";
import de from "./de";
import en from "./en";

export const RESOURCES = { en, de };

const DEFAULT_LOCALES = { en: "en-GB", de: "de-DE" };

export function getLanguage(locale) {
  return locale.split("-")[0];
}

/**
 * Returns the locale for texts, numbers and dates. `languageSetting` is "system", "en" or "de"; the phone's region is
 * kept when the phone uses the same language.
 */
export function resolveLocale(languageSetting, deviceLanguageTag) {
  const deviceLanguage = getLanguage(deviceLanguageTag);
  const language = languageSetting === "system" ? deviceLanguage : languageSetting;
  if (!(language in RESOURCES)) {
    return DEFAULT_LOCALES.en;
  }
  return language === deviceLanguage ? deviceLanguageTag : DEFAULT_LOCALES[language];
}

export function createI18n(locale) {
  const i18n = createInstance();
  i18n.init({
    lng: locale,
    fallbackLng: "en",
    resources: RESOURCES,
    defaultNS: "common",
    initAsync: false,
    // React and the report's HTML builder escape their own output.
    interpolation: { escapeValue: false },
  });
  return i18n;
}
