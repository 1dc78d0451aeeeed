import { useDeferredValue, useMemo, useState } from "react";
import { buildSearchText, getSearchTerms, matchesSearchTerms } from "../../domain/text";

/**
 * How lists and pickers show and search one type of record.
 *
 * @typedef {object} RecordType
 * @property {string} keyPrefix The prefix of the type's translation keys.
 * @property {string} illustration
 * @property {(record: object) => (string | null)[]} getSearchFields
 * @property {(record: object, localizer: object) => { icon: string, tone: string, subtitle: string }} describeRecord
 */

const NO_RECORDS = [];

/** Holds a search query and returns it with the `records` that match. `records` is undefined while it loads. */
export function useRecordSearch(records = NO_RECORDS, { getSearchFields }) {
  const [searchQuery, setSearchQuery] = useState("");
  const searchTexts = useMemo(
    () => records.map((record) => buildSearchText(getSearchFields(record))),
    [records, getSearchFields],
  );
  // The field shows a character before the list is rendered again.
  const appliedQuery = useDeferredValue(searchQuery);
  const matches = useMemo(() => {
    const searchTerms = getSearchTerms(appliedQuery);
    return records.filter((_, index) => matchesSearchTerms(searchTexts[index], searchTerms));
  }, [records, searchTexts, appliedQuery]);

  return { searchQuery, setSearchQuery, appliedQuery, matches };
}
