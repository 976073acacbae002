import {randomUUID} from 'node:crypto';
import {
  DEFAULT_SCALE_LABEL_LAYOUTS,
  getDefaultCapabilities,
} from '@counterfoil/domain/capabilities';
import {
  addDaysToDate,
  getLocalDate,
  type IsoDate,
} from '@counterfoil/domain/dates';
import {calculateGstinCheckCharacter} from '@counterfoil/domain/india';
import type {
  PushRequest,
  PushResponse,
  ShopType,
  Store,
} from '@counterfoil/domain/schemas';
import {Random} from '../../test/simulation/Random';
import {
  createHttpClient,
  type HttpClient,
} from '../../test/support/server/httpClient';
import type {Inbox} from '../inbox/startInbox';
import {getOwnerEmail} from './logins';
import {TRADES} from './trades';
import type {Trade} from './trades/types';

export const HISTORY_DAY_COUNT = 35;

export interface DemoShop {
  trade: Trade;
  store: Store;
  /** Signed in as the owner. */
  api: HttpClient;
  random: Random;
  firstDate: IsoDate;
  today: IsoDate;
}

export function createGstin(stateCode: string, index: number): string {
  const body = `${stateCode}ZZZPZ${String(index).padStart(4, '0')}Z1Z`;
  return body + calculateGstinCheckCharacter(body);
}

export async function pushRows(
  {api}: DemoShop,
  rows: PushRequest,
): Promise<void> {
  const {rejected}: PushResponse = await api.post('/sync/push', rows);
  if (rejected.length > 0) {
    throw new Error(
      `the server rejected demo data: ${JSON.stringify(rejected[0])}`,
    );
  }
}

export async function createDemoShop(
  apiUrl: string,
  inbox: Inbox,
  shopType: ShopType,
): Promise<DemoShop> {
  const trade = TRADES[shopType];
  const email = getOwnerEmail(shopType);
  const createApi = ({accessToken}: {accessToken: string}): HttpClient =>
    createHttpClient(apiUrl, {authorization: `Bearer ${accessToken}`});

  const publicApi = createHttpClient(apiUrl);
  const [code] = await Promise.all([
    inbox.waitForCode(email),
    publicApi.post('/auth/code', {email}),
  ]);
  const created = await createApi(
    await publicApi.post('/auth/verify', {email, code}),
  ).post('/stores', {
    name: trade.name,
    taxId: createGstin('33', 1),
    state: 'Tamil Nadu',
    currency: 'INR',
  });
  const api = createApi(created);
  const store: Store = await api.patch(`/stores/${created.store.id}`, {
    shopType,
    capabilities: getDefaultCapabilities(shopType),
    scaleLabelLayouts: DEFAULT_SCALE_LABEL_LAYOUTS,
    address: '14 Bazaar Street, Mylapore, Chennai 600004',
    upiId: 'demo@example',
    smsEnabled: true,
  });
  const today = getLocalDate(new Date(), store.timeZone);
  return {
    trade,
    store,
    api,
    random: new Random(1),
    firstDate: addDaysToDate(today, -HISTORY_DAY_COUNT),
    today,
  };
}

export interface DemoCounter {
  id: string;
  counterCode: string;
  billCount: number;
  creditNoteCount: number;
}

export async function createCounter(
  {api}: DemoShop,
  name: string,
): Promise<DemoCounter> {
  const id = randomUUID();
  await api.post('/counters', {id, name});
  const {counterCode} = await api.post(`/counters/${id}/claim`, {
    installationId: randomUUID(),
  });
  return {id, counterCode, billCount: 0, creditNoteCount: 0};
}
