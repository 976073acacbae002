import fc from 'fast-check';
import {expect, it} from 'vitest';
import {SearchIndex} from './SearchIndex';

const textArbitrary = fc
  .array(
    fc.constantFrom('a', 'am', 'amul', 'b', 'but', '5', '50', 'चा', 'चावल'),
    {minLength: 1, maxLength: 3},
  )
  .map(words => words.join(' '));
const stepArbitrary = fc.record({
  id: fc.constantFrom('1', '2', '3', '4', '5'),
  name: fc.option(textArbitrary),
  query: textArbitrary,
});

it('finds the same rows as a full scan after any edits and deletions', () => {
  const property = fc.property(
    fc.array(stepArbitrary, {size: 'medium'}),
    steps => {
      const index = new SearchIndex({getKeywords: () => ''});
      const rowsById = new Map();
      for (const {id, name, query} of steps) {
        if (name) {
          rowsById.set(id, {id, name});
          index.setRow({id, name});
        } else {
          rowsById.delete(id);
          index.deleteRow(id);
        }
        const expectedRows = [...rowsById.values()].filter(row =>
          query.split(' ').every(term => ` ${row.name}`.includes(` ${term}`)),
        );
        const getIds = rows => rows.map(row => row.id).sort();
        expect(getIds(index.search(query))).toEqual(getIds(expectedRows));
      }
    },
  );
  fc.assert(property, {seed: 1, numRuns: 50});
});

it('keeps the name order when rows are added, renamed and deleted in batches', () => {
  const property = fc.property(fc.array(fc.array(stepArbitrary)), batches => {
    const index = new SearchIndex({getKeywords: () => ''});
    const namesById = new Map();
    for (const steps of batches) {
      for (const {id, name} of steps) {
        namesById.set(id, name);
        if (name) {
          index.setRow({id, name});
        } else {
          index.deleteRow(id);
        }
      }
      expect(index.search('').map(row => row.name)).toEqual(
        [...namesById.values()].filter(Boolean).sort(),
      );
    }
  });
  fc.assert(property, {seed: 1, numRuns: 50});
});

it('applies the limit after the filter', () => {
  const index = new SearchIndex({getKeywords: () => ''});
  ['1', '2', '3', '4'].forEach(id => index.setRow({id, name: `Tea ${id}`}));

  const rows = index.search('tea', {limit: 2, filter: ({id}) => id !== '1'});

  expect(rows.map(({id}) => id)).toEqual(['2', '3']);
});

it('returns the start of the full ranking for any limit', () => {
  const property = fc.property(
    fc.array(textArbitrary, {size: 'large'}),
    textArbitrary,
    fc.integer({min: 1, max: 4}),
    (names, query, limit) => {
      const index = new SearchIndex({getKeywords: () => ''});
      names.forEach((name, id) => index.setRow({id: String(id), name}));
      expect(index.search(query, {limit})).toEqual(
        index.search(query).slice(0, limit),
      );
    },
  );
  fc.assert(property, {seed: 1, numRuns: 200});
});

function createGroupedIndex(rows) {
  const index = new SearchIndex({
    getKeywords: () => '',
    getGroup: row => row.group,
  });
  rows.forEach(row => index.setRow(row));
  return index;
}

it('returns the start of the full ranking when a limit is given', () => {
  const rowArbitrary = fc.tuple(textArbitrary, textArbitrary, fc.boolean());
  const property = fc.property(
    fc.array(rowArbitrary, {minLength: 30, maxLength: 60}),
    textArbitrary,
    fc.integer({min: 1, max: 5}),
    (values, query, limit) => {
      const index = createGroupedIndex(
        values.map(([name, suffix, isGrouped], rowIndex) => ({
          id: String(rowIndex),
          name: `${name} ${suffix}`,
          group: isGrouped ? {name, sortKey: String(rowIndex)} : null,
        })),
      );
      expect(index.search(query, {limit})).toEqual(
        index.search(query).slice(0, limit),
      );
    },
  );
  fc.assert(property, {seed: 1, numRuns: 300});
});

it('moves a row whose sortKey changes while its name does not', () => {
  const createRow = (id, sortKey) => ({
    id,
    name: `Shirt ${id}`,
    group: {name: 'Shirt', sortKey},
  });
  const index = createGroupedIndex([createRow('a', '1'), createRow('b', '2')]);
  index.applyChanges();
  index.setRow(createRow('a', '3'));
  expect(index.search('').map(row => row.id)).toEqual(['b', 'a']);
});
