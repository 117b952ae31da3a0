import { z } from 'zod';
import { idField, instantField, rangeField, textField, wholeField } from './fields.ts';

export const DEFAULT_WEIGHT_KG = 75;
export const DEFAULT_MAX_HR = 190;

export const weightField = rangeField(30, 200, 'A weight is 30 to 200 kg (67 to 440 lb)');
export const maxHrField = wholeField(100, 230, 'A maximum heart rate is 100 to 230 bpm');
export const unitsField = z.enum(['metric', 'imperial']);
export const displayNameField = textField('A name', 1, 40);

export const profileSchema = z.object({
  userId: idField,
  displayName: displayNameField,
  weightKg: weightField,
  units: unitsField,
  deletionRequestedAt: instantField.nullable(),
});

export const profilePatchSchema = profileSchema
  .pick({ displayName: true, weightKg: true, units: true })
  .partial();

export type Units = z.output<typeof unitsField>;
export type Profile = z.output<typeof profileSchema>;
export type ProfilePatch = z.output<typeof profilePatchSchema>;

/** The name is not taken from the e-mail address, because other entrants of a race see it. */
export const NEW_PROFILE: Required<ProfilePatch> = {
  displayName: 'Paddler',
  weightKg: DEFAULT_WEIGHT_KG,
  units: 'metric',
};
