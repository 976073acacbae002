import type {FastifyBaseLogger} from 'fastify';
import type {FastifyPluginAsyncZod} from 'fastify-type-provider-zod';
import type {TaskList} from 'graphile-worker';
import type {Pool} from 'pg';
import type {AuthKeys} from './auth/keys';
import type {AccessTokenCache} from './auth/tokens';
import type {Db} from './database';
import type {ChangePublisher} from './live/ChangePublisher';
import type {Mailer} from './mail/Mailer';
import type {KeyedQueue} from './scheduling/KeyedQueue';
import type {SmsLimits} from './sms/limits';
import type {SmsGateway} from './sms/SmsGateway';

export interface Clock {
  now(): Date;
}

export interface ServerSettings {
  jwtSecret: string;
  /** Sign-in codes, and failed guesses, allowed per client address per hour. */
  signInLimitPerAddress: number;
  /** The address at which users reach the server, for links in messages. */
  publicUrl?: string;
  /** The comma-separated addresses or CIDR ranges of proxies whose X-Forwarded-* headers are trusted. */
  trustProxy?: string;
  smsLimits?: SmsLimits;
  /** The built web app. Without it, only the API is served. */
  webAppDirectory?: string;
}

/** The dependencies that routes, services and jobs share. */
export interface ServerContext {
  db: Db;
  pool: Pool;
  clock: Clock;
  mailer: Mailer;
  /** Null when no gateway is configured. */
  smsGateway: SmsGateway | null;
  settings: ServerSettings;
  authKeys: AuthKeys;
  accessTokenCache: AccessTokenCache;
  /** A store's writes wait here, and not on its lock, so that one busy store cannot take every pool connection. */
  storeWriteQueue: KeyedQueue;
  changePublisher: ChangePublisher;
  log: FastifyBaseLogger;
}

export type RoutePlugin = FastifyPluginAsyncZod<{context: ServerContext}>;

/** Returns a feature's job handlers by job name. */
export type JobFactory = (context: ServerContext) => TaskList;
