import {formatBillNumber} from '@counterfoil/domain/billing';
import type {Store} from '@counterfoil/domain/schemas';
import {ClientError} from '../../services';
import {selectIsWriter} from '../../store';
import {selectStore} from '../catalog';
import {selectMember} from '../session';
import type {OutboxTransaction} from './queueRecords';

interface CounterFields {
  counterId: string | null;
  shiftId: string | null;
  createdBy: string;
  createdAt: string;
}

function createNoCounterError(): ClientError {
  return new ClientError('NO_COUNTER', 'This device has not claimed a counter');
}

export function requireStore({state}: OutboxTransaction): Store {
  const store = selectStore(state);
  if (!store) {
    throw createNoCounterError();
  }
  return store;
}

/** Returns where, when and by whom a record is made. */
export function getCounterFields({
  state,
  now,
  installation: {counterId, latestShift},
}: OutboxTransaction): CounterFields {
  const member = selectMember(state);
  if (!member) {
    throw new ClientError('SIGNED_OUT', 'No member is signed in');
  }
  // The writer tab counts the drawer, and never sees a record that another tab sends.
  const isInShift = latestShift?.isOpen && selectIsWriter(state);
  return {
    counterId,
    shiftId: isInShift ? latestShift.openingEntry.shiftId : null,
    createdBy: member.userId,
    createdAt: now,
  };
}

/** Returns the next number of a sequence, and advances the sequence in transaction. */
export function allocateDocumentNumber(
  transaction: OutboxTransaction,
  sequenceName: 'nextBillSeq' | 'nextCreditNoteSeq',
  prefix: string,
): string {
  const {counterId, seriesByCounterId} = transaction.installation;
  const series = counterId && seriesByCounterId[counterId];
  if (!series) {
    throw createNoCounterError();
  }
  const sequence = series[sequenceName];
  transaction.installation = {
    ...transaction.installation,
    seriesByCounterId: {
      ...seriesByCounterId,
      [counterId]: {...series, [sequenceName]: sequence + 1},
    },
  };
  return formatBillNumber({prefix, counterCode: series.counterCode, sequence});
}
