import type { Cancel, Clock } from 'drywake-core';

export interface Effort {
  speedMps: number;
  rateSpm: number;
}

/** How a boat's power, force and drive follow from speed and rate. */
export interface Technique {
  effort: Effort;
  wattsPerCubedSpeed: number;
  peakNewtonsPerJoule: number;
  /** Where in the drive the force peaks. */
  peakAt: number;
  /** The higher, the more pointed the curve. */
  sharpness: number;
  driveMs(strokeTimeMs: number): number;
}

export const KAYAK: Technique = {
  effort: { speedMps: 3, rateSpm: 90 },
  wattsPerCubedSpeed: 3.45,
  peakNewtonsPerJoule: 1.5,
  peakAt: 0.27,
  sharpness: 1.5,
  driveMs: (strokeTimeMs) => Math.min(900, strokeTimeMs * 0.7),
};

export const ROWING: Technique = {
  effort: { speedMps: 3.44, rateSpm: 21 },
  wattsPerCubedSpeed: 2.8,
  peakNewtonsPerJoule: 1.38,
  peakAt: 0.42,
  sharpness: 0.9,
  driveMs: (strokeTimeMs) => Math.min(710, strokeTimeMs / 2),
};

export interface Stroke {
  side: 'L' | 'R';
  strokeTimeMs: number;
  driveTimeMs: number;
  powerW: number;
  peakForceN: number;
  curveN: number[];
}

const CURVE_POINTS = 50;
/** A balance of 52:48. */
const STRENGTH = { L: 1.04, R: 0.96 };

/** A person on a flywheel. Speed is exactly as set, while rhythm and force waver a little. */
export class Athlete {
  effort: Effort;
  /** From 0, a metronome, to 1, a person. */
  waver = 1;
  onStroke?: (stroke: Stroke) => void;
  /** The console's counters at the last stroke. Set them for a console that is not at zero. */
  counters = { strokes: 0, distanceM: 0, activeMs: 0, kcal: 0 };
  lastPowerW = 0;
  private current: { fromMs: number; speedMps: number; cancel: Cancel } | null = null;
  private readonly shape: number[];

  constructor(
    private readonly clock: Clock,
    private readonly technique: Technique,
  ) {
    const { effort, peakAt, sharpness } = technique;
    this.effort = { ...effort };
    this.shape = Array.from({ length: CURVE_POINTS }, (_, index) => {
      const at = (index + 0.5) / CURVE_POINTS;
      const rise = at < peakAt ? at / peakAt : (1 - at) / (1 - peakAt);
      return Math.sin((rise * Math.PI) / 2) ** sharpness;
    });
  }

  get paddling(): boolean {
    return this.current !== null;
  }

  /** The counters now, part of the way through a stroke. */
  get position(): { distanceM: number; activeMs: number } {
    const intoMs = this.current ? Math.round(this.clock.now() - this.current.fromMs) : 0;
    return {
      distanceM: this.counters.distanceM + ((this.current?.speedMps ?? 0) * intoMs) / 1000,
      activeMs: this.counters.activeMs + intoMs,
    };
  }

  start(): void {
    if (!this.current) this.beginStroke(this.clock.now());
  }

  stop(): void {
    Object.assign(this.counters, this.position);
    this.current?.cancel();
    this.current = null;
  }

  resetCounters(): void {
    this.counters = { strokes: 0, distanceM: 0, activeMs: 0, kcal: 0 };
  }

  private beginStroke(fromMs: number): void {
    const { speedMps, rateSpm } = this.effort;
    const strokeTimeMs = Math.round((60_000 / rateSpm) * this.wavering(0.02, 0.9));
    const cancel = this.clock.after(fromMs + strokeTimeMs - this.clock.now(), () => {
      const stroke = this.endStroke(strokeTimeMs, speedMps);
      this.beginStroke(fromMs + strokeTimeMs);
      this.onStroke?.(stroke);
    });
    this.current = { fromMs, speedMps, cancel };
  }

  private endStroke(strokeTimeMs: number, speedMps: number): Stroke {
    const { counters, technique } = this;
    const side = counters.strokes % 2 === 0 ? 'L' : 'R';
    const steadyW = technique.wattsPerCubedSpeed * speedMps ** 3;
    const powerW = steadyW * STRENGTH[side] * this.wavering(0.05, 0.23);
    const joules = (powerW * strokeTimeMs) / 1000;
    const peakForceN = technique.peakNewtonsPerJoule * joules;
    counters.strokes++;
    counters.activeMs += strokeTimeMs;
    counters.distanceM += (speedMps * strokeTimeMs) / 1000;
    counters.kcal += (4 * joules) / 4184 + strokeTimeMs / 12_000;
    this.lastPowerW = powerW;
    return {
      side,
      strokeTimeMs,
      driveTimeMs: technique.driveMs(strokeTimeMs),
      powerW,
      peakForceN,
      curveN: this.shape.map((share) => share * peakForceN),
    };
  }

  private wavering(size: number, perStroke: number): number {
    const phase = this.counters.strokes * perStroke;
    return 1 + (this.waver * size * (Math.sin(phase) + Math.sin(phase * 0.31))) / 2;
  }
}
