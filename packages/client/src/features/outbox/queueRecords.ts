import {describeValidationError} from '@counterfoil/domain/validation';
import type {UnknownAction} from '@reduxjs/toolkit';
import type * as z from 'zod';
import {
  addOutboxRecords,
  canRolePush,
  replicaUpdated,
  type Installation,
  type OutboxRecord,
} from '../../replica';
import {ClientError, createNotWriterError} from '../../services';
import {selectIsWriter, type AppThunk, type RootState} from '../../store';
import {pushRecordsDirectly} from '../../sync/pushRecords';
import {getCurrentTime, selectRole} from '../session';

/** Collects what one atomic write changes. */
export interface OutboxTransaction {
  readonly state: RootState;
  /** The corrected time. */
  readonly now: string;
  readonly createId: () => string;
  readonly records: OutboxRecord[];
  installation: Installation;
}

/** Validates a row as the server will, so that an invalid one is never queued. */
export function parseRow<Row>(schema: z.ZodType<Row>, input: unknown): Row {
  const result = schema.safeParse(input);
  if (!result.success) {
    throw new ClientError('INVALID_ROW', describeValidationError(result.error));
  }
  return result.data;
}

function assertPermitted({state, records}: OutboxTransaction): void {
  const role = selectRole(state);
  const forbiddenRecord = records.find(record => !canRolePush(role, record));
  if (forbiddenRecord) {
    throw new ClientError(
      'FORBIDDEN',
      `The role "${role}" cannot queue a record of kind "${forbiddenRecord.kind}"`,
    );
  }
}

/**
 * Runs addRecords under the write lock, then stores its records and the result of
 * actions in one atomic write. If addRecords adds none, actions are not applied.
 */
export function queueRecords<Result>(
  addRecords: (transaction: OutboxTransaction) => Result,
  actions: readonly UnknownAction[] = [],
): AppThunk<Promise<Result>> {
  return async (dispatch, _getState, {createId, persistence, syncLoop}) => {
    let result!: Result;
    let unqueuedRecords: OutboxRecord[] = [];
    await persistence.commit(state => {
      const {data} = state.replica;
      const transaction: OutboxTransaction = {
        state,
        now: dispatch(getCurrentTime()),
        createId,
        records: [],
        installation: data.installation,
      };
      result = addRecords(transaction);
      assertPermitted(transaction);
      const {records, installation} = transaction;
      if (selectIsWriter(state)) {
        const nextData = addOutboxRecords({...data, installation}, records);
        return records.length > 0 ? [replicaUpdated(nextData), ...actions] : [];
      }
      if (installation !== data.installation) {
        throw createNotWriterError();
      }
      unqueuedRecords = records;
      return [];
    });

    if (unqueuedRecords.length === 0) {
      syncLoop.requestSync();
    } else {
      await dispatch(pushRecordsDirectly(unqueuedRecords));
      actions.forEach(action => dispatch(action));
      await syncLoop.runSync();
    }
    return result;
  };
}
