import type {InviteMemberRequest, Member} from '@counterfoil/domain/schemas';
import {recordAudit} from '../audit/recordAudit';
import {
  bindSessionsToStore,
  deleteStoreSessions,
  upsertUser,
} from '../auth/repository';
import type {ServerContext} from '../context';
import type {StoreTransaction} from '../database';
import {HttpError, requireFound} from '../http';
import {publishMemberRemoval} from '../live/ChangePublisher';
import {enqueueInvitation} from './invitation';
import {
  findActiveMember,
  findMember,
  hasSignedInOwner,
  saveMember,
} from './repository';

/** An owner who was only invited does not count, so nobody can make a stranger the last owner of a store. */
async function assertStoreHasOwner(
  {db, storeId}: StoreTransaction,
  changedMember: Member | undefined,
): Promise<void> {
  if (
    changedMember?.role === 'owner' &&
    !(await hasSignedInOwner(db, storeId))
  ) {
    throw new HttpError(
      409,
      'LAST_OWNER',
      'a store must keep at least one owner who is signed in',
    );
  }
}

/** Adds a member, or changes the role of an existing one, and queues the invitation. */
export async function inviteMember(
  context: ServerContext,
  transaction: StoreTransaction,
  {email, role}: InviteMemberRequest,
): Promise<Member> {
  const {db, storeId} = transaction;
  const userId = await upsertUser(db, email);
  const existing = await findActiveMember(db, userId);
  if (existing && existing.storeId !== storeId) {
    throw new HttpError(
      409,
      'MEMBER_OF_OTHER_STORE',
      'email belongs to a member of another store',
    );
  }
  if (!existing) {
    // Sessions from before a removal must not become valid again.
    await deleteStoreSessions(db, userId, storeId);
    await bindSessionsToStore(db, userId, storeId);
  }
  const member = await saveMember(db, {
    storeId,
    userId,
    email,
    role,
    active: true,
  });
  await assertStoreHasOwner(transaction, existing);
  await recordAudit(transaction, [
    {
      entity: 'member',
      entityId: member.id,
      entityName: email,
      action: existing ? 'update' : 'create',
      oldValues: existing,
      newValues: {role},
    },
  ]);
  await enqueueInvitation(context, transaction, member);
  return member;
}

export async function removeMember(
  transaction: StoreTransaction,
  id: string,
): Promise<void> {
  const {db, storeId} = transaction;
  const member = requireFound(await findMember(db, storeId, id), 'member', id);
  if (!member.active) {
    return;
  }
  await saveMember(db, {...member, active: false});
  await assertStoreHasOwner(transaction, member);
  await recordAudit(transaction, [
    {
      entity: 'member',
      entityId: id,
      entityName: member.email,
      action: 'remove',
      oldValues: {role: member.role},
    },
  ]);
  await publishMemberRemoval(db, id);
}
