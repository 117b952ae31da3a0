import { z } from 'zod';
import { METRIC_KEYS } from '../format/metrics.ts';
import { idField, textField } from './fields.ts';

export const MIN_TILES = 4;
export const MAX_TILES = 8;
const TILE_COUNT_HELP = `A layout has ${MIN_TILES} to ${MAX_TILES} tiles`;

export const layoutSchema = z.object({
  id: idField,
  name: textField('A name', 1, 24),
  tiles: z
    .array(z.enum(METRIC_KEYS))
    .min(MIN_TILES, TILE_COUNT_HELP)
    .max(MAX_TILES, TILE_COUNT_HELP),
});

export type Layout = z.output<typeof layoutSchema>;
