import {expect, it, onTestFinished} from 'vitest';
import {startSmtpServer} from '../../../../test/support/server/startSmtpServer';
import {SmtpMailer} from './SmtpMailer';

it("reports a refusal without the server's text, which may quote the message", async () => {
  const smtpServer = await startSmtpServer({
    sendMail: ({to, subject}) =>
      Promise.reject(new Error(`spam: "${subject}" to ${to}`)),
  });
  onTestFinished(smtpServer.close);
  const mailer = new SmtpMailer(smtpServer.url, 'shop@example.com');
  await expect(
    mailer.sendMail({
      to: 'owner@example.com',
      subject: '123456',
      text: '123456',
    }),
  ).rejects.toThrow(/^the SMTP server answered DATA with status 450$/);
});
