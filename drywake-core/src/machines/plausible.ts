/** What a person on an ergometer can produce. Anything outside is a sentinel or a garbled frame. */
const RANGES = {
  bpm: [20, 254],
  powerW: [0, 3000],
  speedMps: [0.01, 15],
  rateSpm: [0.5, 250],
  forceN: [0, 5000],
} as const;

export function plausible(
  measure: keyof typeof RANGES,
  value: number | null | undefined,
): number | null {
  const [least, most] = RANGES[measure];
  return typeof value === 'number' && value >= least && value <= most ? value : null;
}
