import {formatCounterCode} from '@counterfoil/domain/billing';
import type {
  ClaimCounterRequest,
  Counter,
  CounterSeries,
} from '@counterfoil/domain/schemas';
import type {StoreTransaction} from '../database';
import {HttpError} from '../http';
import {listSeries, upsertCounter, upsertSeries} from './repository';
import {getCounter} from './service';

function createSeries(
  counter: Counter,
  issuedCodes: Set<string>,
  nextBillSeq: number,
): CounterSeries {
  if (!counter.active) {
    throw new HttpError(
      409,
      'COUNTER_INACTIVE',
      `counter ${counter.id} is inactive`,
    );
  }
  let seriesNumber = 1;
  while (issuedCodes.has(formatCounterCode(counter.code, seriesNumber))) {
    seriesNumber += 1;
  }
  return {
    counterCode: formatCounterCode(counter.code, seriesNumber),
    nextBillSeq,
    nextCreditNoteSeq: 1,
  };
}

/** Returns the series that a device held before a database restore, unless another has claimed its code since. */
function restoreSeries(
  {counterCode}: ClaimCounterRequest,
  issuedCodes: Set<string>,
): CounterSeries | undefined {
  return counterCode && !issuedCodes.has(counterCode)
    ? {counterCode, nextBillSeq: 1, nextCreditNoteSeq: 1}
    : undefined;
}

function raiseSequences(
  series: CounterSeries,
  request: ClaimCounterRequest,
): CounterSeries {
  const {counterCode} = series;
  const held =
    (request.counterCode ?? counterCode) === counterCode ? request : undefined;
  return {
    counterCode,
    nextBillSeq: Math.max(series.nextBillSeq, held?.nextBillSeq ?? 1),
    nextCreditNoteSeq: Math.max(
      series.nextCreditNoteSeq,
      held?.nextCreditNoteSeq ?? 1,
    ),
  };
}

/** Returns the installation's series on the counter. No code is issued twice, and no sequence is lowered. */
export async function claimSeries(
  transaction: StoreTransaction,
  counterId: string,
  request: ClaimCounterRequest,
): Promise<CounterSeries> {
  const {db, storeId, store, now} = transaction;
  const {installationId} = request;
  const counter = await getCounter(transaction, counterId);
  const issuedSeries = await listSeries(db, storeId);
  const issuedCodes = new Set(issuedSeries.map(row => row.counterCode));
  const series = raiseSequences(
    issuedSeries.find(
      row =>
        row.counterId === counterId && row.installationId === installationId,
    ) ??
      restoreSeries(request, issuedCodes) ??
      createSeries(counter, issuedCodes, store.nextBillSeq),
    request,
  );
  await upsertSeries(db, {
    ...series,
    storeId,
    counterId,
    installationId,
    claimedAt: now,
  });
  await upsertCounter(db, storeId, {...counter, lastSeenAt: now});
  return series;
}
