import {
  DEFAULT_MAX_HR,
  DEFAULT_WEIGHT_KG,
  maxHrField,
  unitsField,
  weightField,
} from 'drywake-core';
import { z } from 'zod';

export const settingsSchema = z.object({
  weightKg: weightField,
  units: unitsField,
  maxHr: maxHrField,
});

export type SettingsState = z.output<typeof settingsSchema>;

export const initialSettings: SettingsState = {
  weightKg: DEFAULT_WEIGHT_KG,
  units: 'metric',
  maxHr: DEFAULT_MAX_HR,
};
