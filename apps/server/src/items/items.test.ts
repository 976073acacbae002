import {randomUUID} from 'node:crypto';
import {afterAll, beforeEach, describe, expect, it} from 'vitest';
import {buildAdjustMove, buildItem} from '../../../../test/support/builders';
import {
  createTestStore,
  getNoticeDetails,
  getStockQty,
  pullRow,
  pushForRejectionCodes,
  signInAsBiller,
  startTestServer,
} from '../../../../test/support/server';

const server = await startTestServer();
afterAll(() => server.close());

function getTimeFromNow(minutes) {
  return new Date(Date.now() + minutes * 60_000).toISOString();
}

let shop, item;
beforeEach(async () => {
  shop = await createTestStore(server);
  item = await shop.addItem({
    code: '012345678905',
    cost: '80',
    stockQty: '10',
    updatedAt: getTimeFromNow(-60),
  });
});

function pushEdit(changes, updatedAt = getTimeFromNow(0)) {
  return shop.owner.push({items: [{...item, ...changes, updatedAt}]});
}

describe('last writer wins', () => {
  it('keeps the later edit, and sends it again to the device whose edit lost', async () => {
    await pushEdit({price: '130'}, getTimeFromNow(-10));
    const {nextSince} = await shop.owner.pull();
    await pushEdit({price: '120'}, getTimeFromNow(-20));
    expect((await shop.owner.pull({since: nextSince})).items).toMatchObject([
      {price: '130'},
    ]);
  });

  it('changes nothing on a replay', async () => {
    const {nextSince} = await shop.owner.pull();
    await shop.owner.push({items: [item]});
    expect((await shop.owner.pull({since: nextSince})).items).toEqual([]);
  });

  it('lets neither a future updatedAt nor its replay override a later edit', async () => {
    const futureTime = getTimeFromNow(100_000);
    await pushEdit({price: '1'}, futureTime);
    await pushEdit({price: '130'}, getTimeFromNow(0.01));
    await pushEdit({price: '1'}, futureTime);
    expect((await pullRow(shop, 'items', item)).price).toBe('130');
  });

  it('ignores a pushed stockQty', async () => {
    await pushEdit({stockQty: '999'});
    expect(await getStockQty(shop, item)).toBe('10');
  });
});

describe('codes', () => {
  it('keeps both items of a duplicate code, in any GTIN form, and takes it from the later one', async () => {
    const later = await shop.addItem({name: 'Coffee', code: '0012345678905'});
    await shop.owner.push({items: [later]});

    expect((await pullRow(shop, 'items', item)).code).toBe(item.code);
    expect((await pullRow(shop, 'items', later)).code).toBeNull();
    expect(await getNoticeDetails(shop)).toMatchObject([
      {kind: 'duplicateItemCode', itemId: later.id, otherItemName: item.name},
    ]);
  });

  it('checks extra codes and pack codes too', async () => {
    await pushEdit({extraCodes: ['EXTRA']});
    const later = await shop.addItem({
      extraCodes: [item.code, 'OWN'],
      packs: [{unit: 'box', size: '10', code: 'EXTRA'}],
    });
    expect(await pullRow(shop, 'items', later)).toMatchObject({
      extraCodes: ['OWN'],
      packs: [{size: '10', code: null}],
    });
    expect(await getNoticeDetails(shop)).toHaveLength(2);
  });

  it('lets two items swap codes in one push', async () => {
    const other = await shop.addItem({
      code: 'OTHER',
      updatedAt: item.updatedAt,
    });
    const updatedAt = getTimeFromNow(0);
    await shop.owner.push({
      items: [
        {...item, code: other.code, updatedAt},
        {...other, code: item.code, updatedAt},
      ],
    });
    expect((await pullRow(shop, 'items', item)).code).toBe('OTHER');
    expect(await getNoticeDetails(shop)).toEqual([]);
  });
});

describe('stock adjustments', () => {
  it('applies a move once and refuses to change it', async () => {
    const move = buildAdjustMove(item, '-2.500');
    await shop.owner.push({stockMoves: [move, move]});
    await shop.owner.push({stockMoves: [move]});
    expect(
      await pushForRejectionCodes(shop.owner, {
        stockMoves: [{...move, delta: '4'}],
      }),
    ).toEqual(['ID_CONFLICT']);
    expect(await getStockQty(shop, item)).toBe('7.5');
  });

  it('lists the batches that are not empty, earliest expiry first', async () => {
    const milk = await shop.addItem({stockTracking: 'batch'});
    const batches = ['2030-03-01', '2030-02-01', '2030-01-01'].map(
      (expiryDate, index) => ({batchNo: `B${index}`, expiryDate}),
    );
    await shop.owner.push({
      stockMoves: batches.map(batch => buildAdjustMove(milk, '5', batch)),
    });
    await shop.addSale({
      lines: [
        {
          item: milk,
          packSize: '6',
          batches: [
            {...batches[2], qty: '5'},
            {...batches[1], qty: '1'},
          ],
        },
      ],
    });

    expect(await pullRow(shop, 'items', milk)).toMatchObject({
      stockQty: '9',
      batches: [
        {...batches[1], qty: '4'},
        {...batches[0], qty: '5'},
      ],
    });
  });
});

it('rejects an item with an unknown tax rate, and its opening stock', async () => {
  const orphan = buildItem({taxRateId: randomUUID()});
  expect(
    await pushForRejectionCodes(shop.owner, {
      items: [orphan],
      stockMoves: [buildAdjustMove(orphan, '1')],
    }),
  ).toEqual(['UNKNOWN_REFERENCE', 'UNKNOWN_REFERENCE']);
});

it('keeps the cost when an edit omits it, and clears it on null', async () => {
  await pushEdit({cost: undefined}, getTimeFromNow(-1));
  expect((await pullRow(shop, 'items', item)).cost).toBe('80');
  await pushEdit({cost: null});
  expect(await pullRow(shop, 'items', item)).not.toHaveProperty('cost');
});

it('lets a biller neither see costs nor change items or stock', async () => {
  const biller = await signInAsBiller(server, shop);
  expect((await biller.pull()).items[0]).not.toHaveProperty('cost');
  expect(
    await pushForRejectionCodes(biller, {
      items: [item],
      stockMoves: [buildAdjustMove(item, '1')],
    }),
  ).toEqual(['FORBIDDEN', 'FORBIDDEN']);
});
