// NFD does not decompose these letters.
const LETTER_REPLACEMENTS = { ß: "ss", ł: "l", ø: "o", đ: "d", ı: "i", æ: "ae", œ: "oe" };
const REPLACED_LETTER_PATTERN = new RegExp(`[${Object.keys(LETTER_REPLACEMENTS).join("")}]`, "g");
const COMBINING_MARK_PATTERN = /[\u0300-\u036f]/g;

const naturalCollator = new Intl.Collator("en", { numeric: true, sensitivity: "base" });

/** Returns `text` in lower case without accents. */
export function normalizeSearchText(text) {
  return text
    .toLowerCase()
    .normalize("NFD")
    .replace(COMBINING_MARK_PATTERN, "")
    .replace(REPLACED_LETTER_PATTERN, (letter) => LETTER_REPLACEMENTS[letter]);
}

export function getSearchTerms(query) {
  return normalizeSearchText(query).split(/\s+/).filter(Boolean);
}

/** Joins the non-empty `fields` into one normalised text for `matchesSearchTerms`. */
export function buildSearchText(fields) {
  return normalizeSearchText(fields.filter(Boolean).join("\n"));
}

export function matchesSearchTerms(searchText, searchTerms) {
  return searchTerms.every((term) => searchText.includes(term));
}

/** Compares names with embedded numbers by value, so "Flat 2" sorts before "Flat 10". */
export function compareNames(firstName, secondName) {
  return naturalCollator.compare(firstName, secondName);
}

/** Joins the non-empty `parts`. */
export function joinParts(parts, separator = " · ") {
  return parts.filter(Boolean).join(separator);
}

/** Formats a job point's `locationPath` as "2nd floor › Flat 8 › Bathroom". */
export function formatLocationPath(locationPath) {
  return locationPath.map((node) => node.name).join(" › ");
}
