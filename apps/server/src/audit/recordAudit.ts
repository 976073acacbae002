import {prepareBulkInsert, type StoreTransaction} from '../database';
import {findChangedFields, pickFields} from './compareValues';

export interface AuditEvent {
  /** The kind of record, in camelCase, such as "item" or "taxRate". */
  entity: string;
  entityId: string;
  /** The record's name or number, for display and search. */
  entityName: string;
  /** Such as "create", "update", "remove", "cancel", "adjust" or "lostEdit". */
  action: string;
  oldValues?: object | null;
  newValues?: object | null;
  /** The updatedAt that a device sent with the edit. */
  editedAt?: string;
}

const insertAuditEntries = prepareBulkInsert('audit_entry', {
  at: 'timestamptz',
  userId: 'uuid',
  userEmail: 'text',
  installationId: 'text',
  entity: 'text',
  entityId: 'text',
  entityName: 'text',
  action: 'text',
  oldValues: 'jsonb',
  newValues: 'jsonb',
  editedAt: 'timestamptz',
});

function filterChangedValues(event: AuditEvent): AuditEvent[] {
  const {oldValues, newValues} = event;
  if (!oldValues || !newValues) {
    return [event];
  }
  const fields = findChangedFields(
    oldValues,
    newValues,
    Object.keys(newValues),
  );
  return fields.length === 0
    ? []
    : [
        {
          ...event,
          oldValues: pickFields(oldValues, fields),
          newValues: pickFields(newValues, fields),
        },
      ];
}

/**
 * Appends events to the audit log under the transaction's member and device. An event with both
 * oldValues and newValues keeps only the fields of newValues that changed, and is dropped if none did.
 */
export function recordAudit(
  transaction: Pick<StoreTransaction, 'db' | 'storeId' | 'actor' | 'now'>,
  events: readonly AuditEvent[],
): Promise<void> {
  const {userId, email: userEmail, installationId} = transaction.actor;
  return insertAuditEntries(
    transaction,
    events.flatMap(filterChangedValues).map(event => ({
      at: transaction.now,
      userId,
      userEmail,
      installationId,
      ...event,
    })),
  );
}
