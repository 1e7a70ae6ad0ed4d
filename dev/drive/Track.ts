import type { Coordinate } from '../../src/types/deviceViews';

export interface TrackPoint extends Coordinate {
  timeMs: number;
  distanceM: number;
  speedMps: number;
  /** Clockwise from north and not wrapped, so that it can be interpolated. */
  headingRad: number;
  accuracyM: number;
}

export const METERS_PER_DEGREE = 111_195;

/** A car's path, with points in ascending time. The car stays at the last point. */
export class Track {
  constructor(private readonly points: readonly TrackPoint[]) {}

  getPointAtTime(timeMs: number): TrackPoint {
    return this.interpolatePoint('timeMs', timeMs);
  }

  getHeadingAtDistance(distanceM: number): number {
    return this.interpolatePoint('distanceM', distanceM).headingRad;
  }

  private interpolatePoint(key: 'timeMs' | 'distanceM', value: number): TrackPoint {
    let lowIndex = 0;
    let highIndex = this.points.length - 1;
    while (highIndex - lowIndex > 1) {
      const middleIndex = (lowIndex + highIndex) >> 1;
      if (this.getPoint(middleIndex)[key] <= value) lowIndex = middleIndex;
      else highIndex = middleIndex;
    }
    const from = this.getPoint(lowIndex);
    const to = this.getPoint(highIndex);
    if (value >= to[key]) return { ...to, speedMps: 0 };
    if (value <= from[key]) return from;

    const fraction = (value - from[key]) / (to[key] - from[key]);
    const mix = (field: keyof TrackPoint) => from[field] + (to[field] - from[field]) * fraction;
    return {
      timeMs: mix('timeMs'),
      distanceM: mix('distanceM'),
      lat: mix('lat'),
      lon: mix('lon'),
      speedMps: mix('speedMps'),
      headingRad: mix('headingRad'),
      accuracyM: from.accuracyM,
    };
  }

  private getPoint(index: number): TrackPoint {
    const point = this.points[index];
    if (!point) throw new RangeError(`track of ${this.points.length} points has no index ${index}`);
    return point;
  }
}
