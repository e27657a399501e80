// Converts between a room scan and the text of its form.
import {
  formatLength,
  formatLengthInput,
  parseLength,
} from '../../../domain/lengths';
import { parseQuantity } from '../../../domain/parse';
import {
  createQuantityRules,
  createTextRules,
  getRangeError,
  LIMITS,
} from '../../../domain/validation';

const DEFAULT_HEIGHT_FT = 8;
const COMMON_NAMES = [
  'Kitchen',
  'Bathroom',
  'Hall',
  'Bedroom',
  'Living room',
  'Dining room',
  'Entry',
  'Closet',
  'Laundry',
  'Basement',
];

function createLengthRules(limits, required) {
  return createTextRules(LIMITS.roomScan.name, {
    required,
    validate: text => {
      const { value, error } = parseLength(text);
      return error ?? getRangeError(value, limits, formatLength);
    },
  });
}

export const ROOM_RULES = {
  name: createTextRules(LIMITS.roomScan.name, { required: 'Name the room.' }),
  lengthFt: createLengthRules(LIMITS.roomScan.lengthFt, 'Enter the length.'),
  widthFt: createLengthRules(LIMITS.roomScan.widthFt, 'Enter the width.'),
  heightFt: createLengthRules(LIMITS.roomScan.heightFt, 'Enter the height.'),
  openings: createQuantityRules(LIMITS.roomScan.openings),
};

/** Echoes `text` in feet and inches, unless it is unreadable or already written that way. */
export function getLengthHint(text) {
  const { value, error } = parseLength(text);
  return error || formatLength(value) === text
    ? 'Feet and inches'
    : `= ${formatLength(value)}`;
}

/** Numbers a name that one of `otherRooms` already has: `Bedroom 2`. */
export function suggestRoomNames(otherRooms) {
  const usedNames = new Set(otherRooms.map(room => room.name));
  return COMMON_NAMES.map(commonName => {
    let name = commonName;
    for (let number = 2; usedNames.has(name); number++) {
      name = `${commonName} ${number}`;
    }
    return name;
  });
}

/** The form of a new room, which most likely has the previous room's ceiling. */
export function createBlankRoomValues(previousRoom) {
  return {
    name: '',
    lengthFt: '',
    widthFt: '',
    heightFt: formatLengthInput(previousRoom?.heightFt ?? DEFAULT_HEIGHT_FT),
    openings: '',
  };
}

export function toRoomValues(room) {
  return {
    name: room.name,
    lengthFt: formatLengthInput(room.lengthFt),
    widthFt: formatLengthInput(room.widthFt),
    heightFt: formatLengthInput(room.heightFt),
    openings: String(room.openings),
  };
}

/** @returns {object | null} The room's fields, or null while a dimension is invalid. */
export function toRoomFields(values) {
  const hasValidDimensions = [
    'lengthFt',
    'widthFt',
    'heightFt',
    'openings',
  ].every(name => ROOM_RULES[name].validate(values[name]) === true);
  if (!hasValidDimensions) {
    return null;
  }
  return {
    name: values.name.trim(),
    lengthFt: parseLength(values.lengthFt).value,
    widthFt: parseLength(values.widthFt).value,
    heightFt: parseLength(values.heightFt).value,
    openings: parseQuantity(values.openings).value ?? 0,
  };
}
