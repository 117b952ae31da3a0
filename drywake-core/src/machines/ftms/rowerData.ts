import { type Field, readNumber } from '../fields.ts';

type Name =
  'rateSpm' | 'strokeCount' | 'distanceM' | 'paceS500' | 'powerW' | 'kcal' | 'hrBpm' | 'elapsedS';

/** A field that the frame lacks is missing. One that it marks as not available is null. */
export type RowerData = Partial<Record<Name, number | null>>;

const MORE_DATA = 0x0001;
const RESISTANCE = 0x0080;

/** In the frame's order. Fields without a name are stepped over. */
const FIELDS: (Field & { flag: number; name?: Name })[] = [
  { flag: MORE_DATA, name: 'rateSpm', size: 1, per: 2, absent: 0xff },
  { flag: MORE_DATA, name: 'strokeCount', size: 2 },
  { flag: 0x0002, size: 1 }, // average rate
  { flag: 0x0004, name: 'distanceM', size: 3, absent: 0xffffff },
  { flag: 0x0008, name: 'paceS500', size: 2, absent: 0xffff },
  { flag: 0x0010, size: 2 }, // average pace
  { flag: 0x0020, name: 'powerW', size: 2, signed: true, absent: 0x7fff },
  { flag: 0x0040, size: 2 }, // average power
  { flag: RESISTANCE, size: 2 },
  { flag: 0x0100, name: 'kcal', size: 2, absent: 0xffff },
  { flag: 0x0100, size: 3 }, // energy per hour and per minute
  { flag: 0x0200, name: 'hrBpm', size: 1, absent: 0xff },
  { flag: 0x0400, size: 1 }, // metabolic equivalent
  { flag: 0x0800, name: 'elapsedS', size: 2 },
  { flag: 0x1000, size: 2 }, // remaining time
];

/** One Rower Data notification. A frame that ends early gives the fields that are whole. */
export function decodeRowerData(bytes: Uint8Array): RowerData {
  // More Data is the one inverted flag: rate and count are there when it is clear.
  const flags = (readNumber(bytes, 0, { size: 2 }) ?? MORE_DATA) ^ MORE_DATA;
  const present = FIELDS.filter(({ flag }) => flags & flag);
  // Resistance is two bytes in the older definition and one in the newer. Only the length tells.
  const narrow = bytes.length === present.reduce((length, { size }) => length + size, 2) - 1;

  const data: RowerData = {};
  let offset = 2;
  for (const field of present) {
    const value = readNumber(bytes, offset, field);
    if (field.name && value !== undefined) data[field.name] = value;
    offset += field.flag === RESISTANCE && narrow ? 1 : field.size;
  }
  return data;
}
