import {
  idField,
  instantField,
  NEW_PROFILE,
  profilePatchSchema,
  profileSchema,
} from 'drywake-core';
import { z } from 'zod';

export const accountSchema = z.object({
  /** The last paddler to sign in. Their rows stay in view after they sign out. */
  profile: profileSchema.nullable(),
  email: z.string().nullable(),
  /** Changes to the profile that the server has yet to get. */
  unsent: profilePatchSchema.nullable(),
  deletion: z
    .object({
      owner: idField,
      requestedAt: instantField,
      /** After `deleted`, the paddler says what becomes of this phone's copies. */
      state: z.enum(['unconfirmed', 'deleted', 'settled']),
    })
    .nullable(),
  /** The server's clock less the phone's. */
  clockOffsetMs: z.number(),
});

export type AccountState = z.output<typeof accountSchema>;

export const initialAccount: AccountState = {
  profile: null,
  email: null,
  unsent: null,
  deletion: null,
  clockOffsetMs: 0,
};

export function displayNameOf({ profile, unsent }: AccountState): string {
  return { ...NEW_PROFILE, ...profile, ...unsent }.displayName;
}
