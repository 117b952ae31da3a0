import { readLikeAndroid } from 'dev/fakes/androidLimit';

/** Writes key by key, so that a kill can fall between any two. */
export class MemoryStorage {
  full = false;
  unreadable = new Set();
  keysRead = [];
  afterEachChange = () => {};

  constructor(public values = new Map()) {}

  async read(keys) {
    this.keysRead = this.keysRead.concat(keys);
    if (keys.some((key) => this.unreadable.has(key))) throw new Error('disk I/O error');
    return keys.map((key) => readLikeAndroid(this.values.get(key)));
  }

  async write(entries) {
    if (this.full) throw new Error('database or disk is full');
    for (const [key, value] of entries) {
      this.values.set(key, value);
      this.afterEachChange();
    }
  }

  async remove(keys) {
    for (const key of keys) if (this.values.delete(key)) this.afterEachChange();
  }

  async keys() {
    return [...this.values.keys()];
  }
}
