import { idField, type Layout, layoutSchema } from 'drywake-core';
import { z } from 'zod';

export const layoutsSchema = z.object({ all: z.array(layoutSchema).min(1), chosenId: idField });

export type LayoutState = z.output<typeof layoutsSchema>;

const BUILT_IN: Layout[] = [
  {
    id: '6f0d1c52-7a44-4b1e-8c01-5d2f9e3a7b01',
    name: 'Everyday',
    tiles: ['pace', 'time', 'distance', 'strokeRate', 'power', 'heartRate', 'avgPace', 'calories'],
  },
  {
    id: '6f0d1c52-7a44-4b1e-8c01-5d2f9e3a7b02',
    name: 'Sprint',
    tiles: ['speed', 'strokeRate', 'distance', 'time'],
  },
  {
    id: '6f0d1c52-7a44-4b1e-8c01-5d2f9e3a7b03',
    name: 'Endurance',
    tiles: ['heartRate', 'time', 'distance', 'pace', 'avgHeartRate', 'lastSplit'],
  },
  {
    id: '6f0d1c52-7a44-4b1e-8c01-5d2f9e3a7b04',
    name: 'Technique',
    tiles: ['power', 'balance', 'metresPerStroke', 'peakForce', 'driveTime', 'strokeRate'],
  },
];

export const initialLayouts: LayoutState = { all: BUILT_IN, chosenId: BUILT_IN[0]!.id };

export function chosenLayout({ all, chosenId }: LayoutState): Layout {
  return all.find(({ id }) => id === chosenId) ?? all[0]!;
}
