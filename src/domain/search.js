// Text search that ignores letter case, accents, punctuation and word order.

function normalizeText(text) {
  return text
    .normalize('NFD')
    .toLowerCase()
    .replace(/[\u0300-\u036f'’]/g, '')
    .replace(/[^\p{L}\p{N}]+/gu, ' ');
}

/**
 * Indexes `records` once, so that each keystroke only scans normalized strings.
 *
 * @template T
 * @param {T[]} records
 * @param {(record: T) => string} getText
 * @returns {(query: string) => T[]} Returns the records that contain every word of `query`.
 */
export function createSearch(records, getText) {
  const texts = records.map(record => normalizeText(getText(record)));
  return query => {
    const words = normalizeText(query).split(' ').filter(Boolean);
    if (words.length === 0) {
      return records;
    }
    return records.filter((_, index) =>
      words.every(word => texts[index].includes(word)),
    );
  };
}

/** Holds the phone number as bare digits, so that it matches however it is typed. */
export function getClientSearchText({ name, email, phone, jobAddress }) {
  return [name, email, phone?.replace(/\D/g, ''), jobAddress].join(' ');
}
