import { z } from 'zod';
import { numberReader, readField, readPace } from '../format/typed.ts';
import { opponentSchema } from '../model/opponent.ts';

const READERS = { pace: readPace, power: numberReader({ w: 1, watts: 1 }) };

export const opponentForm = z
  .object({
    mode: z.enum(['pace', 'power', 'ghost']),
    value: z.string(),
    ghostSessionId: z.string().nullable(),
    label: z.string(),
    asPartner: z.boolean(),
  })
  .transform(({ mode, value, ghostSessionId, ...rest }, context): z.input<typeof opponentSchema> =>
    mode === 'ghost'
      ? { ...rest, mode, ghostSessionId: ghostSessionId! }
      : { ...rest, mode, value: readField(READERS[mode], value, context, 'value') },
  )
  .pipe(opponentSchema);

export type OpponentDraft = z.input<typeof opponentForm>;
