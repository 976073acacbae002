import {randomInt, randomUUID} from 'node:crypto';
import {createHttpAdapter} from '../support/client/createHttpAdapter';
import {HttpFailure, ROUTES} from './routes';
import {StandInStore} from './StandInStore';

const ACCESS_TOKEN_TTL_SECONDS = 900;
const UUID = /[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}/;

/** A small in-memory server with the API's core routes. Give httpAdapter and connectSocket to a client. */
export class StandInServer {
  members = [];
  /** Every request that arrived, as {route, query, body}. */
  requests = [];
  isSmsGatewayDown = false;
  /** While true, requests fail as they do without a network. */
  isUnreachable = false;
  now = () => Date.now();
  private shopsById = new Map();
  private codesByEmail = new Map();
  private sessionsByAccessToken = new Map();
  private grantsByRefreshToken = new Map();
  private faults = [];
  private sockets = new Set();

  httpAdapter = createHttpAdapter(request => this.handleRequest(request));

  connectSocket = socket => {
    this.sockets.add(socket);
    return () => this.sockets.delete(socket);
  };

  /** Answers the next request to route, such as "POST /sync/push", with status and without handling it. */
  failNextRequest(route, status) {
    this.faults.push({route, status});
  }

  /** Handles the next request to route, and loses its response. */
  dropNextResponse(route) {
    this.faults.push({route, isResponseLost: true});
  }

  /** Handles the next request to route, and delays its response until the returned function is called. */
  delayNextResponse(route) {
    let releaseResponse;
    const delay = new Promise(resolve => (releaseResponse = resolve));
    this.faults.push({route, delay});
    return releaseResponse;
  }

  /** Makes every access token issued so far get a 401. */
  expireAccessTokens() {
    this.sessionsByAccessToken.clear();
  }

  countRequests(route) {
    return this.requests.filter(request => request.route === route).length;
  }

  getCode(email) {
    return this.codesByEmail.get(email);
  }

  addStore(store) {
    const shop = new StandInStore(store);
    this.shopsById.set(store.id, shop);
    return shop;
  }

  addMember(storeId, {email, role}) {
    const existing = this.findMember(email);
    const member = existing ?? {id: randomUUID(), userId: randomUUID(), email};
    if (!existing) {
      this.members.push(member);
    }
    return Object.assign(member, {storeId, role, active: true});
  }

  removeMember(memberId) {
    this.members.find(({id}) => id === memberId).active = false;
  }

  issueCode(email) {
    this.codesByEmail.set(email, String(randomInt(100_000, 1_000_000)));
  }

  verifyCode({email, code}) {
    if (!code || this.getCode(email) !== code) {
      throw new HttpFailure(401, 'INVALID_CODE');
    }
    this.codesByEmail.delete(email);
    return this.startSession(email);
  }

  startSession(email) {
    return this.issueTokens({email, usedGeneration: 0, isRevoked: false}, 0);
  }

  /** A token stays valid until one of a later generation is used. */
  refreshTokens(refreshToken) {
    const {session, generation} =
      this.grantsByRefreshToken.get(refreshToken) ?? {};
    this.authenticateUser(
      generation >= session?.usedGeneration ? session : null,
    );
    session.usedGeneration = generation;
    return this.issueTokens(session, generation + 1);
  }

  revokeToken(refreshToken) {
    const grant = this.grantsByRefreshToken.get(refreshToken);
    if (grant) {
      grant.session.isRevoked = true;
    }
  }

  private issueTokens(session, generation) {
    const iat = Math.floor(this.now() / 1000);
    const claims = {
      jti: randomUUID(),
      iat,
      exp: iat + ACCESS_TOKEN_TTL_SECONDS,
    };
    const accessToken = `e30.${Buffer.from(JSON.stringify(claims)).toString('base64url')}.`;
    const refreshToken = randomUUID();
    this.sessionsByAccessToken.set(accessToken, session);
    this.grantsByRefreshToken.set(refreshToken, {session, generation});
    const member = this.findMember(session.email);
    return {accessToken, refreshToken, member: member?.active ? member : null};
  }

  private findMember(email) {
    return this.members.find(member => member.email === email);
  }

  private authenticateUser(session) {
    if (!session || session.isRevoked) {
      throw new HttpFailure(401, 'UNAUTHORIZED');
    }
    const {email} = session;
    const member = this.findMember(email);
    if (member && !member.active) {
      throw new HttpFailure(403, 'MEMBER_REMOVED');
    }
    return {email, member, shop: this.shopsById.get(member?.storeId)};
  }

  private authorizeRequest(access, authorization = '') {
    if (access === 'public') {
      return {};
    }
    const accessToken = authorization.replace('Bearer ', '');
    const caller = this.authenticateUser(
      this.sessionsByAccessToken.get(accessToken),
    );
    if (access !== 'user' && !caller.member) {
      throw new HttpFailure(403, 'STORE_REQUIRED');
    }
    if (access === 'owner' && caller.member.role !== 'owner') {
      throw new HttpFailure(403, 'FORBIDDEN');
    }
    return caller;
  }

  private runHandler(route, {headers, ...request}) {
    const access = Object.keys(ROUTES).find(rule => route in ROUTES[rule]);
    if (!access) {
      throw new HttpFailure(404, 'NOT_FOUND');
    }
    const caller = this.authorizeRequest(access, headers.authorization);
    const body = ROUTES[access][route]({server: this, ...caller, ...request});
    if (caller.shop && request.method !== 'GET') {
      this.sockets.forEach(socket => socket.onStoreChanged());
    }
    return {status: body ? 200 : 204, text: body ? JSON.stringify(body) : ''};
  }

  private async handleRequest({method, url, headers, text}) {
    if (this.isUnreachable) {
      return null;
    }
    const route = `${method} ${url.pathname.replace(UUID, ':id')}`;
    const query = Object.fromEntries(url.searchParams);
    const body = text ? JSON.parse(text) : {};
    this.requests.push({route, query, body});
    const fault = this.faults.find(candidate => candidate.route === route);
    this.faults = this.faults.filter(candidate => candidate !== fault);
    try {
      if (fault?.status) {
        throw new HttpFailure(fault.status, 'INJECTED_FAULT');
      }
      const id = UUID.exec(url.pathname)?.[0];
      const response = this.runHandler(route, {
        method,
        headers,
        id,
        query,
        body,
      });
      await fault?.delay;
      return fault?.isResponseLost ? null : response;
    } catch (error) {
      if (!(error instanceof HttpFailure)) {
        throw error;
      }
      const {status, message} = error;
      return {status, text: JSON.stringify({code: message, message})};
    }
  }
}
