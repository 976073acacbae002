import {
  INSTALLATION_ID_HEADER,
  type Member,
  type Role,
} from '@counterfoil/domain/schemas';
import type {FastifyInstance, FastifyRequest} from 'fastify';
import {
  authenticateToken,
  requireMember,
  type Identity,
} from '../auth/sessions';
import type {ServerContext} from '../context';
import {HttpError} from './errors';

const MAX_INSTALLATION_ID_LENGTH = 100;
const READ_METHODS = ['GET', 'HEAD'];

type StoreAccessRule = 'member' | 'billing' | 'reporting' | 'owner';

/** "public" needs no token, "user" needs a token but no store, and the rest need a role in a store. */
export type AccessRule = 'public' | 'user' | StoreAccessRule;

const ROLES_BY_RULE: Record<StoreAccessRule, Role[]> = {
  member: ['owner', 'biller', 'accountant'],
  billing: ['owner', 'biller'],
  reporting: ['owner', 'accountant'],
  owner: ['owner'],
};

/** The member who makes a request, and their device. */
export interface Actor extends Member {
  installationId: string | null;
}

declare module 'fastify' {
  interface FastifyContextConfig {
    access?: AccessRule;
  }
  interface FastifyRequest {
    /** Set unless the route is "public". */
    identity: Identity;
    /** Set unless the route is "public" or "user". */
    actor: Actor;
  }
}

export function getInstallationId({headers}: FastifyRequest): string | null {
  const header = headers[INSTALLATION_ID_HEADER];
  return header ? String(header).slice(0, MAX_INSTALLATION_ID_LENGTH) : null;
}

/** Throws a 403 for a user without a store. */
export function requireActor(request: FastifyRequest): Actor {
  return {
    ...requireMember(request.identity),
    installationId: getInstallationId(request),
  };
}

function authorizeMember(
  request: FastifyRequest,
  rule: StoreAccessRule,
): Actor {
  const member = requireActor(request);
  const isWriteByAccountant =
    member.role === 'accountant' && !READ_METHODS.includes(request.method);
  if (isWriteByAccountant || !ROLES_BY_RULE[rule].includes(member.role)) {
    throw new HttpError(
      403,
      'FORBIDDEN',
      `role "${member.role}" may not call ${request.method} ${request.routeOptions.url}`,
    );
  }
  return member;
}

/** Enforces each route's `config.access` before its body is read. A route without one stops start-up. */
export function enforceAccessRules(
  app: FastifyInstance,
  context: ServerContext,
): void {
  app.decorateRequest('identity');
  app.decorateRequest('actor');

  app.addHook('onRoute', ({method, url, config}) => {
    if (!config?.access) {
      throw new Error(`route ${method} ${url} must set config.access`);
    }
  });

  app.addHook('onRequest', async request => {
    const rule = request.routeOptions.config.access ?? 'owner';
    if (rule === 'public') {
      return;
    }
    const [, token] =
      /^Bearer (.+)$/i.exec(request.headers.authorization ?? '') ?? [];
    request.identity = await authenticateToken(context, token);
    if (rule !== 'user') {
      request.actor = authorizeMember(request, rule);
    }
  });
}
