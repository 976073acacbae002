import {EventEmitter, on} from 'node:events';
import {createReadStream} from 'node:fs';
import {join} from 'node:path';
import fastify from 'fastify';
import {startSmtpServer} from '../../test/support/server/startSmtpServer';
import {LOOPBACK} from '../findFreePort';

const MAX_MESSAGE_COUNT = 200;
const CODE_TIMEOUT_MS = 60_000;

interface InboxMessage {
  channel: 'Mail' | 'SMS';
  to: string;
  subject: string;
  text: string;
}

export interface Inbox {
  url: string;
  smtpUrl: string;
  smsGatewayUrl: string;
  /** Resolves to the code in the next sign-in mail to email. */
  waitForCode(email: string): Promise<string>;
  clear(): void;
  close(): Promise<void>;
}

/** Starts an SMTP server, an endpoint that answers like Kannel, and a page that shows what both receive. */
export async function startInbox(port: number): Promise<Inbox> {
  const events = new EventEmitter();
  let messages: (InboxMessage & {receivedAt: Date})[] = [];

  function addMessage(message: InboxMessage): void {
    messages = [{...message, receivedAt: new Date()}, ...messages].slice(
      0,
      MAX_MESSAGE_COUNT,
    );
    events.emit(`to:${message.to}`, message);
  }

  const smtpServer = await startSmtpServer({
    sendMail: async message => addMessage({channel: 'Mail', ...message}),
  });

  const app = fastify({forceCloseConnections: true});
  app.get('/', (_request, reply) =>
    reply
      .type('text/html')
      .send(createReadStream(join(import.meta.dirname, 'index.html'))),
  );
  app.get('/messages', () => messages);
  app.get<{Querystring: {to: string; text: string}}>(
    '/cgi-bin/sendsms',
    ({query: {to, text}}, reply) => {
      addMessage({channel: 'SMS', to, subject: '', text});
      return reply.code(202).send('0: Accepted for delivery');
    },
  );
  const url = await app.listen({host: LOOPBACK, port});

  return {
    url,
    smtpUrl: smtpServer.url,
    smsGatewayUrl: `${url}/cgi-bin/sendsms?username=dev&password=dev`,
    async waitForCode(email) {
      const signal = AbortSignal.timeout(CODE_TIMEOUT_MS);
      for await (const [{text}] of on(events, `to:${email}`, {signal})) {
        const code = /\b\d{6}\b/.exec(text)?.[0];
        if (code) {
          return code;
        }
      }
      throw new Error(`no sign-in code arrived for ${email}`);
    },
    clear() {
      messages = [];
    },
    async close() {
      await app.close();
      await smtpServer.close();
    },
  };
}
