import {getLocalDate} from '@counterfoil/domain/dates';
import type {DltSettings, SmsSettings} from '@counterfoil/domain/sms';
import {recordAudit} from '../audit/recordAudit';
import type {ServerContext} from '../context';
import type {StoreTransaction} from '../database';
import {getSmsLimits} from './limits';
import {findDltSettings, getSegmentCount, saveDltSettings} from './repository';
import {loadSmsSender} from './sendSms';

export async function getSmsSettings(
  context: ServerContext,
  storeId: string,
): Promise<SmsSettings> {
  const {store, dlt} = await loadSmsSender(context, storeId);
  const date = getLocalDate(context.clock.now(), store.timeZone);
  return {
    ...getSmsLimits(context.settings),
    dlt,
    segmentCountToday: await getSegmentCount(context.db, {storeId, date}),
  };
}

export async function updateDltSettings(
  transaction: StoreTransaction,
  dlt: DltSettings | null,
): Promise<void> {
  const {db, storeId, store} = transaction;
  const previous = await findDltSettings(db, storeId);
  await saveDltSettings(db, storeId, dlt);
  await recordAudit(transaction, [
    {
      entity: 'store',
      entityId: storeId,
      entityName: store.name,
      action: 'update',
      oldValues: {dlt: previous},
      newValues: {dlt},
    },
  ]);
}
