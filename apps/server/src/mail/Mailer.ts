export interface MailMessage {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  /** Rejects when the mail server does not accept the message. */
  sendMail(message: MailMessage): Promise<void>;
}
