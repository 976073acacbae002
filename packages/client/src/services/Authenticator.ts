import {
  TOKEN_TRANSPORT_HEADER,
  type AuthResponse,
  type Member,
} from '@counterfoil/domain/schemas';
import type {AxiosInstance, AxiosRequestConfig} from 'axios';
import {jwtDecode} from 'jwt-decode';
import {createMutex} from '../concurrency';
import type {SignOutReason} from '../features/session/sessionSlice';
import type {ClientServices, Clock} from '../platform';
import {ClientError, toApiError} from './errors';

const EXPIRY_MARGIN_MS = 30_000;

interface AuthenticatorOptions extends Pick<
  ClientServices,
  'secretStore' | 'tabs'
> {
  /** An instance without credentials. */
  http: AxiosInstance;
  clock: Clock;
  isSignedIn(): boolean;
  onMemberRefreshed(member: Member | null): Promise<void>;
  onSessionEnded(reason: SignOutReason): Promise<void>;
}

function createSignedOutError(): ClientError {
  return new ClientError('SIGNED_OUT', 'The session of this request has ended');
}

/** Holds the tokens and calls the /auth routes. */
export class Authenticator {
  private readonly runExclusively = createMutex();
  private accessToken: {value: string; expiresAt: number} | null = null;
  private pendingRefresh: Promise<string> | null = null;
  private sessionNumber = 0;

  constructor(private readonly options: AuthenticatorOptions) {}

  /** Returns the request options of a route that issues or reads the refresh token. */
  getTransportConfig(): AxiosRequestConfig {
    return this.options.secretStore
      ? {}
      : {headers: {[TOKEN_TRANSPORT_HEADER]: 'cookie'}, withCredentials: true};
  }

  /** Returns a function that throws once the current session has ended. */
  captureSession(): () => void {
    const {sessionNumber} = this;
    return () => {
      if (sessionNumber !== this.sessionNumber) {
        throw createSignedOutError();
      }
    };
  }

  /** Returns a token that has not expired and is not refusedToken. Concurrent callers share one refresh. */
  async getAccessToken(refusedToken?: string): Promise<string> {
    // This also blocks the cookie of a browser whose sign-out has not reached the server.
    if (!this.options.isSignedIn()) {
      throw createSignedOutError();
    }
    const {accessToken} = this;
    if (
      accessToken &&
      accessToken.value !== refusedToken &&
      accessToken.expiresAt > this.options.clock.now()
    ) {
      return accessToken.value;
    }
    this.pendingRefresh ??= this.refreshTokens().finally(() => {
      this.pendingRefresh = null;
    });
    return this.pendingRefresh;
  }

  async requestCode(email: string): Promise<void> {
    await this.options.http.post('/auth/code', {email});
  }

  verifyCode(email: string, code: string): Promise<AuthResponse> {
    return this.runWithTokenLock(async () => {
      const response = await this.post('/auth/verify', {email, code});
      this.resetSession();
      await this.saveTokens(response);
      return response;
    });
  }

  async saveTokens({accessToken, refreshToken}: AuthResponse): Promise<void> {
    // The lifetime is used rather than exp itself, because the device's clock may be wrong.
    const {exp = 0, iat = 0} = jwtDecode(accessToken);
    const lifetimeMs = (exp - iat) * 1000 - EXPIRY_MARGIN_MS;
    this.accessToken = {
      value: accessToken,
      expiresAt: this.options.clock.now() + lifetimeMs,
    };
    if (refreshToken) {
      await this.options.secretStore?.set('refreshToken', refreshToken);
    }
  }

  /** Forgets the access token and fails the requests in flight. */
  resetSession(): void {
    this.sessionNumber += 1;
    this.accessToken = null;
  }

  /** Deletes the refresh token and revokes it on the server, unless someone has signed in since the call. */
  revokeRefreshToken(): Promise<void> {
    const assertSameSession = this.captureSession();
    return this.runWithTokenLock(async () => {
      assertSameSession();
      const {secretStore} = this.options;
      const refreshToken = await secretStore?.get('refreshToken');
      await secretStore?.remove('refreshToken');
      if (refreshToken !== null) {
        await this.post('/auth/logout', {refreshToken});
      }
    });
  }

  async detectRemovedMember(error: unknown): Promise<void> {
    if (toApiError(error).code === 'MEMBER_REMOVED') {
      await this.options.onSessionEnded('removed');
    }
  }

  private async refreshTokens(): Promise<string> {
    const assertSameSession = this.captureSession();
    try {
      const {member, accessToken} = await this.runWithTokenLock(async () => {
        assertSameSession();
        const response = await this.requestRefresh();
        assertSameSession();
        await this.saveTokens(response);
        return response;
      });
      await this.options.onMemberRefreshed(member);
      assertSameSession();
      return accessToken;
    } catch (error) {
      assertSameSession();
      if (toApiError(error).status === 401) {
        await this.options.onSessionEnded('expired');
      }
      await this.detectRemovedMember(error);
      throw error;
    }
  }

  private async requestRefresh(): Promise<AuthResponse> {
    const refreshToken = await this.options.secretStore?.get('refreshToken');
    if (refreshToken === null) {
      throw new ClientError('SIGNED_OUT', 'secretStore has no refreshToken', {
        status: 401,
      });
    }
    return this.post('/auth/refresh', {refreshToken});
  }

  private async post(url: string, body: object): Promise<AuthResponse> {
    const {http} = this.options;
    return (await http.post(url, body, this.getTransportConfig())).data;
  }

  /** Refresh tokens rotate, so one request at a time may use or replace one, across tabs too. */
  private runWithTokenLock<Result>(
    task: () => Promise<Result>,
  ): Promise<Result> {
    const {tabs} = this.options;
    return this.runExclusively(() =>
      tabs ? tabs.runWithRefreshLock(task) : task(),
    );
  }
}
