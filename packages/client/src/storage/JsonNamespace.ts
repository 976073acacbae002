import type {KeyValueStorage} from '../platform';

/** A UTF-16 code unit takes at most 3 bytes in UTF-8, so a chunk stays below 1 MB. */
const MAX_CHUNK_LENGTH = 330_000;
/** Android's SQLite binds at most 999 keys per query. Small batches also bound the text that a read holds at once. */
const KEYS_PER_BATCH = 64;
const CHUNK_SEPARATOR = '#';
/** removeMany is a separate transaction, so a deletion is first written as this value. */
const TOMBSTONE = '';
const HIGH_SURROGATE = /[\ud800-\udbff]/;

/** Values by key. An undefined value deletes its key. */
export type JsonEntries = Map<string, unknown>;

function splitKeys(keys: string[]): string[][] {
  return Array.from(
    {length: Math.ceil(keys.length / KEYS_PER_BATCH)},
    (_value, index) =>
      keys.slice(index * KEYS_PER_BATCH, (index + 1) * KEYS_PER_BATCH),
  );
}

/** True for the keys of a value's chunks after the first. */
function isChunkKey(storageKey: string): boolean {
  return storageKey.includes(CHUNK_SEPARATOR);
}

/** Never splits a surrogate pair, because UTF-8 storage would replace each half. */
function splitText(text: string): string[] {
  const chunks = [];
  for (let start = 0; start < text.length;) {
    const limit = start + MAX_CHUNK_LENGTH;
    const end = HIGH_SURROGATE.test(text.charAt(limit - 1)) ? limit - 1 : limit;
    chunks.push(text.slice(start, end));
    start = end;
  }
  return chunks;
}

/** Stores JSON values of any size under one key prefix. */
export class JsonNamespace {
  private readonly chunkCountsByKey = new Map<string, number>();

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly prefix: string,
  ) {}

  async readEntries(): Promise<JsonEntries> {
    const storageKeys = (await this.storage.getAllKeys()).filter(storageKey =>
      storageKey.startsWith(this.prefix),
    );
    const chunkKeys = storageKeys.filter(isChunkKey);
    const batches = await Promise.all(
      splitKeys(storageKeys.filter(key => !isChunkKey(key))).map(keys =>
        this.readBatch(keys, chunkKeys),
      ),
    );
    return new Map(batches.flat());
  }

  /** Writes all of the entries or none. */
  async writeEntries(entries: JsonEntries): Promise<void> {
    if (entries.size === 0) {
      return;
    }
    const texts: Record<string, string> = {};
    entries.forEach((value, key) => {
      const chunks =
        value === undefined ? [] : splitText(JSON.stringify(value));
      const chunkCount = this.trackChunkCount(key, chunks.length);
      for (let index = 0; index < chunkCount; index += 1) {
        texts[this.getStorageKey(key, index)] = chunks[index] ?? TOMBSTONE;
      }
    });
    await this.storage.setMany(texts);

    const deletedKeys = Object.keys(texts).filter(
      storageKey => texts[storageKey] === TOMBSTONE,
    );
    // The write is already durable, and a tombstone that stays reads as absent.
    await Promise.allSettled(
      splitKeys(deletedKeys).map(keys => this.storage.removeMany(keys)),
    );
  }

  /** Parses its values as soon as they arrive, while storage reads the later batches. */
  private async readBatch(
    storageKeys: string[],
    chunkKeys: string[],
  ): Promise<[key: string, value: unknown][]> {
    const texts = await this.storage.getMany(
      storageKeys.flatMap(storageKey => [
        storageKey,
        ...chunkKeys.filter(chunkKey =>
          chunkKey.startsWith(`${storageKey}${CHUNK_SEPARATOR}`),
        ),
      ]),
    );
    return storageKeys
      .filter(storageKey => texts[storageKey])
      .map(storageKey => storageKey.slice(this.prefix.length))
      .map(key => [key, JSON.parse(this.joinChunks(key, texts))]);
  }

  private joinChunks(
    key: string,
    texts: Record<string, string | null>,
  ): string {
    const chunks = [];
    let chunk = texts[this.getStorageKey(key, 0)];
    while (chunk) {
      chunks.push(chunk);
      chunk = texts[this.getStorageKey(key, chunks.length)];
    }
    this.trackChunkCount(key, chunks.length);
    return chunks.join('');
  }

  /** Returns the most chunks that key has had, each of which a write must replace. */
  private trackChunkCount(key: string, chunkCount: number): number {
    const maxCount = Math.max(chunkCount, this.chunkCountsByKey.get(key) ?? 1);
    if (maxCount > 1) {
      this.chunkCountsByKey.set(key, maxCount);
    }
    return maxCount;
  }

  private getStorageKey(key: string, chunkIndex: number): string {
    const suffix = chunkIndex === 0 ? '' : `${CHUNK_SEPARATOR}${chunkIndex}`;
    return `${this.prefix}${key}${suffix}`;
  }
}
