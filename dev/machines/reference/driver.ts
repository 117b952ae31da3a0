import {
  Counter,
  type Driver,
  type DriverHost,
  type MachineReader,
  MAX_CURVE_POINTS,
  METRES,
  readRecord,
  SECONDS,
  SIDES,
  STROKES,
} from 'drywake-core';
import { CURVE_AT, REFERENCE, STROKE_LAYOUT } from './protocol.ts';

function open({ clock, emit }: DriverHost): MachineReader {
  const count = new Counter(STROKES);
  const time = new Counter(SECONDS);
  const metres = new Counter(METRES);

  function accept(bytes: Uint8Array): void {
    const record = readRecord(bytes, STROKE_LAYOUT);
    if (!record || record.points > MAX_CURVE_POINTS) return;
    const { seq, side, seconds, distanceM, hrBpm, points, ...measures } = record;
    if (bytes.length < CURVE_AT + points * 2) return;

    if (seq === 1 && count.totalAt(1) < count.total)
      for (const counter of [count, time, metres]) counter.restart();
    const now = clock.now();
    const believed = [count.read(seq, now), time.read(seconds, now), metres.read(distanceM, now)];
    if (believed.includes(false)) return;
    const forceCurve: number[] = [];
    for (let at = CURVE_AT; forceCurve.length < points; at += 2) {
      forceCurve.push(bytes[at]! + 256 * bytes[at + 1]!);
    }
    emit({ type: 'heartRate', bpm: hrBpm || null });
    emit({
      type: 'stroke',
      ...measures,
      seq: count.total,
      side: SIDES[side] ?? 'none',
      tMs: Math.round(time.total * 1000),
      distanceM: metres.total,
      rateSpm: null,
      forceCurve,
    });
  }

  return { attach: async (link) => void link.subscribe(REFERENCE.stroke, accept), detach() {} };
}

export const referenceDriver: Driver = {
  advertises: REFERENCE.service,
  traits: { wholeMetres: false, powerEstimated: false, reportsForce: true, reportsSide: true },
  recognises: (link) => link.has(REFERENCE.stroke),
  usualSport: () => 'kayak',
  open,
};
