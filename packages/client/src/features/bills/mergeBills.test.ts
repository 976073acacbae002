import {expect, it} from 'vitest';
import {buildBillWithLines} from '../../../../../test/support/builders';
import {markReturns, mergeBills} from './mergeBills';

function buildBill(hour, overrides = {}) {
  return buildBillWithLines({
    createdAt: `2027-01-07T0${hour}:00:00.000Z`,
    ...overrides,
  });
}

function buildPage(rows, overrides = {}) {
  return {
    rows,
    nextCursor: null,
    totals: {billCount: 10, amount: '1000.00'},
    ...overrides,
  };
}

it('inserts an unsynced bill in time order and adds it to the totals', () => {
  const [newest, unsynced, oldest] = [
    buildBill(5),
    buildBill(4, {syncState: 'local'}),
    buildBill(3),
  ];
  expect(mergeBills([buildPage([newest, oldest])], [unsynced], {})).toEqual({
    rows: [newest, unsynced, oldest],
    totals: {billCount: 11, amount: '1118.00'},
  });
});

it('counts a bill once when its acknowledgement was lost', () => {
  const page = buildPage([buildBill(5)]);
  expect(
    mergeBills([page], [{...page.rows[0], syncState: 'local'}], {}),
  ).toEqual({rows: page.rows, totals: page.totals});
});

it('applies an unsynced cancellation to the rows and the totals', () => {
  const bill = buildBill(5);
  const cancelled = {...bill, status: 'cancelled', syncState: 'local'};
  expect(mergeBills([buildPage([bill])], [cancelled], {})).toEqual({
    rows: [cancelled],
    totals: {billCount: 9, amount: '882.00'},
  });
  expect(
    mergeBills([buildPage([bill])], [cancelled], {status: 'completed'}).rows,
  ).toEqual([]);
});

it("keeps the server's cancellation over an older local copy", () => {
  const bill = buildBill(5);
  expect(
    mergeBills([buildPage([{...bill, status: 'cancelled'}])], [bill], {}).rows,
  ).toMatchObject([{status: 'cancelled'}]);
});

it('leaves a synced bill for its own page, but shows an unsynced one at once', () => {
  const [loaded, synced, unsynced] = [
    buildBill(5),
    buildBill(4),
    buildBill(3, {syncState: 'local'}),
  ];
  expect(
    mergeBills(
      [buildPage([loaded], {nextCursor: 'next'})],
      [synced, unsynced],
      {},
    ).rows,
  ).toEqual([loaded, unsynced]);
});

it('marks a return that the server or only the device knows', () => {
  const bills = [buildBill(5), buildBill(4), buildBill(3)];
  const page = buildPage([{...bills[0], hasReturn: true}]);
  expect(
    markReturns(bills, [page], [{billId: bills[1].id}]).map(
      bill => bill.hasReturn,
    ),
  ).toEqual([true, true, false]);
});

it("filters and totals the device's bills when there is no page", () => {
  const upiBill = buildBill(5, {paymentMode: 'upi'});
  expect(mergeBills([], [upiBill, buildBill(4)], {paymentMode: 'upi'})).toEqual(
    {rows: [upiBill], totals: {billCount: 1, amount: '118.00'}},
  );
});
