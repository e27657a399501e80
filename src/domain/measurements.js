// Derives line item quantities from captured measurements, exactly as the server does.
import Big from 'big.js';
import { UNIT_LABELS } from './format';
import { calculatePerimeter } from './rooms';

const SQFT_PER_AREA_UNIT = { sqft: 1, sqyd: 9 };
const QUANTITY_DECIMAL_PLACES = 3;

/**
 * @typedef {object} Measurement
 * @property {string} id `<roomScanId>:floor`, `:wall` or `:perimeter`, or a manual measurement's capture id.
 * @property {'floor' | 'wall' | 'perimeter' | 'manual'} kind
 * @property {string} label
 * @property {number} value
 * @property {string} unit
 */

function listRoomMeasurements(room) {
  const measurements = [
    {
      kind: 'floor',
      label: room.name,
      value: room.floorAreaSqft,
      unit: 'sqft',
    },
    {
      kind: 'wall',
      label: `${room.name} walls`,
      value: room.wallAreaSqft,
      unit: 'sqft',
    },
    {
      kind: 'perimeter',
      label: `${room.name} perimeter`,
      value: calculatePerimeter(room),
      unit: 'lf',
    },
  ];
  return measurements.map(measurement => ({
    id: `${room.id}:${measurement.kind}`,
    ...measurement,
  }));
}

/**
 * @param {object[]} captures An estimate's captures.
 * @param {object[]} roomScans Their room scans.
 * @returns {Measurement[]} In the order of `captures`.
 */
export function listMeasurements(captures, roomScans) {
  return captures.flatMap(({ id, kind, label, value, unit }) =>
    kind === 'measure'
      ? [{ id, kind: 'manual', label, value, unit }]
      : roomScans
          .filter(room => room.captureId === id)
          .flatMap(listRoomMeasurements),
  );
}

/** Only a unit itself, and square feet and square yards, convert to each other. */
export function canConvertUnit(sourceUnit, targetUnit) {
  return (
    sourceUnit === targetUnit ||
    (sourceUnit in SQFT_PER_AREA_UNIT && targetUnit in SQFT_PER_AREA_UNIT)
  );
}

/** @param {Measurement[]} measurements @param {string} unit @returns {Measurement[]} */
export function filterMeasurementsByUnit(measurements, unit) {
  return measurements.filter(measurement =>
    canConvertUnit(measurement.unit, unit),
  );
}

/** The square feet in one `unit` of area, and 1 for any other `unit`. */
export function getUnitFactor(unit) {
  return SQFT_PER_AREA_UNIT[unit] ?? 1;
}

/** A label that ends in a digit takes a colon, since `Room 1 120` reads as one number. */
function formatTerm({ label, value }) {
  return `${label.replace(/\d$/, '$&:')} ${value}`;
}

function formatQuantitySource(measurements, lineUnit, wastePct) {
  const terms = measurements.map(measurement =>
    measurement.unit === lineUnit
      ? formatTerm(measurement)
      : `${formatTerm(measurement)} ${UNIT_LABELS[measurement.unit]}`,
  );
  const waste = wastePct > 0 ? `, plus ${wastePct}% waste` : '';
  return terms.join(' + ') + waste;
}

/**
 * Sums `measurements`, adds the waste, converts to `unit` and then rounds once.
 *
 * @param {{measurements: Measurement[], unit: string, wastePct: number}} input
 * @returns {{qty: number, quantitySource: string} | null} Null if `measurements` is empty or
 *   one of them does not convert to `unit`.
 */
export function calculateMeasuredQuantity({ measurements, unit, wastePct }) {
  const isConvertible = measurements.every(measurement =>
    canConvertUnit(measurement.unit, unit),
  );
  if (measurements.length === 0 || !isConvertible) {
    return null;
  }
  const qty = measurements
    .map(term => new Big(term.value).times(getUnitFactor(term.unit)))
    .reduce((sum, value) => sum.plus(value))
    .times(new Big(wastePct).plus(100))
    .div(100 * getUnitFactor(unit))
    .round(QUANTITY_DECIMAL_PLACES, Big.roundHalfUp)
    .toNumber();
  return {
    qty,
    quantitySource: formatQuantitySource(measurements, unit, wastePct),
  };
}
