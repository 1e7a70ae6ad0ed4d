export { findStrongestImpact } from './impacts';
export { buildRoutePath, createProjection, type Projection } from './projection';
export { buildRouteLines, getRouteDistanceM } from './route';
export { convertGpsSample, findNearestSample, type TelemetrySample } from './samples';
export { findTimeAtPosition } from './seek';
export { buildSpeedGraph } from './speedGraph';
export {
  formatClockTime,
  formatOverlayTime,
  formatPosition,
  formatShortHash,
  formatUtcOffset,
} from './text';
export { convertDistance, formatSpeed, SPEED_UNIT_SYMBOLS } from './units';
