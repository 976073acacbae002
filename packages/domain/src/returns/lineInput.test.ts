import {expect, it} from 'vitest';
import {getReturnableLines, resolveReturnLine} from '.';
import {buildSale} from '../../../../test/support/builders';

const CARTONS = {qty: '2', unit: 'carton', packSize: '24'};

function resolveInput(line, input, returnedLines = []) {
  const {lines} = buildSale({lines: [line]});
  const [returnable] = getReturnableLines(lines, [
    {
      lines: returnedLines.map(returned => ({
        ...returned,
        billLineId: lines[0].id,
      })),
    },
  ]);
  return resolveReturnLine(returnable, input, 'pcs');
}

it('selects all that is left by default', () => {
  expect(resolveInput({qty: '5'}, {}, [{qty: '2'}]).selection.qty).toBe('3');
});

it.each([
  ['', 'pcs', 'invalidQty'],
  ['0', 'pcs', 'invalidQty'],
  ['-1', 'pcs', 'invalidQty'],
  ['0.0005', 'kg', 'invalidQty'],
  ['2.501', 'kg', 'exceedsRemaining'],
  ['1.5', 'pcs', 'notWhole'],
  ['2.5', 'pcs', null],
  ['0.125', 'kg', null],
])('gives "%s" of 2.5 %s the error %s', (qtyText, unit, expectedError) => {
  expect(resolveInput({qty: '2.5', unit}, {qtyText}).error).toBe(expectedError);
});

it('counts a pack line in packs or in loose units', () => {
  expect(resolveInput(CARTONS, {})).toMatchObject({
    units: ['carton', 'pcs'],
    maxQty: '2',
  });
  expect(resolveInput(CARTONS, {unit: 'pcs'}).selection).toMatchObject({
    qty: '48',
    looseUnit: 'pcs',
  });
});

it('counts only in loose units once a pack has been opened', () => {
  expect(resolveInput(CARTONS, {unit: 'carton'}, [{qty: '5'}])).toMatchObject({
    units: ['pcs'],
    maxQty: '43',
  });
});

it('takes the quantity of a pack from its selected serial numbers', () => {
  const box = {unit: 'box', packSize: '3', serialNumbers: ['A', 'B', 'C']};
  expect(
    resolveInput(box, {serialNumbers: ['C', 'A']}).selection,
  ).toMatchObject({
    qty: '2',
    looseUnit: 'pcs',
    serialNumbers: ['A', 'C'],
  });
});

it('leaves out a selected serial number that has been returned meanwhile', () => {
  const {selection} = resolveInput(
    {qty: '2', serialNumbers: ['A', 'B']},
    {serialNumbers: ['A', 'B']},
    [{qty: '1', serialNumbers: ['A']}],
  );
  expect(selection).toMatchObject({qty: '1', serialNumbers: ['B']});
});
