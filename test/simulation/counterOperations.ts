import {
  selectAllCustomers,
  selectAllItems,
  selectTaxRateById,
  selectTaxRates,
} from '@counterfoil/client/features/catalog';
import {
  addCustomerEntry,
  addShiftEntry,
  adjustStock,
  cancelBill,
  commitBill,
  commitCreditNote,
  saveCustomer,
  saveItem,
  selectLocalBills,
  selectLocalCreditNotes,
  selectOpenShift,
} from '@counterfoil/client/features/outbox';
import {
  claimCounter,
  getCurrentTime,
  selectIsOwner,
} from '@counterfoil/client/features/session';
import {writeOffBatch} from '@counterfoil/client/features/stock';
import {
  applyBillDiscount,
  calculateBillTotals,
  getStockUnitQty,
} from '@counterfoil/domain/billing';
import {allocateBatches, listBatchesInStock} from '@counterfoil/domain/cart';
import {
  allocateMoney,
  getMinDecimal,
  isPositive,
} from '@counterfoil/domain/money';
import {
  calculateReturn,
  getDefaultRefunds,
  getReturnableLines,
} from '@counterfoil/domain/returns';
import {PAYMENT_MODES, SETTLEMENT_MODES} from '@counterfoil/domain/schemas';
import {
  convertQtyToDelta,
  createAdjustmentMoves,
} from '@counterfoil/domain/stock';
import {buildLineDraft} from '../support/client';

// The pools are small, so that offline devices pick the same value.
const SERIAL_NUMBERS = ['SN1', 'SN2', 'SN3', 'SN4', 'SN5', 'SN6', 'SN7', 'SN8'];
const ITEM_CODES = ['C1', 'C2', null];
const PHONES = ['+919876543210', '+919876543211', null];
const DATE_BEFORE_EXPIRY = '2030-01-01';

/** Runs createThunk(marker), and records the outcome for each table that getRows names. */
async function attemptRecords(world, device, createThunk, getRows) {
  const marker = `#${world.attempts.length}`;
  const {outcome, value} = await device.runThunk(createThunk(marker));
  for (const [table, row] of Object.entries(getRows(value))) {
    world.attempts.push({table, marker, outcome, row});
  }
}

async function attemptSave(world, device, thunk) {
  const {outcome, value} = await device.runThunk(thunk);
  if (outcome === 'confirmed') {
    world.savedRowIds.add(value.id);
  }
}

function createLineDraft({random}, device, marker) {
  const item = random.pickValue(device.selectState(selectAllItems));
  const pack = random.getBoolean(0.3) ? item.packs?.[0] : undefined;
  const isSerialized = item.stockTracking === 'serial';
  const line = buildLineDraft(item, {
    name: marker,
    qty: isSerialized ? '1' : random.getDecimal(3, item.unit === 'kg' ? 3 : 0),
    ...(pack && {unit: pack.unit, packSize: pack.size, stockUnit: item.unit}),
    taxPercent: device.selectState(selectTaxRateById, item.taxRateId).percent,
    ...random.pickValue([
      {},
      {},
      {},
      {discountPercent: random.getDecimal(100, 1)},
      {discountAmount: random.getDecimal(5, 2), unitPrice: '5000'},
    ]),
    serialNumbers: isSerialized ? [random.pickValue(SERIAL_NUMBERS)] : null,
  });
  if (item.stockTracking !== 'batch') {
    return line;
  }
  const [batches] = allocateBatches(
    item,
    [{stockUnitQty: getStockUnitQty(line)}],
    DATE_BEFORE_EXPIRY,
  );
  return {...line, batches};
}

function createBillDraft(world, device, marker) {
  const {random} = world;
  let lines = Array.from({length: random.getInteger(1, 3)}, () =>
    createLineDraft(world, device, marker),
  );
  if (random.getBoolean(0.2)) {
    const kind = random.pickValue(['percent', 'amount']);
    lines = applyBillDiscount(lines, {kind, value: random.getDecimal(40, 2)});
  }
  const customer = random.getBoolean(0.6)
    ? random.pickValue(device.selectState(selectAllCustomers))
    : null;
  const paymentMode = random.pickValue(
    customer ? PAYMENT_MODES : SETTLEMENT_MODES,
  );
  const draft = {lines, customerId: customer?.id, paymentMode};
  if (paymentMode === 'cash' || random.getBoolean(0.7)) {
    return draft;
  }
  const amounts = allocateMoney(calculateBillTotals(lines).grandTotal, [
    '2',
    '1',
  ]);
  const payments = [paymentMode, 'cash'].map((mode, index) => ({
    mode,
    amount: amounts[index],
  }));
  return {...draft, payments};
}

/** Sorted by id, because createdAt depends on the real time that a run takes. */
function pickCompletedBill({random}, device) {
  return random.pickValue(
    device
      .selectState(selectLocalBills)
      .filter(bill => bill.status === 'completed')
      .sort((left, right) => left.id.localeCompare(right.id)),
  );
}

