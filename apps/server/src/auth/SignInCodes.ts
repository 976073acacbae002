import {createHmac, randomInt} from 'node:crypto';
import {addMinutes} from 'date-fns/addMinutes';
import type {ServerContext} from '../context';
import {createRateLimit, type RateLimit} from '../http';
import {enqueueMail} from '../mail/jobs';
import type {MailMessage} from '../mail/Mailer';
import {
  deleteMatchingCode,
  recordCodeAttempt,
  saveAuthCode,
} from './repository';

const CODE_DIGIT_COUNT = 6;
const AUTH_CODE_TTL_MINUTES = 10;
const MAX_ATTEMPTS_PER_CODE = 5;
const MAX_CODES_PER_EMAIL_PER_HOUR = 20;
const MAX_FAILURES_PER_EMAIL_PER_HOUR = 15;
const MAX_FAILURES_PER_EMAIL_PER_DAY = 40;
const HOUR_SECONDS = 3600;
const DAY_SECONDS = 86_400;

type LimitName =
  | 'codesPerAddress'
  | 'codesPerEmail'
  | 'failuresPerAddress'
  | 'hourlyFailuresPerEmail'
  | 'dailyFailuresPerEmail';

function createLimits(context: ServerContext): Record<LimitName, RateLimit> {
  const {signInLimitPerAddress} = context.settings;
  const createLimit = (
    name: LimitName,
    limit: number,
    windowSeconds = HOUR_SECONDS,
  ): RateLimit => createRateLimit(context, {name, limit, windowSeconds});
  return {
    codesPerAddress: createLimit('codesPerAddress', signInLimitPerAddress),
    codesPerEmail: createLimit('codesPerEmail', MAX_CODES_PER_EMAIL_PER_HOUR),
    failuresPerAddress: createLimit(
      'failuresPerAddress',
      signInLimitPerAddress,
    ),
    hourlyFailuresPerEmail: createLimit(
      'hourlyFailuresPerEmail',
      MAX_FAILURES_PER_EMAIL_PER_HOUR,
    ),
    dailyFailuresPerEmail: createLimit(
      'dailyFailuresPerEmail',
      MAX_FAILURES_PER_EMAIL_PER_DAY,
      DAY_SECONDS,
    ),
  };
}

function createCodeMessage(email: string, code: string): MailMessage {
  return {
    to: email,
    subject: `${code} is your Counterfoil sign-in code`,
    text: [
      `Your Counterfoil sign-in code is ${code}.`,
      `It works once, for ${AUTH_CODE_TTL_MINUTES} minutes. Do not share it with anyone.`,
      'If you did not ask for it, you can ignore this email.',
    ].join('\n\n'),
  };
}

export class SignInCodes {
  private readonly limits: Record<LimitName, RateLimit>;

  constructor(private readonly context: ServerContext) {
    this.limits = createLimits(context);
  }

  /** Replaces the email's code and queues its message. Over a limit, it does nothing. */
  async sendCode(email: string, clientAddress: string): Promise<void> {
    const {context, limits} = this;
    const isAllowed =
      (await limits.codesPerAddress.tryConsume(clientAddress)) &&
      (await limits.codesPerEmail.tryConsume(email));
    if (!isAllowed) {
      return;
    }
    const code = String(randomInt(10 ** CODE_DIGIT_COUNT)).padStart(
      CODE_DIGIT_COUNT,
      '0',
    );
    const expiresAt = addMinutes(context.clock.now(), AUTH_CODE_TTL_MINUTES);
    await context.db.transaction().execute(async db => {
      await saveAuthCode(db, {
        email,
        codeHash: this.hashCode(email, code),
        attemptCount: 0,
        expiresAt: expiresAt.toISOString(),
      });
      await enqueueMail(context, db, createCodeMessage(email, code), expiresAt);
    });
  }

  /**
   * Returns true, once, for the right code. Each attempt counts as a failure before
   * the comparison and is refunded on success, so parallel guesses cannot pass a limit.
   */
  async redeemCode(
    email: string,
    code: string,
    clientAddress: string,
  ): Promise<boolean> {
    const {db, clock} = this.context;
    const {failuresPerAddress, hourlyFailuresPerEmail, dailyFailuresPerEmail} =
      this.limits;
    const isRedeemed =
      (await failuresPerAddress.tryConsume(clientAddress)) &&
      (await recordCodeAttempt(
        db,
        email,
        clock.now(),
        MAX_ATTEMPTS_PER_CODE,
      )) &&
      (await hourlyFailuresPerEmail.tryConsume(email)) &&
      (await dailyFailuresPerEmail.tryConsume(email)) &&
      (await deleteMatchingCode(db, email, this.hashCode(email, code)));
    if (isRedeemed) {
      await failuresPerAddress.refund(clientAddress);
      await hourlyFailuresPerEmail.refund(email);
      await dailyFailuresPerEmail.refund(email);
    }
    return isRedeemed;
  }

  private hashCode(email: string, code: string): string {
    return createHmac('sha256', this.context.authKeys.codeHash)
      .update(`${email} ${code}`)
      .digest('hex');
  }
}
