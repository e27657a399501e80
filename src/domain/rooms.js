import Big from 'big.js';

/** The wall area that each door or window removes. */
const OPENING_AREA_SQFT = 20;

/** @typedef {{lengthFt: number, widthFt: number, heightFt: number, openings: number}} RoomDimensions */

function roundToHundredths(value) {
  return value.round(2, Big.roundHalfUp).toNumber();
}

function sumSides({ lengthFt, widthFt }) {
  return new Big(lengthFt).plus(widthFt).times(2);
}

/**
 * @param {RoomDimensions} room
 * @returns {{floorAreaSqft: number, wallAreaSqft: number}} The wall area is never negative.
 */
export function calculateRoomAreas(room) {
  const wallArea = sumSides(room)
    .times(room.heightFt)
    .minus(room.openings * OPENING_AREA_SQFT);
  return {
    floorAreaSqft: roundToHundredths(
      new Big(room.lengthFt).times(room.widthFt),
    ),
    wallAreaSqft: Math.max(0, roundToHundredths(wallArea)),
  };
}

/** @param {{lengthFt: number, widthFt: number}} room @returns {number} Linear feet. */
export function calculatePerimeter(room) {
  return roundToHundredths(sumSides(room));
}

/** @param {{floorAreaSqft: number}[]} rooms @returns {number} Square feet. */
export function sumFloorAreas(rooms) {
  return rooms
    .reduce((sum, room) => sum.plus(room.floorAreaSqft), new Big(0))
    .toNumber();
}
