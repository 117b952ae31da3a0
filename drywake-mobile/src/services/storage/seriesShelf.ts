import { type PackedSeries, stepRecordSchema, type Track, TRACKS } from 'drywake-core';
import { z } from 'zod';
import type { Entry } from '../../types/platform';
import type { Vault } from './vault';

const countsSchema = z.record(z.enum(TRACKS), z.int().min(0));
const stepsSchema = z.array(stepRecordSchema);

function keyOf(slot: string, part: string): string {
  return `series/${slot}/${part}`;
}

/**
 * What to write so that a slot that holds `stored` holds `series`. Chunks change only at a track's
 * end, and the counts come last, so they never name a chunk that is not there.
 */
export function seriesEntries(
  slot: string,
  series: PackedSeries,
  stored: PackedSeries | null,
): Entry[] {
  const entries: Entry[] = [];
  for (const track of TRACKS) {
    const chunks = series[track];
    let from = chunks.length;
    while (from > 0 && chunks[from - 1] !== stored?.[track][from - 1]) from--;
    for (; from < chunks.length; from++)
      entries.push([keyOf(slot, `${track}/${from}`), chunks[from]!]);
  }
  if (series.steps.length !== (stored?.steps.length ?? 0)) {
    entries.push([keyOf(slot, 'steps'), JSON.stringify(series.steps)]);
  }
  if (TRACKS.some((track) => series[track].length !== stored?.[track].length)) {
    const counts = Object.fromEntries(TRACKS.map((track) => [track, series[track].length]));
    entries.push([keyOf(slot, 'counts'), JSON.stringify(counts)]);
  }
  return entries;
}

/** Sessions' strokes, kept apart from their summaries at one value for each chunk. */
export class SeriesShelf {
  constructor(private readonly vault: Vault) {}

  /** Null if the slot's strokes are not on this phone. */
  async read(slot: string): Promise<PackedSeries | null> {
    const keys = await this.chunkKeys(slot);
    if (!keys) return null;
    const [[steps], ...tracks] = await Promise.all([
      this.vault.readJson([keyOf(slot, 'steps')], stepsSchema),
      ...keys.map((ofTrack) => this.vault.read(ofTrack)),
    ]);
    const chunks = TRACKS.map((track, index) => [
      track,
      tracks[index]!.map((chunk) => chunk ?? ''),
    ]);
    return { ...(Object.fromEntries(chunks) as Record<Track, string[]>), steps: steps ?? [] };
  }

  write(slot: string, series: PackedSeries): Promise<void> {
    return this.vault.write(seriesEntries(slot, series, null));
  }

  async remove(slot: string): Promise<void> {
    // A track that was cut short can leave one chunk past its count.
    const chunks = (await this.chunkKeys(slot, 1)) ?? [];
    await this.vault.remove([...chunks.flat(), keyOf(slot, 'steps'), keyOf(slot, 'counts')]);
  }

  private async chunkKeys(slot: string, spare: number = 0): Promise<string[][] | null> {
    const countsKey = [keyOf(slot, 'counts')];
    const [counts] = await this.vault.readJson(countsKey, countsSchema);
    if (!counts && (await this.vault.read(countsKey))[0] === null) return null;
    const present = counts ? [] : await this.vault.keysUnder(keyOf(slot, ''));
    return TRACKS.map((track) => {
      const prefix = keyOf(slot, `${track}/`);
      const count = counts?.[track] ?? present.filter((key) => key.startsWith(prefix)).length;
      return Array.from({ length: count + spare }, (_, index) => prefix + index);
    });
  }
}
