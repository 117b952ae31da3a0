import { randomUUID } from 'node:crypto';
import {
  bodyOf,
  DEFAULT_MAX_HR,
  DEFAULT_WEIGHT_KG,
  openSeries,
  Recording,
  type Session,
  type SessionPlan,
} from 'drywake-core';
import { every, VirtualClock } from '../clock/virtualClock.ts';
import type { Effort } from '../machines/athlete.ts';
import { createBoathouse } from '../machines/boathouse.ts';
import { referenceDriver } from '../machines/reference/driver.ts';
import { linkTo } from '../machines/simulatedRadio.ts';

interface Outing extends Partial<Effort> {
  /** It ends sooner if its workout does. */
  strokes: number;
  startMs?: number;
  workout?: SessionPlan['workout'];
}

/** A session on the reference kayak, made by the real driver and recorder. */
export function sampleSession({
  strokes,
  startMs,
  workout = null,
  speedMps = 3,
  rateSpm = 90,
}: Outing): Session {
  const clock = new VirtualClock(startMs);
  const { reference: kayak } = createBoathouse(clock);
  const paddler = { weightKg: DEFAULT_WEIGHT_KG, sport: 'kayak' } as const;
  const machine = { name: kayak.identity.name, sport: paddler.sport, ...referenceDriver.traits };
  const plan = {
    id: randomUUID(),
    userId: null,
    utcOffsetMin: clock.utcOffsetMin(),
    opponent: null,
    race: null,
  };
  const recording = new Recording(
    { ...plan, weightKg: paddler.weightKg, maxHr: DEFAULT_MAX_HR, machine, workout },
    clock,
  );
  const { course, log } = recording.ledger;
  const emit = recording.accept.bind(recording);
  void referenceDriver
    .open({ clock, advertisedName: '', paddler: () => paddler, emit, onSetup() {} })
    .attach(linkTo(kayak));

  let bpm = 96;
  every(clock, 1000, () => {
    const seconds = clock.now() / 1000;
    const drive =
      course.step?.kind === 'rest'
        ? 0.6
        : 1 + 0.03 * Math.sin(seconds / 70) + 0.01 * Math.sin(seconds / 11);
    kayak.athlete.effort = { speedMps: speedMps * drive, rateSpm: rateSpm * drive };
    bpm += (50 * speedMps * drive - bpm) / 40;
    recording.accept({ type: 'heartRate', bpm: Math.round(bpm) }, 'strap');
  });
  while (log.tally.count < strokes && !course.complete) clock.skip(200);
  recording.finish();
  return { ...recording.summary()!, ...bodyOf(openSeries(recording.ledger.packed())) };
}
