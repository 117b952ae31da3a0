import type { Profile } from 'drywake-core';
import type { users } from '../database/schema.ts';

/** Deletion is immediate, so no stored user is ever waiting for it. */
export function toProfile({
  id,
  displayName,
  weightKg,
  units,
}: typeof users.$inferSelect): Profile {
  return { userId: id, displayName, weightKg, units, deletionRequestedAt: null };
}
