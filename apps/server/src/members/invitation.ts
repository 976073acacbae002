import type {Member, Role} from '@counterfoil/domain/schemas';
import {addDays} from 'date-fns/addDays';
import type {ServerContext} from '../context';
import type {StoreTransaction} from '../database';
import {WEB_APP_PREFIX} from '../http/webApp';
import {enqueueMail} from '../mail/jobs';

const INVITATION_RETRY_DAYS = 3;

const ROLE_NAMES: Record<Role, string> = {
  owner: 'an owner',
  biller: 'a biller',
  accountant: 'an accountant',
};

export function enqueueInvitation(
  context: ServerContext,
  {db, store, actor, now}: StoreTransaction,
  {email, role}: Member,
): Promise<void> {
  const {publicUrl} = context.settings;
  const appAddress = publicUrl
    ? ` or ${new URL(`${WEB_APP_PREFIX}/`, publicUrl)}`
    : '';
  const message = {
    to: email,
    subject: `Join ${store.name} on Counterfoil`,
    text: [
      `${actor.email} has added you to ${store.name} as ${ROLE_NAMES[role]}.`,
      `Open the Counterfoil app${appAddress} and sign in with this email address.`,
      'Not your store? Sign in and choose Leave store.',
    ].join('\n\n'),
  };
  return enqueueMail(context, db, message, addDays(now, INVITATION_RETRY_DAYS));
}
