import { type Chunk, ChunkReader, ChunkWriter } from './bytes.ts';
import type { Codec } from './codecs.ts';

export const ITEMS_PER_CHUNK = 100;

/** Null for a damaged chunk. */
export function decodeChunk<T>(codec: Codec<T>, chunk: Chunk): T[] | null {
  const reader = ChunkReader.open(chunk);
  if (!reader) return null;
  const items: T[] = [];
  const last: number[] = [];
  while (!reader.done) items.push(codec.read(reader, last));
  return items;
}

/** A growing list held as chunks. Adding an item touches only the last chunk. */
export class ChunkList<T> {
  private full: Chunk[] = [];
  private writer = new ChunkWriter();
  private last: number[] = [];
  private inTail = 0;
  private tail: Chunk | null = null;

  constructor(
    private readonly codec: Codec<T>,
    items: readonly T[] = [],
  ) {
    for (const item of items) this.push(item);
  }

  push(item: T): void {
    this.codec.write(this.writer, item, this.last);
    this.tail = null;
    if (++this.inTail < ITEMS_PER_CHUNK) return;
    this.full.push(this.writer.seal());
    this.startTail();
  }

  /** Keeps the first `length` items. */
  truncate(length: number): void {
    const index = Math.floor(length / ITEMS_PER_CHUNK);
    const kept = decodeChunk(this.codec, this.chunks[index] ?? '') ?? [];
    this.full = this.full.slice(0, index);
    this.startTail();
    for (const item of kept.slice(0, length % ITEMS_PER_CHUNK)) this.push(item);
  }

  get chunks(): Chunk[] {
    return this.full.concat(this.inTail > 0 ? (this.tail ??= this.writer.seal()) : []);
  }

  private startTail(): void {
    this.writer = new ChunkWriter();
    this.last = [];
    this.inTail = 0;
  }
}
