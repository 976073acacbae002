import {formatCounterLetters} from '@counterfoil/domain/billing';
import {buildStore} from '../support/builders';

export class HttpFailure extends Error {
  status;

  constructor(status, code) {
    super(code);
    this.status = status;
  }
}

function requireRow(shop, table, id) {
  if (!shop[table].has(id)) {
    throw new HttpFailure(404, 'NOT_FOUND');
  }
  return shop[table].get(id);
}

function createPatchHandler(table) {
  return ({shop, id, body}) =>
    shop.saveRow(table, {...requireRow(shop, table, id), ...body});
}

function requireGateway(server) {
  if (server.isSmsGatewayDown) {
    throw new HttpFailure(502, 'SMS_GATEWAY_FAILED');
  }
}

function listBills({shop, query: {from = '', to = '9999', counterId}}) {
  const rows = [...shop.bills.values()]
    .filter(bill => bill.businessDate >= from && bill.businessDate <= to)
    .filter(bill => !counterId || bill.counterId === counterId)
    .map(({lines, ...bill}) => ({
      ...bill,
      hasReturn: shop.getCreditNotes(bill.id).length > 0,
    }))
    .reverse();
  return {rows, nextCursor: null, totals: null};
}

/** Handlers by access rule and route. A handler that returns nothing answers 204. */
export const ROUTES = {
  public: {
    'GET /health': () => undefined,
    'POST /auth/code': ({server, body}) => void server.issueCode(body.email),
    'POST /auth/verify': ({server, body}) => server.verifyCode(body),
    'POST /auth/refresh': ({server, body}) =>
      server.refreshTokens(body.refreshToken),
    'POST /auth/logout': ({server, body}) =>
      void server.revokeToken(body.refreshToken),
  },
  user: {
    'POST /stores': ({server, email, member, body}) => {
      if (member) {
        throw new HttpFailure(409, 'ALREADY_MEMBER');
      }
      const {store} = server.addStore(buildStore(body));
      server.addMember(store.id, {email, role: 'owner'});
      return {store, ...server.startSession(email)};
    },
  },
  member: {
    'POST /counters/:id/claim': ({shop, id, body}) =>
      shop.claimSeries(requireRow(shop, 'counters', id), body.installationId),
    'POST /sync/push': ({shop, body, member}) => shop.pushRows(body, member),
    'GET /sync/pull': ({server, shop, query, member}) => ({
      ...shop.pullRows(query, member),
      databaseEpoch: 'stand-in',
      serverTime: new Date(server.now()).toISOString(),
    }),
    'GET /bills': listBills,
    'GET /bills/:id': ({shop, id}) => ({
      ...requireRow(shop, 'bills', id),
      creditNotes: shop.getCreditNotes(id),
    }),
    'POST /bills/:id/sms': ({server, shop, id}) => {
      const smsState = server.isSmsGatewayDown ? 'failed' : 'sent';
      shop.saveRow('bills', {...requireRow(shop, 'bills', id), smsState});
      requireGateway(server);
      return {smsState};
    },
  },
  owner: {
    'PATCH /stores/:id': ({shop, body}) =>
      (shop.store = {...shop.store, ...body}),
    'GET /members': ({server, shop}) => ({
      rows: server.members.filter(
        ({storeId, active}) => active && storeId === shop.store.id,
      ),
    }),
    'POST /members': ({server, shop, body}) =>
      server.addMember(shop.store.id, body),
    'DELETE /members/:id': ({server, id}) => server.removeMember(id),
    'POST /tax-rates': ({shop, body}) => shop.saveRow('taxRates', body),
    'PATCH /tax-rates/:id': createPatchHandler('taxRates'),
    'POST /counters': ({shop, body}) =>
      shop.counters.get(body.id) ??
      shop.saveRow('counters', {
        ...body,
        code: formatCounterLetters(shop.counters.size),
        active: true,
        lastSeenAt: null,
      }),
    'PATCH /counters/:id': createPatchHandler('counters'),
    'POST /offers': ({server, body}) => {
      requireGateway(server);
      return {
        ...body,
        sentAt: new Date(server.now()).toISOString(),
        state: 'sent',
      };
    },
  },
};
