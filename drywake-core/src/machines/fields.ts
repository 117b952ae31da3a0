/** One little-endian number in a frame. */
export interface Field {
  size: 1 | 2 | 3 | 4;
  /** Raw units in one unit of the field's name. */
  per?: number;
  signed?: boolean;
  /** The raw value that means "not available". */
  absent?: number;
}

/** Undefined if the frame ends first, null if the machine marks the value as not available. */
export function readNumber(
  bytes: Uint8Array,
  offset: number,
  field: Field,
): number | null | undefined {
  if (offset + field.size > bytes.length) return undefined;
  let raw = 0;
  for (let index = field.size - 1; index >= 0; index--) raw = raw * 256 + bytes[offset + index]!;
  if (raw === field.absent) return null;
  if (field.signed && raw >= 256 ** field.size / 2) raw -= 256 ** field.size;
  return raw / (field.per ?? 1);
}

export type RecordLayout<Name extends string> = Record<
  Name,
  Omit<Field, 'absent'> & { at: number }
>;

/** A record with fixed offsets. Null if the frame is too short for it; extra bytes are ignored. */
export function readRecord<Name extends string>(
  bytes: Uint8Array,
  layout: RecordLayout<Name>,
): Record<Name, number> | null {
  const record = {} as Record<Name, number>;
  for (const name in layout) {
    const value = readNumber(bytes, layout[name].at, layout[name]);
    if (typeof value !== 'number') return null;
    record[name] = value;
  }
  return record;
}
