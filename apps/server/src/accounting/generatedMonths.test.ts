import {sumSides} from '@counterfoil/domain/accounting';
import {
  negateDecimal,
  subtractDecimals,
  sumDecimals,
  toDecimal,
} from '@counterfoil/domain/money';
import {summarizeShift} from '@counterfoil/domain/shifts';
import {afterAll, beforeAll, describe, expect, it} from 'vitest';
import {
  createGstin,
  readBook,
  readTallyFile,
  seedGeneratedMonth,
  sumByKey,
} from '../../../../test/support/months';
import {startTestServer} from '../../../../test/support/server';

const server = await startTestServer();
afterAll(() => server.close());

function sumField(rows, field) {
  return sumDecimals(rows.map(row => row[field]));
}

function indexField(rows, field) {
  return sumByKey(rows.map(row => [row.id, row[field]]));
}

describe.each([
  {
    label: 'regular',
    seed: 1,
    profile: {},
    taxAccounts:
      'outputCgst outputSgst outputIgst inputCgst inputSgst inputIgst',
  },
  {
    label: 'union territory',
    seed: 2,
    profile: {state: 'Chandigarh', taxId: createGstin('04')},
    taxAccounts: 'outputCgst outputUtgst outputIgst inputIgst',
  },
  {
    label: 'composition',
    seed: 3,
    profile: {registration: 'composition'},
    taxAccounts: '',
  },
  {
    label: 'Kenyan',
    seed: 4,
    profile: {currency: 'KES', state: 'Nairobi', taxId: null},
    taxAccounts: 'outputTax inputTax',
  },
])('a generated month of a $label store', ({seed, profile, taxAccounts}) => {
  let month;
  let trialBalance;
  beforeAll(async () => {
    month = await seedGeneratedMonth(server, {seed, profile});
    trialBalance = await readBook(month, 'trial-balance');
  });

  const isInRange = ({date}) =>
    date >= month.range.from && date <= month.range.to;

  /** Returns the period's credits minus debits of the accounts that match pattern. */
  function sumNetCredit(pattern) {
    const rows = trialBalance.rows.filter(({account}) => pattern.test(account));
    return subtractDecimals(sumField(rows, 'credit'), sumField(rows, 'debit'));
  }

  it('uses only the tax accounts of its registration', () => {
    const accounts = trialBalance.rows.map(({account}) => account);

    expect(
      accounts.filter(account => /^(in|out)put/.test(account)).join(' '),
    ).toBe(taxAccounts);
  });

  it('has vouchers that each sum to zero, and together to the trial balance', async () => {
    const {rows, totals} = await readBook(month, 'day-book');
    const amounts = rows.flatMap(row => row.postings).map(({amount}) => amount);

    expect(rows.length).toBeGreaterThan(50);
    expect(
      rows.filter(row => sumField(row.postings, 'amount') !== '0'),
    ).toEqual([]);
    expect(sumSides(amounts)).toEqual(totals);
    expect(trialBalance.totals).toMatchObject(totals);
    expect(sumField(trialBalance.rows, 'opening')).toBe('0');
  });

  it('has a sales register and sales ledgers that agree with the bills', async () => {
    const bills = month.recorder.sales
      .filter(isInRange)
      .map(({bill}) => bill)
      .filter(({status}) => status === 'completed');
    const notes = month.recorder.creditNotes.filter(isInRange);
    const sumNet = field =>
      subtractDecimals(sumField(bills, field), sumField(notes, field));
    const {rows, totals} = await readBook(month, 'sales-register');

    expect(totals).toMatchObject({
      netAmount: sumNet('subtotal'),
      taxAmount: sumNet('taxTotal'),
      roundOff: sumNet('roundOff'),
      total: sumNet('grandTotal'),
    });
    for (const [field, total] of Object.entries(totals)) {
      expect(sumField(rows, field), field).toBe(total);
    }
    expect(sumNetCredit(/^sales/)).toBe(totals.netAmount);
  });

  it('has a purchase register that agrees with the purchases', async () => {
    const expected = sumByKey(
      month.recorder.purchases
        .filter(isInRange)
        .map(({id, kind, total}) => [
          id,
          kind === 'return' ? negateDecimal(total) : total,
        ]),
    );
    const {rows} = await readBook(month, 'purchase-register');

    expect(indexField(rows, 'total')).toEqual(expected);
  });

  it('has output tax ledgers that agree with the tax summary report', async () => {
    const {rows} = await month.shop.owner.get(
      '/reports/tax-summary',
      month.range,
    );

    expect(sumNetCredit(/^sales/)).toBe(sumField(rows, 'netTaxableAmount'));
    expect(sumNetCredit(/^output/)).toBe(sumField(rows, 'netTaxAmount'));
    expect(sumNetCredit(/^outputCgst/)).toBe(sumField(rows, 'cgstAmount'));
    expect(sumNetCredit(/^outputSgst/)).toBe(sumField(rows, 'sgstAmount'));
    expect(sumNetCredit(/^outputUtgst/)).toBe(sumField(rows, 'utgstAmount'));
    expect(sumNetCredit(/^outputIgst/)).toBe(sumField(rows, 'igstAmount'));
  });

  it("runs each account's ledger to its trial balance figures", async () => {
    for (const {
      account,
      debit,
      credit,
      opening,
      closing,
    } of trialBalance.rows) {
      const {rows} = await readBook(month, 'ledger', {account});

      expect(sumSides(rows.map(row => row.amount)), account).toEqual({
        debit,
        credit,
      });
      expect(rows.at(-1)?.balance ?? opening, account).toBe(closing);
    }
  });

  it('closes with the balances that customers and suppliers have', async () => {
    const {owner} = month.shop;
    const {rows: suppliers} = await owner.get('/suppliers');
    const readClosing = async name =>
      indexField(
        (await readBook(month, name, month.fullRange)).rows,
        'closing',
      );

    expect(await readClosing('customer-balances')).toEqual(
      indexField((await owner.pull()).customers, 'balance'),
    );
    expect(await readClosing('supplier-balances')).toEqual(
      sumByKey(suppliers.map(({id, balance}) => [id, negateDecimal(balance)])),
    );
  });

  it("posts each shift's cash difference", async () => {
    const {sales, creditNotes, customerEntries, shiftEntries} = month.recorder;
    const expected = month.shiftIds.map(id => {
      const isInShift = ({shiftId}) => shiftId === id;
      const {cashDifference} = summarizeShift({
        bills: sales.map(({bill}) => bill).filter(isInShift),
        creditNotes: creditNotes.filter(isInShift),
        customerEntries: customerEntries.filter(isInShift),
        shiftEntries: shiftEntries.filter(isInShift),
      });
      return toDecimal(cashDifference);
    });
    const {rows} = await readBook(month, 'ledger', month.fullRange);
    const differences = rows.filter(({kind}) => kind === 'cashDifference');

    expect(differences.map(({amount}) => amount).sort()).toEqual(
      expected.sort(),
    );
  });

  it('values the quantities that the items have in stock', async () => {
    const {rows} = await readBook(month, 'stock-valuation', month.fullRange);
    const {items} = await month.shop.owner.pull();

    expect(indexField(rows, 'stockQty')).toEqual(indexField(items, 'stockQty'));
  });

  it('takes into stock what the purchase ledgers hold, less services', async () => {
    const serviceCosts = month.recorder.purchases
      .filter(isInRange)
      .flatMap(({kind, hasInputCredit, lines}) =>
        lines
          .filter(({name}) => name === 'Delivery')
          .map(line =>
            subtractDecimals(
              line.lineTotal,
              hasInputCredit ? line.taxAmount : '0',
            ),
          )
          .map(cost => (kind === 'return' ? negateDecimal(cost) : cost)),
      );
    const {totals} = await readBook(month, 'stock-valuation');

    expect(sumDecimals([totals.purchaseValue, ...serviceCosts])).toBe(
      negateDecimal(sumNetCredit(/^purchase/)),
    );
  });

  it('has the same gross profit by item and by day', async () => {
    const byItem = await readBook(month, 'profit-by-item');
    const byDay = await readBook(month, 'profit-by-period');

    expect(byDay.totals).toEqual({
      salesAmount: sumNetCredit(/^sales/),
      costOfSales: sumField(byItem.rows, 'costOfSales'),
      grossProfit: sumField(byItem.rows, 'grossProfit'),
    });
  });

  it('exports Tally vouchers that sum to zero, have distinct ids and use exported ledgers', async () => {
    const masters = await readTallyFile(month, 'masters');
    const ledgerNames = ['Cash', ...masters.map(({NAME}) => NAME)];
    const vouchers = [
      ...(await readTallyFile(month, 'opening-balances')),
      ...(await readTallyFile(month, 'vouchers')),
    ];
    const {rows} = await readBook(month, 'day-book');

    expect(new Set(vouchers.map(voucher => voucher['@REMOTEID'])).size).toBe(
      rows.length + 1,
    );
    for (const {'ALLLEDGERENTRIES.LIST': entries} of vouchers) {
      expect(sumField(entries, 'AMOUNT')).toBe('0');
      for (const {LEDGERNAME, ISDEEMEDPOSITIVE, AMOUNT} of entries) {
        expect(ledgerNames).toContain(LEDGERNAME);
        expect(`${ISDEEMEDPOSITIVE} ${AMOUNT}`).toMatch(
          /^(Yes -|No )\d+\.\d\d$/,
        );
      }
    }
  });
});

it('reaches the same costs whether it is read between late documents or only at the end', async () => {
  const readFigures = async month => {
    const byItem = await readBook(month, 'stock-valuation');
    const byDay = await readBook(month, 'profit-by-period', month.fullRange);
    return [byItem.rows.map(row => ({...row, id: null})), byDay.rows];
  };
  const incrementalMonth = await seedGeneratedMonth(server, {
    seed: 5,
    onRoundEnd: readFigures,
  });
  const singlePassMonth = await seedGeneratedMonth(server, {seed: 5});

  expect(await readFigures(incrementalMonth)).toEqual(
    await readFigures(singlePassMonth),
  );
});
