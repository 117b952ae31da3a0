import { resample } from '../../analysis/forceCurves.ts';
import { MAX_CURVE_POINTS } from '../../model/stroke.ts';
import { readNumber } from '../fields.ts';
import { plausible } from '../plausible.ts';
import { NEWTONS_PER_LBF } from './records.ts';

/** Joins the packets of one force curve. A curve with a packet missing is dropped. */
export class CurveJoiner {
  private pointsLbf: number[] = [];
  private expected = 0;

  /** The whole curve in pounds, once its last packet is in. */
  accept(bytes: Uint8Array): number[] | null {
    const [head = 0, sequence] = bytes;
    const points = head & 0x0f;
    if (bytes.length < 2 + points * 2) return null;
    if (sequence === 0) this.pointsLbf = [];
    else if (sequence !== this.expected) return null;

    for (let index = 0; index < points; index++) {
      this.pointsLbf.push(readNumber(bytes, 2 + index * 2, { size: 2 })!);
    }
    const complete = sequence === (head >> 4) - 1;
    this.expected = complete ? 0 : sequence + 1;
    return complete ? this.pointsLbf : null;
  }
}

/** Trims the zero padding, fits the rest into the app's points and converts it to whole newtons. */
export function toForceCurve(pointsLbf: readonly number[]): number[] {
  const drive = pointsLbf.slice(Math.max(0, pointsLbf.findIndex(Boolean)));
  while (drive.at(-1) === 0) drive.pop();
  const fitted = drive.length > MAX_CURVE_POINTS ? resample(drive, MAX_CURVE_POINTS) : drive;
  const curve = fitted.map((lbf) => Math.round(lbf * NEWTONS_PER_LBF));
  return plausible('forceN', Math.max(...curve)) === null ? [] : curve;
}
