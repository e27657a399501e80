import NativeRoomScanner from '../../specs/NativeRoomScanner';

/** @type {import('./types').RoomScanner} */
export const roomScanner = {
  isSupported: () => NativeRoomScanner.isSupported(),
  // An Objective-C nil arrives as undefined.
  scanRoom: async () => (await NativeRoomScanner.scanRoom()) ?? null,
};
