import type {Mailer, MailMessage} from '../../../apps/server/src/mail/Mailer';
import {waitUntil} from './waitUntil';

const CODE_PATTERN = /sign-in code is (\d{6})/;

export class FakeMailer implements Mailer {
  readonly messages: MailMessage[] = [];
  isFailing = false;
  failureCount = 0;
  private readonly readMessages = new Set<MailMessage>();

  async sendMail(message: MailMessage) {
    if (this.isFailing) {
      this.failureCount += 1;
      throw new Error('FakeMailer.isFailing is set');
    }
    this.messages.push(message);
  }

  /** Returns the oldest code sent to email that no earlier call has returned. */
  async waitForCode(email: string) {
    const message = await waitUntil(
      () =>
        this.messages.find(
          candidate =>
            candidate.to === email.toLowerCase() &&
            CODE_PATTERN.test(candidate.text) &&
            !this.readMessages.has(candidate),
        ),
      `a sign-in code for ${email}`,
    );
    this.readMessages.add(message);
    return CODE_PATTERN.exec(message.text)![1]!;
  }
}
