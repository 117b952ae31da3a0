import { createContext, use } from 'react';
import { type StoreApi, useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { App } from '../createApp';
import type { States } from '../stores';

export const AppContext = createContext<App | null>(null);

export function useApp(): App {
  return use(AppContext)!;
}

/** Part of a store. The component renders again only when that part, or a field of it, changes. */
export function useSlice<Name extends keyof States, T>(
  name: Name,
  select: (state: States[Name]) => T,
): T {
  const store: StoreApi<States[Name]> = useApp().stores[name];
  return useStore(store, useShallow(select));
}
