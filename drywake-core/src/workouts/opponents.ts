import type { DistanceCurve } from '../analysis/distanceCurve.ts';
import { SPLIT_M } from '../analysis/pace.ts';
import { formatTenths } from '../format/figures.ts';
import type { Opponent } from '../model/opponent.ts';
import type { Position } from '../model/stroke.ts';

/** Positive when the paddler is ahead. */
export interface Gap {
  metres: number;
  seconds: number | null;
  /** The other boat has reached its end, and the gap no longer changes. */
  frozen: boolean;
}

/** A ghost's speed is taken over this much of its curve, so that single strokes do not shake it. */
const GHOST_SPEED_MS = 10_000;

export function speedAtPower(powerW: number): number {
  return Math.cbrt(powerW / 2.8);
}

export function opponentName(opponent: Opponent): string {
  if (opponent.label) return opponent.label;
  if (opponent.mode === 'ghost') return 'Ghost';
  return opponent.mode === 'pace' ? `${formatTenths(opponent.value)} pace` : `${opponent.value} W`;
}

export function gapOf(metres: number, theirSpeedMps: number, frozen: boolean = false): Gap {
  return { metres, seconds: theirSpeedMps > 0 ? metres / theirSpeedMps : null, frozen };
}

/** Keeps the gap to an opponent. Both boats are compared at the paddler's last stroke. */
export interface Chase {
  gap: Gap;
  follow(work: Position): void;
}

export function chasePacer({ mode, value }: Exclude<Opponent, { mode: 'ghost' }>): Chase {
  const speedMps = mode === 'pace' ? SPLIT_M / value : speedAtPower(value);
  return {
    gap: gapOf(0, speedMps),
    follow({ tMs, distanceM }) {
      this.gap = gapOf(distanceM - (speedMps * tMs) / 1000, speedMps);
    },
  };
}

export function chaseGhost(ghost: DistanceCurve): Chase {
  let before: Position = { tMs: 0, distanceM: 0 };
  return {
    gap: gapOf(0, 1),
    follow(work) {
      if (this.gap.frozen || work.tMs <= before.tMs) return;
      const tMs = Math.min(work.tMs, ghost.end.tMs);
      const share = (tMs - before.tMs) / (work.tMs - before.tMs);
      const mineM = before.distanceM + share * (work.distanceM - before.distanceM);
      const spanMs = Math.min(tMs, GHOST_SPEED_MS);
      const speedMps = ((ghost.distanceAt(tMs) - ghost.distanceAt(tMs - spanMs)) / spanMs) * 1000;
      this.gap = gapOf(mineM - ghost.distanceAt(tMs), speedMps, work.tMs > ghost.end.tMs);
      before = work;
    },
  };
}
