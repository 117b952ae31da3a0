/** Five zones, each from its share of the maximum. Anything under zone 2 counts as zone 1. */
export const ZONES = [
  { name: 'Recovery', fromPct: 0 },
  { name: 'Endurance', fromPct: 60 },
  { name: 'Tempo', fromPct: 70 },
  { name: 'Threshold', fromPct: 80 },
  { name: 'Maximum', fromPct: 90 },
] as const;

/** The zone, from 1 to 5. */
export function zoneOf(bpm: number | null, maxHr: number): number | null {
  if (!bpm) return null;
  let zone: number = ZONES.length;
  while (bpm * 100 < ZONES[zone - 1]!.fromPct * maxHr) zone--;
  return zone;
}

export function secondsInZones(heartRate: readonly (number | null)[], maxHr: number): number[] {
  const seconds = ZONES.map(() => 0);
  for (const bpm of heartRate) {
    const zone = zoneOf(bpm, maxHr);
    if (zone !== null) seconds[zone - 1]!++;
  }
  return seconds;
}
