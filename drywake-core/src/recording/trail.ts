import { STOP_MS } from '../analysis/pace.ts';
import type { MachineStroke } from '../machines/driver.ts';
import type { Position } from '../model/stroke.ts';

const KEPT = 64;
/** A stroke that is derived from a counter can be noticed this long after it began to move the boat. */
const COUNTER_DELAY_MS = 2000;

interface Mark extends Position {
  /** The boat stood here, as far as is known. */
  still: boolean;
}

/** The machine's last few positions, from which the beginning of a first stroke is found. */
export class Trail {
  private readonly marks: Mark[] = [];
  private movedPhoneMs = -Infinity;

  get last(): Position | undefined {
    return this.marks.at(-1);
  }

  add({ tMs, distanceM }: Position, phoneMs: number): void {
    if (this.last && distanceM > this.last.distanceM) this.movedPhoneMs = phoneMs;
    this.marks.push({ tMs, distanceM, still: phoneMs - this.movedPhoneMs >= 1000 });
    if (this.marks.length > KEPT) this.marks.shift();
  }

  /** Returns the time and distance from the start of `stroke` to its record. Call it before `add(stroke)`. */
  getStrokeSpan(stroke: MachineStroke, isDerived: boolean): Position {
    const startMs = stroke.tMs - stroke.strokeTimeMs;
    // Without `rateSpm`, the duration of a derived stroke is unknown and can be as long as STOP_MS.
    const earliestStartMs = stroke.rateSpm === null ? stroke.tMs - STOP_MS : startMs;
    const standstill = this.marks.filter((mark) => mark.still).at(-1);
    const start =
      isDerived && standstill && standstill.tMs >= earliestStartMs - COUNTER_DELAY_MS
        ? { tMs: Math.min(startMs, standstill.tMs), distanceM: standstill.distanceM }
        : { tMs: startMs, distanceM: this.distanceAt(startMs, stroke) };
    return {
      tMs: stroke.tMs - start.tMs,
      distanceM: Math.max(0, stroke.distanceM - start.distanceM),
    };
  }

  private distanceAt(tMs: number, stroke: MachineStroke): number {
    const before = this.marks.filter((mark) => mark.tMs <= tMs).at(-1);
    const after = this.marks.find((mark) => mark.tMs > tMs);
    if (!before) {
      const first = after ?? stroke;
      if (tMs === 0 && stroke.seq === 1 && !after) return 0;
      return Math.max(0, first.distanceM - ((stroke.speedMps ?? 0) * (first.tMs - tMs)) / 1000);
    }
    if (!after) return before.distanceM;
    const share = (tMs - before.tMs) / (after.tMs - before.tMs);
    return before.distanceM + share * (after.distanceM - before.distanceM);
  }
}
