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

  /** The time and metres from where a stroke began to its record, which is not yet on the trail. */
  leadOf(stroke: MachineStroke, derived: boolean): Position {
    const beganMs = stroke.tMs - stroke.strokeTimeMs;
    const standstill = this.marks.filter((mark) => mark.still).at(-1);
    const began =
      derived && standstill && standstill.tMs >= beganMs - COUNTER_DELAY_MS
        ? { tMs: Math.min(beganMs, standstill.tMs), distanceM: standstill.distanceM }
        : { tMs: beganMs, distanceM: this.distanceAt(beganMs, stroke) };
    return {
      tMs: stroke.tMs - began.tMs,
      distanceM: Math.max(0, stroke.distanceM - began.distanceM),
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
