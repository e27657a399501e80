// Text search that ignores letter case, accents and word order.

function normalizeText(text) {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

/**
 * Indexes `records` once, so that each query only compares strings.
 *
 * @template T
 * @param {T[]} records
 * @param {(record: T) => string} getText
 * @returns {(query: string) => T[]} The records whose text contains every word of `query`.
 */
export function createSearch(records, getText) {
  let texts;
  return query => {
    const words = normalizeText(query).split(/\s+/).filter(Boolean);
    if (words.length === 0) {
      return records;
    }
    texts ??= records.map(record => normalizeText(getText(record)));
    return records.filter((record, index) =>
      words.every(word => texts[index].includes(word)),
    );
  };
}
