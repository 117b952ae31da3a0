import type { Grant } from 'drywake-core';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

interface AccountState {
  grant: Grant | null;
  email: string | null;
  /** When the account that was signed in here was deleted. */
  deletedAt: string | null;
}

export const SIGNED_OUT: AccountState = { grant: null, email: null, deletedAt: null };

/** The sign-in ends with the tab, as the panel is often opened on a club's computer. */
export const useAccount = create<AccountState>()(
  persist(() => SIGNED_OUT, {
    name: 'drywake-account',
    storage: createJSONStorage(() => sessionStorage),
  }),
);
