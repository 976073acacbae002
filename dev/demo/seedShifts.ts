import {randomUUID} from 'node:crypto';
import {getLocalDate} from '@counterfoil/domain/dates';
import {addDecimals} from '@counterfoil/domain/money';
import type {BillInput, ShiftEntry} from '@counterfoil/domain/schemas';
import {summarizeShift} from '@counterfoil/domain/shifts';
import {groupBy} from '../../apps/server/src/database';
import {pushRows, type DemoShop} from './DemoShop';

const OPENING_CASH = '1000';

function createShiftEntries(
  {random}: DemoShop,
  shiftId: string,
  bills: BillInput[],
): ShiftEntry[] {
  const [firstBill] = bills;
  const lastBill = bills.at(-1);
  if (!firstBill || !lastBill) {
    return [];
  }
  const {counterId, createdAt} = firstBill;
  const opening: ShiftEntry = {
    id: randomUUID(),
    shiftId,
    counterId,
    createdAt,
    kind: 'open',
    amount: OPENING_CASH,
  };
  const {expectedCash} = summarizeShift({
    shiftEntries: [opening],
    bills,
    creditNotes: [],
    customerEntries: [],
  });
  const countedCash = addDecimals(
    expectedCash,
    random.pickValue(['0', '0', '0', '-10', '5']),
  );
  return [
    opening,
    {
      ...opening,
      id: randomUUID(),
      kind: 'close',
      amount: countedCash,
      createdAt: lastBill.createdAt,
    },
  ];
}

/** Switches shifts on and records one for each day of a single counter. It sets shiftId on bills. */
export async function seedShifts(
  shop: DemoShop,
  bills: BillInput[],
): Promise<void> {
  const billsByDate = groupBy(bills, bill =>
    getLocalDate(bill.createdAt, shop.store.timeZone),
  );
  const shiftEntries: ShiftEntry[] = [];
  for (const shiftBills of billsByDate.values()) {
    const shiftId = randomUUID();
    for (const bill of shiftBills) {
      bill.shiftId = shiftId;
    }
    shiftEntries.push(...createShiftEntries(shop, shiftId, shiftBills));
  }
  await shop.api.patch(`/stores/${shop.store.id}`, {shiftsEnabled: true});
  await pushRows(shop, {shiftEntries});
}
