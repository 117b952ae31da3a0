import { sort } from 'd3-array';
import type { Workout } from 'drywake-core';
import type { Row } from '../stores/rowStore';
import { useRows } from './useRows';

/** By name, or null until they have been read. */
export function useWorkouts(): Row<Workout>[] | null {
  const rows = useRows('workouts');
  return rows && sort(rows, ({ item }) => item.name.toLowerCase());
}
