import { z } from 'zod';

const NOT_A_CURSOR = 'Not a cursor from an earlier pull';

export const pullQuery = z.object({
  since: z
    .string(NOT_A_CURSOR)
    .regex(/^\d{0,15}$/, NOT_A_CURSOR)
    .transform(Number)
    .default(0),
});

export type PullQuery = z.output<typeof pullQuery>;

/** Enough of a pushed body to tell which schema the rest must meet. */
export const pushOutline = z.object({
  deleted: z.boolean().optional(),
  strokes: z.unknown().optional(),
});
