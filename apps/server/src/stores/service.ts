import {randomUUID} from 'node:crypto';
import {
  DEFAULT_SCALE_LABEL_LAYOUTS,
  getDefaultCapabilities,
} from '@counterfoil/domain/capabilities';
import {isIndianStore} from '@counterfoil/domain/india';
import type {
  CreateStoreRequest,
  Member,
  UpdateStoreRequest,
} from '@counterfoil/domain/schemas';
import {recordAudit} from '../audit/recordAudit';
import {bindSessionsToStore, lockUser} from '../auth/repository';
import type {ServerContext} from '../context';
import type {Db, StoreRow, StoreTransaction} from '../database';
import {HttpError} from '../http';
import type {Actor} from '../http/access';
import {findActiveMember, saveMember} from '../members/repository';
import {getStoreRow, insertStore, saveStore} from './repository';

interface Membership {
  store: StoreRow;
  member: Member;
}

const DEFAULT_PROFILE = {
  smsEnabled: false,
  billPrefix: 'INV',
  nextBillSeq: 1,
  // An owner who only skips the tax ID still charges tax.
  registration: 'regular',
  maxBillerDiscountPercent: '10',
  shiftsEnabled: false,
  scaleLabelLayouts: [...DEFAULT_SCALE_LABEL_LAYOUTS],
} satisfies UpdateStoreRequest;

/** Answers a retry of the request that created the member's store, and refuses a second store. */
async function findCreatedStore(
  db: Db,
  member: Member,
  request: CreateStoreRequest,
): Promise<Membership> {
  const store = await getStoreRow(db, member.storeId);
  if (member.role !== 'owner' || store.name !== request.name) {
    throw new HttpError(
      409,
      'ALREADY_MEMBER',
      'the user already belongs to a store',
    );
  }
  return {store, member};
}

export function createStore(
  context: ServerContext,
  {userId, installationId}: Pick<Actor, 'userId' | 'installationId'>,
  request: CreateStoreRequest,
): Promise<Membership> {
  return context.db.transaction().execute(async db => {
    const {email} = await lockUser(db, userId);
    const existing = await findActiveMember(db, userId);
    if (existing) {
      return findCreatedStore(db, existing, request);
    }
    const store = await insertStore(db, {
      ...DEFAULT_PROFILE,
      ...request,
      id: randomUUID(),
      capabilities: getDefaultCapabilities(request.shopType),
      timeZone:
        request.timeZone ?? (isIndianStore(request) ? 'Asia/Kolkata' : 'UTC'),
      createdAt: context.clock.now().toISOString(),
    });
    const member = await saveMember(db, {
      storeId: store.id,
      userId,
      email,
      role: 'owner',
      active: true,
    });
    await bindSessionsToStore(db, userId, store.id);
    await recordAudit(
      {
        db,
        storeId: store.id,
        actor: {...member, installationId},
        now: store.createdAt,
      },
      [
        {
          entity: 'store',
          entityId: store.id,
          entityName: store.name,
          action: 'create',
          newValues: request,
        },
      ],
    );
    return {store, member};
  });
}

/** A new shopType brings its default capabilities, unless changes lists them. */
export async function updateStore(
  transaction: StoreTransaction,
  changes: UpdateStoreRequest,
): Promise<StoreRow> {
  const {db, store: oldStore} = transaction;
  const isNewShopType =
    changes.shopType && changes.shopType !== oldStore.shopType;
  const store = await saveStore(db, {
    ...oldStore,
    ...(isNewShopType && {
      capabilities: getDefaultCapabilities(changes.shopType),
    }),
    ...changes,
  });
  await recordAudit(transaction, [
    {
      entity: 'store',
      entityId: store.id,
      entityName: store.name,
      action: 'update',
      oldValues: oldStore,
      newValues: store,
    },
  ]);
  return store;
}
