import {createTransport, type Transporter} from 'nodemailer';
import type {Mailer, MailMessage} from './Mailer';

const SMTP_TIMEOUT_MS = 15_000;
// These errors are logged, and their text may quote the recipient or the sign-in code.
const MESSAGE_REFUSAL_CODES = ['EENVELOPE', 'EMESSAGE'];

export class SmtpMailer implements Mailer {
  private readonly transport: Transporter;

  constructor(url: string, from: string) {
    this.transport = createTransport(
      {
        url,
        connectionTimeout: SMTP_TIMEOUT_MS,
        greetingTimeout: SMTP_TIMEOUT_MS,
        socketTimeout: SMTP_TIMEOUT_MS,
      },
      {from},
    );
  }

  async sendMail(message: MailMessage): Promise<void> {
    await this.transport.sendMail(message).catch(error => {
      throw MESSAGE_REFUSAL_CODES.includes(error.code)
        ? new Error(
            `the SMTP server answered ${error.command} with status ${error.responseCode}`,
          )
        : error;
    });
  }
}
