/**
 * Codegen reads these Flow annotations to generate the native interfaces. Without the pragma,
 * Babel compiles `getEnforcing<Spec>(…)` as two comparisons, and the app crashes at launch.
 *
 * @flow strict-local
 */
import type { TurboModule } from 'react-native';
import { TurboModuleRegistry } from 'react-native';

type FloorPoint = { x: number, y: number };
type Wall = { start: FloorPoint, end: FloorPoint, height: number };
type Opening = { kind: string, width: number, height: number };
type RoomGeometry = { walls: Array<Wall>, openings: Array<Opening> };

export interface Spec extends TurboModule {
  isSupported(): Promise<boolean>;

  /** Resolves with lengths in metres, or with null when the user cancels. */
  scanRoom(): Promise<?RoomGeometry>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('RoomScanner');
