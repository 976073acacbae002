import {Buffer} from 'node:buffer';
import {describe, expect, it, vi} from 'vitest';
import {MemoryStorage} from '../../../../test/support/client/MemoryStorage';
import {createTable, getAllRows} from '../replica';
import {openDocument} from './openDocument';
import {DEVICE_FORMAT, STORE_FORMAT} from './storageFormat';

const VERSION_1 = {version: 1, migrations: {}};
const VERSION_2 = {
  version: 2,
  migrations: {2: ({oldName, ...fields}) => ({...fields, newName: oldName})},
};
const ENTRY = {id: 'b7', kind: 'bill'};

async function writeDocument(storage, fields, format = VERSION_1) {
  await (await openDocument(storage, 'store-1', format)).writeFields(fields);
  return storage;
}

async function readDocument(storage, format = VERSION_1) {
  return (await openDocument(storage, 'store-1', format)).storedFields;
}

describe('the format version', () => {
  it('is stored with one key for each outbox entry', async () => {
    const storage = await writeDocument(new MemoryStorage(), {
      outbox: createTable([ENTRY]),
    });

    expect(Object.fromEntries(storage.values)).toEqual({
      'store-1/_persist/version': '1',
      'store-1/outbox/b7': JSON.stringify(ENTRY),
    });
  });

  it('runs a migration once and keeps the outbox', async () => {
    const storage = await writeDocument(new MemoryStorage(), {
      oldName: 5,
      outbox: createTable([ENTRY]),
    });

    await writeDocument(
      storage,
      await readDocument(storage, VERSION_2),
      VERSION_2,
    );

    const {outbox, ...fields} = await readDocument(storage, VERSION_2);
    expect(fields).toEqual({newName: 5});
    expect(getAllRows(outbox)).toEqual([ENTRY]);
  });

  it('makes an older release refuse a newer document', async () => {
    const storage = await writeDocument(
      new MemoryStorage(),
      {newName: 5},
      VERSION_2,
    );

    await expect(readDocument(storage)).rejects.toThrow('has format version 2');
  });

  it.each([
    ['device', DEVICE_FORMAT],
    ['store', STORE_FORMAT],
  ])(
    'of the %s document has a migration from each earlier version',
    (_name, {version, migrations}) => {
      expect(Object.keys(migrations).map(Number)).toEqual(
        Array.from({length: version - 1}, (_, index) => index + 2),
      );
    },
  );
});

describe('a value of several megabytes', () => {
  const text = 'அ😀'.repeat(500_000);

  it('is stored as valid UTF-8 chunks below 1 MB', async () => {
    const storage = await writeDocument(new MemoryStorage(), {text});

    storage.values.forEach((value, key) => {
      const bytes = Buffer.from(value);
      expect(bytes.length).toBeLessThan(1_000_000);
      storage.values.set(key, bytes.toString());
    });
    expect((await readDocument(storage)).text === text).toBe(true);
  });

  it('leaves no chunks after it shrinks', async () => {
    const storage = await writeDocument(new MemoryStorage(), {text});

    await writeDocument(storage, {text: 'short'});

    expect([...storage.values.keys()].sort()).toEqual([
      'store-1/_persist/version',
      'store-1/text/value',
    ]);
  });
});

it('does not bring a deleted entry back when removeMany fails', async () => {
  const storage = await writeDocument(new MemoryStorage(), {
    outbox: createTable([ENTRY]),
  });
  vi.spyOn(storage, 'removeMany').mockRejectedValue(new Error('I/O error'));

  await writeDocument(storage, {outbox: createTable()});

  expect(await readDocument(storage)).toEqual({});
});
