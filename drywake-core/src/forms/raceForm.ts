import dayjs from 'dayjs';
import customParseFormat from 'dayjs/plugin/customParseFormat.js';
import { z } from 'zod';
import { readField } from '../format/typed.ts';
import { newRaceSchema, raceTitleField } from '../model/race.ts';
import { AMOUNT_READERS } from './workoutForm.ts';

dayjs.extend(customParseFormat);

/** Only year-first dates are taken, as 01/02 is January to some and February to others. */
const dateField = z
  .string()
  .overwrite((text) => text.replace(/\s/g, '').replace(/[./-]0?/g, '-'))
  .transform((text) => dayjs(text, 'YYYY-M-D', true))
  .refine((day) => day.isValid(), 'Enter year, month and day, like 2027-03-28');

const timeField = z
  .string()
  .overwrite((text) => text.toLowerCase().replace(/\s/g, '').replace(/[.h]/, ':'))
  .transform((text) => dayjs(text, ['HH:mm', 'H:mm', 'HHmm', 'h:mma', 'hh:mma', 'ha'], true))
  .refine((time) => time.isValid(), 'Enter a time of day, like 18:30');

/** The date and the time are in the creator's own zone. */
export const raceForm = z
  .object({
    title: raceTitleField,
    kind: z.enum(['distance', 'time']),
    value: z.string(),
    date: dateField,
    time: timeField,
  })
  .transform(({ title, kind, value, date, time }, context): z.input<typeof newRaceSchema> => ({
    title,
    kind,
    value: readField(AMOUNT_READERS[kind], value, context, 'value'),
    startAt: date.hour(time.hour()).minute(time.minute()).toISOString(),
  }))
  .pipe(newRaceSchema);

export type RaceDraft = z.input<typeof raceForm>;
