import fs from "node:fs";
import path from "node:path";
import { RESOURCES } from "./i18n";
import germanPermissionTexts from "./native/de.json";
import englishPermissionTexts from "./native/en.json";

const SOURCE_DIRECTORY = path.resolve(__dirname, "..");
const NAMESPACES = Object.keys(RESOURCES.en);

/** Returns `[key, text]` for every text below `value`. */
function listTexts(value, keyParts = []) {
  if (typeof value === "string") {
    return [[keyParts.join("."), value]];
  }
  return Object.entries(value).flatMap(([key, child]) => listTexts(child, [...keyParts, key]));
}

function getPlaceholdersByKey(resource) {
  const nonEmptyTexts = listTexts(resource).filter(([, text]) => text.trim() !== "");
  return Object.fromEntries(
    nonEmptyTexts.map(([key, text]) => [removePluralSuffix(key), new Set(text.match(/{{\w+/g))]),
  );
}

function removePluralSuffix(key) {
  return key.replace(/(_ordinal)?_(zero|one|two|few|other)$/, "");
}

/** Returns the keys in string literals, and the fixed prefixes of keys in template literals. */
function listKeysInSource() {
  const keyPath = String.raw`[\w.]+(?="|\.\$\{)`;
  const qualifiedKeyPattern = new RegExp(`(?<=["\`])(${NAMESPACES.join("|")}):${keyPath}`, "g");
  const commonKeyPattern = new RegExp(`(?<=\\bt\\(["\`])${keyPath}`, "g");
  const source = fs
    .readdirSync(SOURCE_DIRECTORY, { recursive: true })
    .filter((fileName) => fileName.endsWith(".js") && !fileName.endsWith(".test.js"))
    .map((fileName) => fs.readFileSync(path.join(SOURCE_DIRECTORY, fileName), "utf8"))
    .join("\n");
  return [...source.match(qualifiedKeyPattern), ...source.match(commonKeyPattern).map((key) => `common:${key}`)];
}

test.each(NAMESPACES)("every text of %s exists in German with the same placeholders", (namespace) => {
  expect(getPlaceholdersByKey(RESOURCES.de[namespace])).toEqual(getPlaceholdersByKey(RESOURCES.en[namespace]));
});

test.each(["en", "de"])("every singular text in %s has a plural", (language) => {
  const keys = listTexts(RESOURCES[language])
    .map(([key]) => key)
    .filter((key) => !key.includes("_ordinal"));
  const listKeysWithSuffix = (suffix) => keys.filter((key) => key.endsWith(suffix)).map(removePluralSuffix);

  expect(listKeysWithSuffix("_one")).toEqual(listKeysWithSuffix("_other"));
});

test("every permission text exists in German", () => {
  expect(getPlaceholdersByKey(germanPermissionTexts)).toEqual(getPlaceholdersByKey(englishPermissionTexts));
});

test("every key that the source names has a text", () => {
  const definedKeys = listTexts(RESOURCES.en).map(([key]) => key.replace(".", ":"));
  // A key can also name a plural text or a group of texts.
  const isDefined = (key) => definedKeys.some((definedKey) => new RegExp(`^${key}($|[_.])`).test(definedKey));

  expect(listKeysInSource().filter((key) => !isDefined(key))).toEqual([]);
});
