const RECORD_FIELDS = 24;
const LONGEST_LINE = 400;
const PIECE_BYTES = 20;

/** The answer to a poll. */
export interface ConsoleRecord {
  /** The console's clock at the latest stroke. It stands while nobody paddles. */
  strokeClockMs: number;
  paddling: boolean;
  distanceM: number;
  speedMps: number;
  rateSpm: number;
  /** False until the console has been told to start. */
  started: boolean;
  fieldCount: number;
}

/** Joins notifications into lines. A piece that begins like a record may be the middle of one. */
export class LineJoiner {
  private buffer = '';

  accept(bytes: Uint8Array): string[] {
    // One reply to reset is binary and has no line ending.
    if (bytes[0] === 0x31 && bytes[1] === 0x01) return ['1'];
    const text = String.fromCharCode(...bytes.filter((byte) => byte > 0x01));
    const echoesPoll = this.buffer === '6' && text.startsWith('6;');
    const lines = ((echoesPoll ? '' : this.buffer) + text).split('\r\n');
    this.buffer = lines.pop()!.slice(-LONGEST_LINE);
    return lines;
  }
}

export function decodeConsoleRecord(line: string): ConsoleRecord | null {
  const texts = line.split(';');
  const fields = texts.slice(0, RECORD_FIELDS).map(Number);
  if (fields[0] !== 6 || fields.length < RECORD_FIELDS || !fields.every(Number.isFinite))
    return null;
  return {
    strokeClockMs: fields[1]!,
    paddling: fields[7] === 1,
    distanceM: Math.max(0, fields[9]!),
    speedMps: fields[11]!,
    rateSpm: fields[13]!,
    started: fields[23] !== 0,
    fieldCount: texts.length,
  };
}

/** A command, cut into the pieces that the console takes. */
export function encodeLine(line: string): Uint8Array[] {
  const bytes = Uint8Array.from(`${line}\r\n`, (letter) => letter.charCodeAt(0));
  const pieces: Uint8Array[] = [];
  for (let at = 0; at < bytes.length; at += PIECE_BYTES)
    pieces.push(bytes.slice(at, at + PIECE_BYTES));
  return pieces;
}
