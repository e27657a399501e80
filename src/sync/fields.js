import writableFields from '../domain/limits.gen.json';

/** Compares two JSON values. */
export function isEqualValue(left, right) {
  return (
    left === right ||
    (typeof left === 'object' && JSON.stringify(left) === JSON.stringify(right))
  );
}

/** @param {(name: string, value: any) => boolean} shouldKeep */
export function filterFields(fields, shouldKeep) {
  return Object.fromEntries(
    Object.entries(fields).filter(([name, value]) => shouldKeep(name, value)),
  );
}

/** Drops the fields that belong to the server, which would fail the change. */
export function pickWritableFields(entity, fields) {
  return filterFields(
    fields,
    (name, value) => name in writableFields[entity] && value !== undefined,
  );
}

export function pickChangedFields(fields, original) {
  return filterFields(
    fields,
    (name, value) => !isEqualValue(value, original[name]),
  );
}
