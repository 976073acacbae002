import {once} from 'node:events';
import type {AddressInfo} from 'node:net';
import {simpleParser} from 'mailparser';
import {SMTPServer} from 'smtp-server';
import type {Mailer} from '../../../apps/server/src/mail/Mailer';

/** Starts an SMTP server that delivers each message to mailer. */
export async function startSmtpServer(mailer: Mailer) {
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onData(stream, {envelope}, callback) {
      simpleParser(stream)
        .then(({subject = '', text = ''}) =>
          mailer.sendMail({to: envelope.rcptTo[0]!.address, subject, text}),
        )
        .then(() => callback(), callback);
    },
  });
  // A killed server resets its connections.
  smtpServer.on('error', () => {});
  await once(smtpServer.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `smtp://127.0.0.1:${(smtpServer.server.address() as AddressInfo).port}`,
    close: () => new Promise<void>(resolve => smtpServer.close(resolve)),
  };
}
