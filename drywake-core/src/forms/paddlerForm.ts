import { z } from 'zod';
import { KG_PER_LB, UNIT_SYSTEMS } from '../format/figures.ts';
import { numberReader, typedField } from '../format/typed.ts';
import { displayNameField, maxHrField, type Units, weightField } from '../model/profile.ts';

export interface PaddlerFacts {
  displayName: string;
  weightKg: number;
  maxHr: number;
}

/** A weight without a unit is in the paddler's own `units`. */
export function paddlerForm(
  units: Units,
): z.ZodType<PaddlerFacts, Record<keyof PaddlerFacts, string>> {
  const weightUnits = { '': UNIT_SYSTEMS[units].kgPerWeight, kg: 1, lb: KG_PER_LB, lbs: KG_PER_LB };
  return z.object({
    displayName: displayNameField,
    weightKg: typedField(numberReader(weightUnits), weightField),
    maxHr: typedField(numberReader({ bpm: 1 }), maxHrField),
  });
}
