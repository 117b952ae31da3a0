import base64 from 'base64-js';
import crc32 from 'crc-32';

/**
 * A chunk is base64 of: a version byte, zigzag varints, and a CRC-32 of all before it.
 * It is text because AsyncStorage holds only strings.
 */
export type Chunk = string;

const VERSION = 1;
const CHECK_BYTES = 4;
const LONGEST_VARINT = 8;

export class ChunkWriter {
  private bytes = new Uint8Array(4096).fill(VERSION, 0, 1);
  private length = 1;
  private checkedLength = 0;
  private check = 0;

  /** Uses arithmetic, not shifts, as millimetres can pass 32 bits. */
  write(integer: number): void {
    if (this.length + LONGEST_VARINT + CHECK_BYTES > this.bytes.length) {
      const larger = new Uint8Array(this.bytes.length * 2);
      larger.set(this.bytes);
      this.bytes = larger;
    }
    let rest = integer < 0 ? -2 * integer - 1 : 2 * integer;
    for (; rest >= 128; rest = Math.floor(rest / 128))
      this.bytes[this.length++] = 128 + (rest % 128);
    this.bytes[this.length++] = rest;
  }

  /** The chunk so far. Writing may go on afterwards. */
  seal(): Chunk {
    this.check = crc32.buf(this.bytes.subarray(this.checkedLength, this.length), this.check);
    this.checkedLength = this.length;
    new DataView(this.bytes.buffer).setInt32(this.length, this.check, true);
    return base64.fromByteArray(this.bytes.subarray(0, this.length + CHECK_BYTES));
  }
}

export class ChunkReader {
  private offset = 1;

  private constructor(private readonly bytes: Uint8Array) {}

  /** Null for a chunk that is damaged or of an unknown version. */
  static open(chunk: Chunk): ChunkReader | null {
    if (chunk.length % 4 !== 0) return null;
    const bytes = base64.toByteArray(chunk);
    if (bytes.length <= CHECK_BYTES || bytes[0] !== VERSION) return null;
    const body = bytes.subarray(0, -CHECK_BYTES);
    const check = new DataView(bytes.buffer).getInt32(body.length, true);
    return check === crc32.buf(body) ? new ChunkReader(body) : null;
  }

  get done(): boolean {
    return this.offset >= this.bytes.length;
  }

  read(): number {
    let byte = this.bytes[this.offset++]!;
    let value = byte & 127;
    for (let scale = 128; byte >= 128; scale *= 128) {
      byte = this.bytes[this.offset++]!;
      value += (byte & 127) * scale;
    }
    return value % 2 === 1 ? -(value + 1) / 2 : value / 2;
  }
}
