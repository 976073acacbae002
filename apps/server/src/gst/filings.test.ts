import {getLocalDate} from '@counterfoil/domain/dates';
import {afterAll, beforeEach, describe, expect, it} from 'vitest';
import {
  buildCancelledSale,
  buildSale,
  buildSalesPush,
} from '../../../../test/support/builders';
import {
  createGstShop,
  DECEMBER,
  editRow,
  getPortalJson,
  getReturn,
  NOVEMBER,
} from '../../../../test/support/gstReturns';
import {createGstin} from '../../../../test/support/months';
import {startTestServer} from '../../../../test/support/server';

const DATE = '2025-11-10';
const JANUARY = '2026-01';

const server = await startTestServer();
afterAll(() => server.close());

let shop, filedSale;
beforeEach(async () => {
  shop = await createGstShop(server);
  filedSale = await shop.sellTea(DATE);
});

function lockPeriod(period = NOVEMBER, receivedThrough = undefined) {
  return shop.owner.post('/gst/lock', {period, receivedThrough});
}

function unlockPeriod(period = NOVEMBER) {
  return shop.owner.post('/gst/unlock', {period});
}

async function getSalesValue(period) {
  return (await getReturn(shop, period)).regular.gstr1.total.taxableAmount;
}

async function listLateDocuments(period = NOVEMBER) {
  const {rows} = await shop.owner.get('/gst/late-documents', {period});
  return rows.map(({number, filedPeriod}) => [number, filedPeriod]);
}

describe('a locked period', () => {
  beforeEach(async () => {
    await lockPeriod();
  });

  it('names who locked it', async () => {
    expect(await getReturn(shop)).toMatchObject({
      status: 'locked',
      filing: {period: NOVEMBER, lockedBy: shop.owner.email},
    });
  });

  it('reaches devices in the next pull', async () => {
    expect((await shop.owner.pull()).store.lockedThrough).toBe('2025-11-30');
  });

  it('refuses the cancellation of its bill', async () => {
    await expect(shop.recorder.cancelSale(filedSale)).rejects.toThrow(
      'PERIOD_LOCKED',
    );
  });

  it('has its bill corrected by a credit note in the next return', async () => {
    await shop.recorder.addCreditNote('2025-12-03', filedSale);

    expect(await getSalesValue(NOVEMBER)).toBe('100.00');
    expect(await getSalesValue(DECEMBER)).toBe('-100.00');
  });

  it('accepts a bill that was cancelled before its first sync', async () => {
    const sale = buildSale({
      counterId: shop.counter.id,
      createdAt: filedSale.bill.createdAt,
      lines: [{item: shop.tea}],
    });
    await shop.owner.push(buildSalesPush(buildCancelledSale(sale)));

    expect((await getReturn(shop, DECEMBER)).regular.gstr1).toMatchObject({
      total: {taxableAmount: '0.00'},
      series: [{totalCount: 1, cancelledCount: 1}],
    });
  });

  it('allows a cancellation again after it is unlocked', async () => {
    await unlockPeriod();
    await shop.recorder.cancelSale(filedSale);

    expect(await getSalesValue(NOVEMBER)).toBe('0.00');
  });

  it('has its lock and unlock audited once each, also after retries', async () => {
    await lockPeriod();
    await unlockPeriod();
    await unlockPeriod();
    const entries = await server.db
      .selectFrom('auditEntry')
      .select(['action', 'newValues'])
      .where('storeId', '=', shop.store.id)
      .where('entityId', '=', NOVEMBER)
      .orderBy('id')
      .execute();

    expect(entries).toEqual([
      {action: 'lock', newValues: {lockedThrough: '2025-11-30'}},
      {action: 'unlock', newValues: {lockedThrough: null}},
    ]);
  });

  it('must be followed by the next period', async () => {
    await expect(lockPeriod(JANUARY)).rejects.toMatchObject({
      code: 'PERIOD_OUT_OF_ORDER',
    });
  });

  it('cannot be unlocked before a later one', async () => {
    await lockPeriod(DECEMBER);

    await expect(unlockPeriod()).rejects.toMatchObject({
      code: 'PERIOD_OUT_OF_ORDER',
    });
  });

  it('stays locked when a later one is unlocked', async () => {
    await lockPeriod(DECEMBER);
    await unlockPeriod(DECEMBER);

    expect((await getReturn(shop)).lockedThrough).toBe('2025-11-30');
  });
});

it('refuses to lock a period that has not ended', async () => {
  const today = getLocalDate(server.clock.now(), shop.store.timeZone);

  await expect(lockPeriod(today.slice(0, 7))).rejects.toMatchObject({
    code: 'PERIOD_OUT_OF_ORDER',
  });
});

