import { z } from 'zod';
import { idField, orNull, rangeField, textField } from './fields.ts';

export const paceField = rangeField(60, 600, 'A pace is 1:00 to 10:00 per 500 m');
const powerField = rangeField(10, 1000, 'A power is 10 to 1000 W');
const opponentLabelField = textField('A label', 0, 20);

const shared = z.object({
  ghostSessionId: orNull(idField),
  label: opponentLabelField.default(''),
  asPartner: z.boolean().default(false),
});

export const opponentSchema = z.discriminatedUnion('mode', [
  shared.extend({ mode: z.literal('pace'), value: paceField }),
  shared.extend({ mode: z.literal('power'), value: powerField }),
  shared.extend({
    mode: z.literal('ghost'),
    value: orNull(z.number()),
    ghostSessionId: z.string('Choose a session').pipe(idField),
  }),
]);

export type Opponent = z.output<typeof opponentSchema>;
