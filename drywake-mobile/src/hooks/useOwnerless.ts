import { formatCount } from 'drywake-core';
import { useRows } from './useRows';

/** "3 sessions and 1 workout" that belong to no account, or '' if there are none. */
export function useOwnerless(): string {
  return Object.entries({ session: useRows('sessions'), workout: useRows('workouts') })
    .flatMap(([noun, rows]) => {
      const count = rows?.filter(({ state }) => state === 'local').length;
      return count ? formatCount(count, noun) : [];
    })
    .join(' and ');
}