function createCreditNoteDraft({random}, device, bill) {
  const earlierNotes = device
    .selectState(selectLocalCreditNotes)
    .filter(note => note.billId === bill.id);
  const returnable = random.pickValue(
    getReturnableLines(bill.lines, earlierNotes).filter(line =>
      isPositive(line.remainingQty),
    ),
  );
  if (!returnable) {
    return null;
  }
  const selection = {
    billLineId: returnable.line.id,
    qty: getMinDecimal(returnable.remainingQty, random.getDecimal(2, 0)),
    serialNumbers: returnable.line.serialNumbers,
  };
  const totals = calculateReturn(
    {billLines: bill.lines, earlierNotes, selections: [selection]},
    random.createId,
  );
  const refunds = getDefaultRefunds(bill, earlierNotes, totals.grandTotal);
  return {...totals, billId: bill.id, customerId: bill.customerId, refunds};
}

/** What any member does at a counter. Each takes (world, device). */
export const BILLER_OPERATIONS = {
  sellItems: (world, device) =>
    attemptRecords(
      world,
      device,
      marker =>
        commitBill({selectDraft: () => createBillDraft(world, device, marker)}),
      bill => ({bills: bill}),
    ),

  async returnItems(world, device) {
    const bill = pickCompletedBill(world, device);
    const draft = bill && createCreditNoteDraft(world, device, bill);
    if (!draft) {
      return;
    }
    const isExchange = world.random.getBoolean(0.3);
    await attemptRecords(
      world,
      device,
      marker =>
        commitCreditNote({
          selectDraft: () => ({...draft, reason: marker}),
          selectExchangeDraft: () =>
            isExchange ? createBillDraft(world, device, marker) : null,
        }),
      result => ({
        creditNotes: result?.creditNote,
        ...(isExchange && {bills: result?.exchangeBill}),
      }),
    );
  },

  addOrEditCustomer(world, device) {
    const {random} = world;
    const existing = random.getBoolean(0.3)
      ? random.pickValue(device.selectState(selectAllCustomers))
      : {phone: random.pickValue(PHONES)};
    const name = `Customer ${random.getInteger(1, 1e6)}`;
    const ownerFields = device.selectState(selectIsOwner) &&
      random.getBoolean() && {creditLimit: random.getDecimal(5000, 2)};
    return attemptSave(
      world,
      device,
      saveCustomer({...existing, name, ...ownerFields}),
    );
  },

  changeBalance(world, device) {
    const {random} = world;
    const entry = {
      customerId: random.pickValue(device.selectState(selectAllCustomers)).id,
      amount: random.getDecimal(300, 2),
      kind: device.selectState(selectIsOwner)
        ? random.pickValue(['opening', 'payment', 'refund'])
        : 'payment',
      paymentMode: random.pickValue(SETTLEMENT_MODES),
    };
    return attemptRecords(
      world,
      device,
      note => addCustomerEntry({...entry, note}),
      row => ({customerEntries: row}),
    );
  },

  switchCounter: ({counters, random}, device) =>
    device.runThunk(claimCounter(random.pickValue(counters).id)),

  recordShiftEntry(world, device) {
    const {random} = world;
    const kind = device.selectState(selectOpenShift)
      ? random.pickValue(['cashIn', 'cashOut', 'expense', 'close'])
      : 'open';
    const amount = random.getDecimal(1000, 2);
    return attemptRecords(
      world,
      device,
      note => addShiftEntry({kind, amount, note}),
      row => ({shiftEntries: row}),
    );
  },
};

export const OWNER_OPERATIONS = {
  async cancelSale(world, device) {
    const bill = pickCompletedBill(world, device);
    if (bill) {
      const {outcome} = await device.runThunk(cancelBill(bill, 'Wrong item'));
      world.cancelledBillIds[outcome].add(bill.id);
    }
  },

  addOrEditItem(world, device) {
    const {random} = world;
    const item = random.getBoolean()
      ? random.pickValue(device.selectState(selectAllItems))
      : {
          name: `Item ${random.getInteger(1, 1e6)}`,
          code: random.pickValue(ITEM_CODES),
          unit: 'pcs',
          priceIncludesTax: random.getBoolean(),
          taxRateId: random.pickValue(device.selectState(selectTaxRates)).id,
        };
    return attemptSave(
      world,
      device,
      saveItem({...item, price: random.getDecimal(500, 2)}),
    );
  },

  async writeOffBatch({random}, device) {
    const batch = random.pickValue(
      device
        .selectState(selectAllItems)
        .flatMap(item =>
          listBatchesInStock(item).map(row => ({...row, itemId: item.id})),
        ),
    );
    if (batch) {
      await device.runThunk(writeOffBatch(batch.itemId, batch.batchNo));
    }
  },

  async countStock(world, device) {
    const item = world.random.pickValue(
      device
        .selectState(selectAllItems)
        .filter(row => row.stockTracking !== 'none'),
    );
    const countedQty = world.random.getDecimal(20, 0);
    const change = {
      itemId: item.id,
      delta: convertQtyToDelta('count', countedQty, item.stockQty),
    };
    await attemptRecords(
      world,
      device,
      refId => dispatch => {
        const at = dispatch(getCurrentTime());
        const moves = createAdjustmentMoves(
          item,
          {...change, reason: 'count', countedQty, at},
          DATE_BEFORE_EXPIRY,
        );
        world.counts.push({refId, at, countedQty});
        return dispatch(
          adjustStock(
            moves.map(move => ({...move, adjustmentReason: 'count', refId})),
          ),
        );
      },
      () => ({stockCounts: change}),
    );
  },
};
