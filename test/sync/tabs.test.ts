import {selectItemById} from '@counterfoil/client/features/catalog';
import {
  saveItem,
  selectUnsyncedBillCount,
} from '@counterfoil/client/features/outbox';
import {
  claimCounter,
  selectSessionStage,
  signOut,
} from '@counterfoil/client/features/session';
import {sendRequest} from '@counterfoil/client/services';
import {selectIsWriter} from '@counterfoil/client/store';
import {syncNow} from '@counterfoil/client/sync';
import {afterAll, beforeEach, describe, expect, it} from 'vitest';
import {sellItem, signInClient} from '../support/client';
import {createTestStore, startTestServer, waitUntil} from '../support/server';
import {syncDevices} from './devices';
import {FakeBrowser} from './FakeBrowser';

const server = await startTestServer();
let browser;
let item;
let firstTab;
let secondTab;

beforeEach(async () => {
  const shop = await createTestStore(server);
  item = await shop.addItem({stockQty: '10'});
  browser = new FakeBrowser(server);
  firstTab = await browser.openTab();
  await signInClient(firstTab, server, shop.owner.email);
  await firstTab.dispatch(claimCounter(shop.counter.id));
  secondTab = await browser.openTab();
});
afterAll(server.close);

describe('a tab without the writer lock', () => {
  it('cannot bill', async () => {
    await expect(secondTab.dispatch(sellItem(item))).rejects.toMatchObject({
      code: 'NOT_WRITER',
    });
  });

  it('sends an item edit to the server without writing storage', async () => {
    const {writeCount} = browser.storage;

    await secondTab.dispatch(saveItem({...item, name: 'Edited'}));

    expect(selectItemById(secondTab.getState(), item.id).name).toBe('Edited');
    expect(browser.storage.writeCount).toBe(writeCount);
  });

  it('continues the queue and the sequence after it takes the lock', async () => {
    await Promise.all(
      [1, 2, 3, 4, 5].map(() => firstTab.dispatch(sellItem(item))),
    );

    await firstTab.client.stopWriting();
    browser.releaseWriterLock();
    await waitUntil(() => selectIsWriter(secondTab.getState()));

    expect((await secondTab.dispatch(sellItem(item))).billNo).toBe(
      'INV-A-00006',
    );
    expect(selectUnsyncedBillCount(secondTab.getState())).toBe(6);
    await expect(firstTab.dispatch(sellItem(item))).rejects.toThrow(
      'writer lock',
    );
  });
});

it('keeps both tabs signed in when they refresh together', async () => {
  for (let round = 0; round < 3; round += 1) {
    server.clock.advanceBy(20 * 60_000);

    const results = await Promise.all(
      [firstTab, secondTab].map(tab => tab.dispatch(syncNow())),
    );

    expect(results).toEqual([true, true]);
  }
});

describe('an offline sign-out', () => {
  beforeEach(async () => {
    await syncDevices(secondTab);
    browser.connection.isUnreachable = true;
    await firstTab.dispatch(signOut());
    await waitUntil(
      () => selectSessionStage(secondTab.getState()) === 'signedOut',
    );
  });

  it('stops every tab, and a new one, from using the cookie', async () => {
    const newTab = await browser.openTab();

    for (const {dispatch} of [firstTab, secondTab, newTab]) {
      await expect(
        dispatch(sendRequest({url: '/bills'})),
      ).rejects.toMatchObject({code: 'SIGNED_OUT'});
    }
  });

  it('reaches the server at the next start', async () => {
    await Promise.all([firstTab.client.stop(), secondTab.client.stop()]);
    browser.connection.isUnreachable = false;

    const {getState} = await browser.openTab();
    await waitUntil(() => !getState().session.isLogoutPending);

    expect(browser.connection.requestedPaths.at(-1)).toBe('/auth/logout');
  });
});
