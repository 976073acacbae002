import {EncryptJWT, errors, jwtDecrypt} from 'jose';
import type {JobFactory, ServerContext} from '../context';
import type {Db} from '../database';
import {enqueueJob} from '../jobs/enqueueJob';
import type {MailMessage} from './Mailer';

const SEND_MAIL_JOB = 'sendMail';

interface SendMailPayload {
  encryptedMessage: string;
}

/**
 * Queues a message, which is retried until expiresAt. The payload is encrypted,
 * so that a sign-in code is never readable in the database or its backups.
 */
export async function enqueueMail(
  {authKeys}: ServerContext,
  db: Db,
  message: MailMessage,
  expiresAt: Date,
): Promise<void> {
  const encryptedMessage = await new EncryptJWT({message})
    .setProtectedHeader({alg: 'dir', enc: 'A256GCM'})
    .setExpirationTime(expiresAt)
    .encrypt(authKeys.mailEncryption);
  await enqueueJob(db, SEND_MAIL_JOB, {
    encryptedMessage,
  } satisfies SendMailPayload);
}

export const createMailJobs: JobFactory = ({authKeys, clock, mailer, log}) => ({
  async [SEND_MAIL_JOB](jobPayload) {
    try {
      const {payload} = await jwtDecrypt<{message: MailMessage}>(
        (jobPayload as SendMailPayload).encryptedMessage,
        authKeys.mailEncryption,
        {currentDate: clock.now()},
      );
      await mailer.sendMail(payload.message);
    } catch (error) {
      if (!(error instanceof errors.JWTExpired)) {
        throw error;
      }
      log.warn('dropped a mail message that expired before it could be sent');
    }
  },
});
