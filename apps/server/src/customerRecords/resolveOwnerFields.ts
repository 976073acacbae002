import {pickOwnerFields, type OwnerFields} from '@counterfoil/domain/customers';
import type {CustomerEdit} from '@counterfoil/domain/schemas';
import type {StoreTransaction} from '../database';
import type {CustomerRow} from './repository';

type DatedOwnerFields = OwnerFields & Pick<CustomerRow, 'ownerFieldsUpdatedAt'>;

interface ResolvedEdits {
  /** Those that do not set the owner fields have the current ones. */
  edits: CustomerRow[];
  /** Stored rows with the owner fields of an edit whose other fields lose to a later edit. */
  updatedRows: Map<string, CustomerRow>;
}

const UNSET_OWNER_FIELDS: DatedOwnerFields = {
  ownerFieldsUpdatedAt: new Date(0).toISOString(),
};

function pickDatedOwnerFields(row: DatedOwnerFields): DatedOwnerFields {
  return {
    ...pickOwnerFields(row),
    ownerFieldsUpdatedAt: row.ownerFieldsUpdatedAt,
  };
}

/** Applies last writer wins to the owner fields separately, among the edits that set them. */
export function resolveOwnerFields(
  {actor, now}: StoreTransaction,
  inputs: readonly CustomerEdit[],
  storedRows: ReadonlyMap<string, CustomerRow>,
): ResolvedEdits {
  const currentFields = new Map<string, DatedOwnerFields>(storedRows);
  const updatedRows = new Map<string, CustomerRow>();

  const edits = inputs.map(({keepsOwnerFields, ...input}) => {
    const {id, updatedAt} = input;
    const current = currentFields.get(id) ?? UNSET_OWNER_FIELDS;
    if (actor.role !== 'owner' || keepsOwnerFields) {
      return {...input, ...pickDatedOwnerFields(current)};
    }
    const ownerFieldsUpdatedAt = updatedAt > now ? now : updatedAt;
    const edit = {...input, ownerFieldsUpdatedAt};
    if (updatedAt > current.ownerFieldsUpdatedAt) {
      currentFields.set(id, edit);
      const stored = storedRows.get(id);
      if (stored && updatedAt <= stored.updatedAt) {
        updatedRows.set(id, {...stored, ...pickDatedOwnerFields(edit)});
      }
    }
    return edit;
  });
  return {edits, updatedRows};
}
