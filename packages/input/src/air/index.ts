export { AirMouse } from './AirMouse';
export type { AirEvent, AirSettings, AirTarget } from './types';