it('exports the same file after a late bill and edits to the item, customer and store', async () => {
  const soap = await shop.recorder.addItem({name: 'Soap'});
  const customer = await shop.addCustomer({taxId: 'INVALID'});
  await shop.recorder.addSale(DATE, [{item: soap}], {customer});
  await editRow(shop, 'items', soap, {hsn: '3401'});
  await editRow(shop, 'customers', customer, {
    taxId: createGstin('33', 'AABCM5678B'),
  });
  const filedJson = await getPortalJson(shop);
  await lockPeriod();

  await shop.sellTea(DATE);
  await editRow(shop, 'items', soap, {hsn: '3402'});
  await editRow(shop, 'customers', customer, {taxId: null});
  await shop.owner.patch(`/stores/${shop.store.id}`, {
    state: 'Kerala',
    taxId: createGstin('32'),
    registration: 'composition',
  });

  expect(filedJson.hsn.hsn_b2b).toMatchObject([{hsn_sc: '3401'}]);
  expect(await getPortalJson(shop)).toEqual(filedJson);
});

describe('a bill that syncs after the lock', () => {
  beforeEach(async () => {
    await lockPeriod();
    const customer = await shop.addCustomer({taxId: createGstin('29')});
    await shop.sellTea('2025-11-29', {customer});
  });

  it('is listed as not yet filed, in its own period and in the next', async () => {
    for (const period of [NOVEMBER, DECEMBER]) {
      expect((await getReturn(shop, period)).lateDocumentCount).toBe(1);
      expect(await listLateDocuments(period)).toEqual([['INV-A-00002', null]]);
    }
  });

  it('is listed under Needs attention, as is a late credit note', async () => {
    await shop.recorder.addCreditNote('2025-11-30', filedSale);
    await shop.recorder.addCreditNote(
      '2025-12-01',
      await shop.sellTea('2025-12-01'),
    );
    const {rows} = await shop.owner.get('/notices');

    expect(
      rows.map(row => row.details).filter(({kind}) => kind.startsWith('late')),
    ).toMatchObject([
      {kind: 'lateCreditNote', noteNo: 'CN-A-00001'},
      {kind: 'lateBill', billNo: 'INV-A-00002'},
    ]);
  });

  it('goes into the next return with its own date', async () => {
    expect((await getPortalJson(shop, DECEMBER)).b2b[0].inv).toMatchObject([
      {inum: 'INV-A-00002', idt: '29-11-2025'},
    ]);
  });

  it('is filed once, by the first lock after its arrival', async () => {
    await lockPeriod(DECEMBER);
    await shop.recorder.addCreditNote('2025-11-30', filedSale);

    expect(await listLateDocuments()).toEqual([
      ['INV-A-00002', DECEMBER],
      ['CN-A-00001', null],
    ]);
    expect(
      await Promise.all(
        [NOVEMBER, DECEMBER, JANUARY, '2026-02'].map(getSalesValue),
      ),
    ).toEqual(['100.00', '100.00', '-100.00', '0.00']);
  });

  it('returns to its own period when that is unlocked', async () => {
    await unlockPeriod();

    expect(await getSalesValue(NOVEMBER)).toBe('200.00');
    expect(await getSalesValue(DECEMBER)).toBe('0.00');
  });
});

it('carries a late bill of a locked quarter into the next quarter', async () => {
  await lockPeriod('2025-Q3');
  await shop.sellTea('2025-10-05');

  expect((await getReturn(shop, '2025-10')).status).toBe('locked');
  expect(await getSalesValue('2025-Q3')).toBe('100.00');
  expect(await getSalesValue('2025-Q4')).toBe('100.00');
});

it('leaves a bill that arrived between the download and the lock as not yet filed', async () => {
  const filedJson = await getPortalJson(shop);
  await shop.sellTea(DATE);
  const {rows: versions} = await shop.owner.get('/gst/versions', {
    period: NOVEMBER,
  });
  expect(versions).toMatchObject([
    {documentCount: 2, taxableAmount: '200.00', taxAmount: '36.00'},
    {documentCount: 1, taxableAmount: '100.00', taxAmount: '18.00'},
  ]);

  await lockPeriod(NOVEMBER, versions[1].receivedThrough);

  expect(await getPortalJson(shop)).toEqual(filedJson);
  expect(await listLateDocuments()).toEqual([['INV-A-00002', null]]);
});

it('gives input credit to an unlocked purchase when its supplier is saved again', async () => {
  const {id, name} = await shop.recorder.addSupplier({name: 'Kaveri'});
  const saveSupplier = () =>
    shop.owner.put(`/suppliers/${id}`, {
      name,
      taxId: createGstin('29'),
      openingBalance: '0',
    });
  await shop.recorder.addPurchase(DATE, {name}, [{item: shop.tea}]);
  await lockPeriod();
  await saveSupplier();
  await unlockPeriod();

  await saveSupplier();

  expect((await shop.owner.get('/purchases')).rows).toMatchObject([
    {hasInputCredit: true},
  ]);
});
