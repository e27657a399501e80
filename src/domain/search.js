// Text search that ignores letter case, accents, punctuation and word order.

/** Joins `fields`, skipping null ones, into the normalized text that `createSearch` scans. */
export function createSearchText(...fields) {
  return fields
    .join(' ')
    .normalize('NFD')
    .toLowerCase()
    .replace(/[\u0300-\u036f'’]/g, '')
    .replace(/[^\p{L}\p{N}]+/gu, ' ');
}

function haveSameItems(left, right) {
  return (
    left.length === right.length &&
    left.every((item, index) => item === right[index])
  );
}

/**
 * Indexes `records` once, so that each keystroke only scans normalized strings.
 *
 * @template T
 * @param {T[]} records
 * @param {(record: T) => string} getSearchText Returns a result of `createSearchText`.
 * @returns {(query: string) => T[]} Returns the records that contain every word of `query`. The
 *   array keeps its identity until a query has other matches.
 */
export function createSearch(records, getSearchText) {
  const texts = records.map(record => getSearchText(record));
  let lastMatches = records;
  return query => {
    const words = createSearchText(query).split(' ').filter(Boolean);
    if (words.length === 0) {
      return records;
    }
    const matches = records.filter((_, index) =>
      words.every(word => texts[index].includes(word)),
    );
    if (!haveSameItems(matches, lastMatches)) {
      lastMatches = matches;
    }
    return lastMatches;
  };
}

/** Holds the phone number as bare digits, so that it matches however it is typed. */
export function getClientSearchText({ name, email, phone, jobAddress }) {
  return createSearchText(name, email, phone?.replace(/\D/g, ''), jobAddress);
}
