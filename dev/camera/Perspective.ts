export const VIEW_DISTANCE_M = 260;
export const NEAR_DISTANCE_M = 1.5;

const CAMERA_HEIGHT_M = 1.9;
const STEP_M = 2;
const MAX_BEND_RAD = 0.55;

export interface ScreenPoint {
  x: number;
  y: number;
  /** Pixels per metre at this depth. */
  scale: number;
}

/** Projects positions along a bending road onto the screen. */
export class Perspective {
  /** The sideways displacement of the road at every `STEP_M` ahead. */
  private readonly offsetsM = [0];

  constructor(
    private readonly centerX: number,
    readonly horizonY: number,
    private readonly focalLength: number,
    getTurnRad: (aheadM: number) => number,
  ) {
    let offsetM = 0;
    for (let aheadM = STEP_M; aheadM <= VIEW_DISTANCE_M * 1.2; aheadM += STEP_M) {
      // Limiting the bend keeps the road in view through a right-angle turn.
      offsetM += STEP_M * MAX_BEND_RAD * Math.tanh(getTurnRad(aheadM));
      this.offsetsM.push(offsetM);
    }
  }

  projectPoint(aheadM: number, rightM: number, upM = 0): ScreenPoint {
    const depthM = Math.max(aheadM, NEAR_DISTANCE_M);
    const index = Math.floor(depthM / STEP_M);
    const [fromM = 0, toM = fromM] = this.offsetsM.slice(index, index + 2);
    const offsetM = fromM + (toM - fromM) * (depthM / STEP_M - index);
    const scale = this.focalLength / depthM;
    return {
      x: this.centerX + (offsetM + rightM) * scale,
      y: this.horizonY + (CAMERA_HEIGHT_M - upM) * scale,
      scale,
    };
  }
}
