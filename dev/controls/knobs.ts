import { numberReader, rangeField, typedField } from 'drywake-core';
import type { z } from 'zod';
import type { Effort } from '../machines/athlete.ts';
import { SimulatedErgometer } from '../machines/device.ts';
import type { Simulation } from '../simulation.ts';

export interface Knob<T> {
  label: string;
  value: T;
  set(value: T): void;
}

export interface Dial extends Knob<number> {
  field: z.ZodType<number, string>;
}

interface Switch extends Knob<boolean> {
  options: { on: string; off: string };
}

function between(least: number, most: number): Dial['field'] {
  return typedField(numberReader(), rangeField(least, most, `${least} to ${most}`));
}

/** What the controls can change. Each knob moves every ergometer, so that it moves the paired one. */
export function knobsOf(simulation: Simulation): { dials: Dial[]; switches: Switch[] } {
  const { reference, strap } = simulation.boathouse;
  const machines = simulation.radio.devices.filter(
    (device) => device instanceof SimulatedErgometer,
  );
  const { athlete, inRange } = machines.find(({ central }) => central) ?? reference;
  const setEffort = (effort: Partial<Effort>): void =>
    machines.forEach((each) => Object.assign(each.athlete.effort, effort));

  return {
    dials: [
      {
        label: 'Speed, m/s',
        field: between(0.5, 8),
        value: athlete.effort.speedMps,
        set: (speedMps) => setEffort({ speedMps }),
      },
      {
        label: 'Rate, spm',
        field: between(14, 180),
        value: athlete.effort.rateSpm,
        set: (rateSpm) => setEffort({ rateSpm }),
      },
      {
        label: 'Pulse, bpm',
        field: between(40, 220),
        value: strap.bpm,
        set: (bpm) => (strap.bpm = bpm),
      },
    ],
    switches: [
      {
        label: 'Paddler',
        options: { on: 'Paddling', off: 'Stopped' },
        value: athlete.paddling,
        set: (on) => machines.forEach((each) => each.athlete[on ? 'start' : 'stop']()),
      },
      {
        label: 'Machine link',
        options: { on: 'In range', off: 'Dropped' },
        value: inRange,
        set: (on) => machines.forEach((each) => each.setInRange(on)),
      },
      {
        label: 'Strap link',
        options: { on: 'In range', off: 'Dropped' },
        value: strap.inRange,
        set: (on) => strap.setInRange(on),
      },
      {
        label: 'Network',
        options: { on: 'Up', off: 'Down' },
        value: !simulation.flightMode,
        set: (on) => simulation.setFlightMode(!on),
      },
      {
        label: 'Disk',
        options: { on: 'Has room', off: 'Full' },
        value: !simulation.diskFull,
        set: (on) => (simulation.diskFull = !on),
      },
    ],
  };
}
