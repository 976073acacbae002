import type {AxiosAdapter} from 'axios';
import type {TranslationLoader, Translations} from '../locales';

export type Unsubscribe = () => void;

export interface KeyValueStorage {
  getAllKeys(): Promise<string[]>;
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  /** Writes every entry or none, and resolves only once they are durable. */
  setMany(entries: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
}

export type SecretKey = 'refreshToken' | 'deviceMarker';

/** Storage that a backup does not copy to another device, such as the keychain. */
export interface SecretStore {
  get(key: SecretKey): Promise<string | null>;
  set(key: SecretKey, value: string): Promise<void>;
  remove(key: SecretKey): Promise<void>;
}

/** A condition that the client takes as true until the listener receives false. */
export interface StatusSource {
  subscribe(listener: (value: boolean) => void): Unsubscribe;
}

export interface CrashReporter {
  recordError(error: Error): void;
  setUserId(userId: string | null): void;
}

/** Coordinates the browser tabs that share one storage and one refresh cookie. */
export interface TabCoordinator {
  /** Resolves to whether this tab got the lock. If not, onAcquiredLater runs once it does. */
  requestWriterLock(onAcquiredLater: () => void): Promise<boolean>;
  runWithRefreshLock<Result>(task: () => Promise<Result>): Promise<Result>;
  /** Notifies the other tabs' listeners, not this tab's. */
  announceSessionChange(): void;
  subscribeToSessionChanges(listener: () => void): Unsubscribe;
}

export interface Clock {
  /** The device's uncorrected time, in epoch milliseconds. */
  now(): number;
  /** Returns a function that cancels the timer. */
  setTimer(callback: () => void, delayMs: number): () => void;
}

export interface SocketOptions {
  apiUrl: string;
  getAccessToken(): Promise<string>;
  onConnected(): void;
  onStoreChanged(): void;
}

/** Keeps a socket connected until the returned function is called. */
export type SocketConnector = (options: SocketOptions) => Unsubscribe;

/** What an app hands to createClient. */
export interface ClientServices {
  apiUrl: string;
  storage: KeyValueStorage;
  /** Null in a browser, where the refresh token is an HttpOnly cookie. */
  secretStore: SecretStore | null;
  network: StatusSource;
  foreground: StatusSource;
  crashReporter: CrashReporter;
  tabs?: TabCoordinator;
  /** A BCP 47 tag that selects the language until the user chooses one. */
  deviceLanguage?: string;
  loadTranslations?: TranslationLoader;
  clock?: Clock;
  createId?: () => string;
  httpAdapter?: AxiosAdapter;
  connectSocket?: SocketConnector;
}

export interface BaseClientServices extends ClientServices {
  defaultTranslations: Translations;
  connectSocket: SocketConnector;
}
