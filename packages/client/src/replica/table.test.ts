import fc from 'fast-check';
import {expect, it} from 'vitest';
import {decodeFields} from '../storage/fieldCodecs';
import {countRows, createTable, diffTables, getRow, updateTable} from './table';

const IDS = ['a00', 'b00', 'c00', 'cancel-a00', 'd00', 'a01', 'bff'];
const idsArbitrary = fc.array(fc.constantFrom(...IDS));

it('holds the same rows as a Map after any updates, and reports each change', () => {
  const property = fc.property(
    fc.array(fc.tuple(idsArbitrary, idsArbitrary)),
    updates => {
      let table = createTable();
      const expectedRows = new Map();
      const reportedRows = new Map();
      for (const [upsertedIds, removedIds] of updates) {
        const rows = upsertedIds.map(id => ({id}));
        rows.forEach(row => expectedRows.set(row.id, row));
        removedIds.forEach(id => expectedRows.delete(id));
        const nextTable = updateTable(table, rows, removedIds);
        diffTables(table, nextTable, (previous, next) => {
          const {id} = next ?? previous;
          expect(previous).toBe(reportedRows.get(id));
          expect(next).not.toBe(previous);
          reportedRows.set(id, next);
        });
        table = nextTable;

        expect(countRows(table)).toBe(expectedRows.size);
        for (const id of IDS) {
          expect(getRow(table, id)).toBe(expectedRows.get(id));
          expect(reportedRows.get(id)).toBe(expectedRows.get(id));
        }
      }
    },
  );
  fc.assert(property, {seed: 1, numRuns: 50});
});

it('finds every row of a partition that was stored in insertion order', () => {
  const rows = [{id: 'c00'}, {id: 'd00'}, {id: 'a00'}, {id: 'b00'}];

  const {pulledItems} = decodeFields(new Map([['pulledItems/0', rows]]));

  expect(rows.map(({id}) => getRow(pulledItems, id))).toEqual(rows);
});
