import fs from "node:fs";
import path from "node:path";
import { createInstance } from "i18next";

/** Returns the app's `t` function for `locale`, so that one script drives the app in every language. */
export function createTranslator(locale) {
  const [language] = locale.split("-");
  const directory = new URL(`../../src/locales/${language}/`, import.meta.url);
  const namespaceEntries = fs
    .readdirSync(directory)
    .filter((fileName) => fileName.endsWith(".json"))
    .map((fileName) => [path.basename(fileName, ".json"), JSON.parse(fs.readFileSync(new URL(fileName, directory)))]);

  const i18n = createInstance();
  i18n.init({
    lng: locale,
    resources: { [language]: Object.fromEntries(namespaceEntries) },
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  return i18n.t;
}
