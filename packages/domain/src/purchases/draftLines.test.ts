import {expect, it} from 'vitest';
import {
  addLineSerialNumber,
  createDraftLine,
  findMatchingLine,
  mergeDraftLines,
  setLinePack,
} from './draftLines';
import {findPurchaseViolation} from './findPurchaseViolation';

const CARTON = {unit: 'carton', size: '24'};

function buildLine(scan = {}, costIncludesTax = false) {
  return createDraftLine(
    'line',
    {item: {id: 'tea', cost: '10.5'}, pack: null, ...scan},
    {taxPercent: '18', costIncludesTax},
  );
}

it("starts a carton at the item's cost × its size", () => {
  expect(buildLine({pack: CARTON}).cost).toBe('252');
});

it('adds the tax to the starting cost when costs include tax', () => {
  expect(buildLine({}, true).cost).toBe('12.39');
});

it('leaves the cost blank for an item without one', () => {
  expect(buildLine({item: {id: 'tea'}}).cost).toBe('');
});

it('keeps the cost per piece when the unit changes', () => {
  const cartonLine = setLinePack(buildLine(), CARTON);
  expect(cartonLine.cost).toBe('252');
  expect(setLinePack(cartonLine, null).cost).toBe('10.5');
});

it.each([{pack: CARTON}, {batch: {batchNo: 'B2'}}])(
  'starts another line for a scan with %o',
  scan => {
    expect(
      findMatchingLine([buildLine({batch: {batchNo: 'B1'}})], buildLine(scan)),
    ).toBeUndefined();
  },
);

it("adds a scan without a batch to the item's latest batch", () => {
  const lines = ['B1', 'B2'].map(batchNo => buildLine({batch: {batchNo}}));
  expect(findMatchingLine(lines, buildLine())).toBe(lines[1]);
});

it('treats a mistyped qty as 0 when a scan adds to it', () => {
  expect(mergeDraftLines({...buildLine(), qty: '1..'}, buildLine()).qty).toBe(
    '1',
  );
});

it.each([
  ['1', '2'],
  ['5', '5'],
])('turns qty %s into %s after two serial numbers', (qty, expectedQty) => {
  expect(['A', 'B'].reduce(addLineSerialNumber, buildLine({qty})).qty).toBe(
    expectedQty,
  );
});

it('reports an IMEI with a wrong check digit', () => {
  expect(
    findPurchaseViolation([buildLine({serialNumber: '490154203237519'})]),
  ).toMatch(/check digit/);
});
