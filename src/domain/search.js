/** Lowercases `text`, drops accents and apostrophes, and turns other punctuation into spaces. */
function normalizeSearchText(text) {
  return text
    .normalize('NFD')
    .toLowerCase()
    .replace(/[\u0300-\u036f'’]/g, '')
    .replace(/[^\p{L}\p{N}]+/gu, ' ');
}

/**
 * Creates a function that returns a record's searchable text. The text is cached by the
 * record's identity, so a keystroke normalizes only the query.
 *
 * @template T
 * @param {(record: T) => Array<string | number | null | undefined>} getValues
 * @returns {(record: T | undefined) => string}
 */
export function createSearchTextGetter(getValues) {
  const textsByRecord = new WeakMap();
  return record => {
    if (!record) {
      return '';
    }
    if (!textsByRecord.has(record)) {
      textsByRecord.set(
        record,
        normalizeSearchText(getValues(record).join(' ')),
      );
    }
    return textsByRecord.get(record);
  };
}

/**
 * Returns the records whose search text contains every word of `query`, in any order.
 *
 * @template T
 * @param {T[]} records
 * @param {string} query
 * @param {(record: T) => string} getSearchText
 * @returns {T[]}
 */
export function searchRecords(records, query, getSearchText) {
  const words = normalizeSearchText(query).split(' ').filter(Boolean);
  if (words.length === 0) {
    return records;
  }
  return records.filter(record => {
    const text = getSearchText(record);
    return words.every(word => text.includes(word));
  });
}

/** Includes the phone number's bare digits, so that it matches however it is typed. */
export const getClientSearchText = createSearchTextGetter(
  ({ name, email, phone, jobAddress }) => [
    name,
    email,
    phone?.replace(/\D/g, ''),
    jobAddress,
  ],
);
