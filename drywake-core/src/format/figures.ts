import type { Units } from '../model/profile.ts';

/** Stands for whatever the machine does not report. */
export const DASH = '—';
export const KG_PER_LB = 0.45359237;
const METRES_PER_MILE = 1609.344;

export function roundTo(value: number, perUnit: number): number {
  return Math.round(value * perUnit) / perUnit;
}

function twoDigits(value: number): string {
  return value < 10 ? `0${value}` : `${value}`;
}

/** 42195 is "42,195". */
export function formatWhole(value: number | null): string {
  return value === null ? DASH : `${Math.round(value)}`.replace(/\B(?=(\d{3})+$)/g, ',');
}

export function formatFixed(value: number | null, decimals: number): string {
  return value === null ? DASH : value.toFixed(decimals);
}

/** Whole metres, rounded down as a console does. */
export function formatMetres(distanceM: number): string {
  return formatWhole(Math.floor(roundTo(distanceM, 1000)));
}

/** Whole seconds, rounded down: "0:40", "4:06:45". */
export function formatClock(seconds: number): string {
  const whole = Math.floor(seconds);
  const minutes = Math.floor(whole / 60);
  const head = minutes < 60 ? minutes : `${Math.floor(minutes / 60)}:${twoDigits(minutes % 60)}`;
  return `${head}:${twoDigits(whole % 60)}`;
}

/** Rounds to tenths first, so 119.96 s is "2:00.0". */
export function formatTenths(seconds: number | null): string {
  if (seconds === null) return DASH;
  const tenths = Math.round(seconds * 10);
  return `${formatClock(tenths / 10)}.${tenths % 10}`;
}

/** "+12", "−96" or "0". */
export function formatSigned(value: number, decimals: number): string {
  const size = Math.abs(value).toFixed(decimals);
  if (Number(size) === 0) return size;
  return `${value > 0 ? '+' : '−'}${size}`;
}

export function formatBalance(leftPct: number | null): string {
  return leftPct === null ? DASH : `${Math.round(leftPct)}:${100 - Math.round(leftPct)}`;
}

export const UNIT_SYSTEMS = {
  metric: { long: 'km', metresPerLong: 1000, speed: 'km/h', weight: 'kg', kgPerWeight: 1 },
  imperial: {
    long: 'mi',
    metresPerLong: METRES_PER_MILE,
    speed: 'mph',
    weight: 'lb',
    kgPerWeight: KG_PER_LB,
  },
} as const;

/** A logbook total: "12.4 km" or "7.7 mi". */
export function formatLongDistance(distanceM: number, units: Units): string {
  const { long, metresPerLong } = UNIT_SYSTEMS[units];
  const value = distanceM / metresPerLong;
  return `${value < 1000 ? value.toFixed(1) : formatWhole(value)} ${long}`;
}

export function formatWeight(weightKg: number, units: Units): string {
  return `${roundTo(weightKg / UNIT_SYSTEMS[units].kgPerWeight, 10)}`;
}

export function formatCount(count: number, noun: string): string {
  return `${formatWhole(count)} ${noun}${count === 1 ? '' : 's'}`;
}

/** "45 s", "4 min", "1 h 5 min 30 s". */
export function formatSpan(seconds: number): string {
  const parts = {
    h: Math.floor(seconds / 3600),
    min: Math.floor(seconds / 60) % 60,
    s: seconds % 60,
  };
  return Object.entries(parts)
    .filter(([, amount]) => amount > 0)
    .map(([unit, amount]) => `${amount} ${unit}`)
    .join(' ');
}
