import {getLocalDate} from '@counterfoil/domain/dates';
import {isPositive} from '@counterfoil/domain/money';
import type {Customer, SmsState} from '@counterfoil/domain/schemas';
import {
  composeBillSms,
  composeDuesReminder,
  type SmsResult,
} from '@counterfoil/domain/sms';
import {subMilliseconds} from 'date-fns/subMilliseconds';
import type {ServerContext} from '../context';
import {writeToStore, type Db} from '../database';
import {requireFound} from '../http';
import {findBillsWithLines} from '../sales/billRepository';
import {
  claimSmsRequest,
  getSmsRequestState,
  saveSmsRequestState,
  type SmsRequestKey,
} from './repository';
import {loadSmsSender, sendSms} from './sendSms';
import {SmsError} from './SmsError';
import {SMS_ATTEMPT_LEASE_MS} from './SmsGateway';

/** Runs send unless an earlier request with the same key has succeeded or is still running. */
async function sendOnce(
  {db, clock}: ServerContext,
  request: SmsRequestKey,
  send: () => Promise<void>,
): Promise<SmsResult> {
  const now = clock.now();
  const abandonedBefore = subMilliseconds(now, SMS_ATTEMPT_LEASE_MS);
  if (!(await claimSmsRequest(db, request, {now, abandonedBefore}))) {
    return {smsState: await getSmsRequestState(db, request), isRepeat: true};
  }
  try {
    await send();
  } catch (error) {
    await saveSmsRequestState(db, request, 'failed');
    throw error;
  }
  await saveSmsRequestState(db, request, 'sent');
  return {smsState: 'sent', isRepeat: false};
}

/** Follows a merge to the customer that remains. */
async function findCurrentCustomer(
  db: Db,
  storeId: string,
  customerId: string,
): Promise<Customer | undefined> {
  const customer = await db
    .selectFrom('customer')
    .selectAll()
    .where('storeId', '=', storeId)
    .where('id', '=', customerId)
    .executeTakeFirst();
  return customer?.mergedIntoId
    ? findCurrentCustomer(db, storeId, customer.mergedIntoId)
    : customer;
}

function saveBillSmsState(
  context: ServerContext,
  {storeId, billId}: {storeId: string; billId: string},
  smsState: SmsState,
): Promise<unknown> {
  return writeToStore(context, {storeId}, ({db, changedAt}) =>
    db
      .updateTable('bill')
      .set({smsState, changedAt})
      .where('storeId', '=', storeId)
      .where('id', '=', billId)
      .execute(),
  );
}

/** Sends to the customer's current phone, so that a number added after the sale works. */
export async function sendBillSms(
  context: ServerContext,
  request: {storeId: string; billId: string; resendId?: string},
): Promise<SmsResult> {
  const {storeId, billId, resendId} = request;
  const [row] = await findBillsWithLines(context.db, storeId, [billId]);
  const bill = requireFound(row, 'bill', billId);
  if (bill.status === 'cancelled') {
    throw new SmsError('SMS_BILL_CANCELLED');
  }
  const sender = await loadSmsSender(context, storeId);
  const customer = bill.customerId
    ? await findCurrentCustomer(context.db, storeId, bill.customerId)
    : undefined;
  const template = sender.dlt?.templates.bill?.text;
  const text = composeBillSms(bill, sender.store.timeZone, template);
  const result = await sendOnce(
    context,
    {storeId, key: `bill:${billId}`, resendId},
    () =>
      sendSms(context, sender, {kind: 'bill', phone: customer?.phone, text}),
  ).catch(async error => {
    if (error instanceof SmsError && error.code === 'SMS_GATEWAY_FAILED') {
      await saveBillSmsState(context, request, 'failed');
    }
    throw error;
  });
  if (result.smsState === 'sent' && bill.smsState !== 'sent') {
    await saveBillSmsState(context, request, 'sent');
  }
  return result;
}

/** A customer gets at most one reminder a day. */
export async function sendDuesReminder(
  context: ServerContext,
  storeId: string,
  customerId: string,
): Promise<SmsResult> {
  const customer = requireFound(
    await findCurrentCustomer(context.db, storeId, customerId),
    'customer',
    customerId,
  );
  if (!isPositive(customer.balance)) {
    throw new SmsError('SMS_NOTHING_DUE');
  }
  const sender = await loadSmsSender(context, storeId);
  const template = sender.dlt?.templates.reminder?.text;
  const text = composeDuesReminder(customer, sender.store, template);
  const today = getLocalDate(context.clock.now(), sender.store.timeZone);
  return sendOnce(
    context,
    {storeId, key: `reminder:${customer.id}:${today}`},
    () =>
      sendSms(context, sender, {kind: 'reminder', phone: customer.phone, text}),
  );
}
