import { type Loaded, useLoaded } from 'drywake-mobile/hooks/useLoaded';
import { useIsFocused } from 'expo-router';
import { useCallback } from 'react';

/** Loads again each time its screen comes back into view. */
export function useFresh<T>(load: () => Promise<T>): Loaded<T | undefined> {
  const isFocused = useIsFocused();
  return useLoaded(useCallback(async () => (isFocused ? load() : undefined), [isFocused, load]));
}
