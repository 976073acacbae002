import {Buffer} from 'node:buffer';

// The limits of AsyncStorage on Android.
const MAX_READABLE_BYTES = 2 * 1024 * 1024;
const MAX_KEYS_PER_QUERY = 999;

function assertKeyCount(keys) {
  if (keys.length > MAX_KEYS_PER_QUERY) {
    throw new Error(`keys must have at most ${MAX_KEYS_PER_QUERY} elements`);
  }
}

export class MemoryStorage {
  values;
  failsReads = false;
  failsWrites = false;
  writeCount = 0;

  /** Pass another storage's values to copy it, as a backup does. */
  constructor(values = []) {
    this.values = new Map(values);
  }

  async getAllKeys() {
    if (this.failsReads) {
      throw new Error('Storage read failed');
    }
    return [...this.values.keys()];
  }

  async getMany(keys) {
    assertKeyCount(keys);
    const entries = keys.map(key => [key, this.values.get(key) ?? null]);
    const isUnreadable = ([, value]) =>
      Buffer.byteLength(value ?? '') > MAX_READABLE_BYTES;
    if (entries.some(isUnreadable)) {
      throw new Error(`A value exceeds ${MAX_READABLE_BYTES} bytes`);
    }
    return Object.fromEntries(entries);
  }

  async setMany(entries) {
    if (this.failsWrites) {
      throw new Error('Storage is full');
    }
    this.writeCount += 1;
    Object.entries(entries).forEach(([key, value]) =>
      this.values.set(key, value),
    );
  }

  async removeMany(keys) {
    assertKeyCount(keys);
    keys.forEach(key => this.values.delete(key));
  }
}
