import {setImmediate as waitForMicrotasks} from 'node:timers/promises';
import {describe, expect, it} from 'vitest';
import {createOfflineClient, sellItem} from '../../../../test/support/client';
import {selectStore} from '../features/catalog';
import errors from '../locales/en/errors.json';
import {syncNow} from '../sync';
import {api, getErrorMessage, LIVE_TAG, sendRequest} from '.';

const {getLiveBills, renameStore} = api.injectEndpoints({
  endpoints: build => ({
    getLiveBills: build.query({
      query: () => ({url: '/bills'}),
      providesTags: [LIVE_TAG],
    }),
    renameStore: build.mutation({
      query: ({id, name}) => ({
        url: `/stores/${id}`,
        method: 'PATCH',
        data: {name},
      }),
      extraOptions: {awaitsSync: true},
    }),
  }),
}).endpoints;

it('fetches a live query again after a change to the store', async () => {
  const {dispatch, getState, items, services} = await createOfflineClient();
  await dispatch(getLiveBills.initiate());
  const {id} = await dispatch(sellItem(items[0]));

  await dispatch(syncNow());
  services.clock.advanceBy(200);
  await waitForMicrotasks();

  expect(getLiveBills.select()(getState()).data.rows).toMatchObject([{id}]);
});

it('resolves an awaitsSync mutation after the device has its change', async () => {
  const {dispatch, getState, shop} = await createOfflineClient();

  await dispatch(renameStore.initiate({id: shop.store.id, name: 'Renamed'}));

  expect(selectStore(getState()).name).toBe('Renamed');
});

describe('the message for a failed request', () => {
  it.each([
    [null, errors.codes.NETWORK],
    [429, errors.statuses[429]],
    [503, errors.server],
    [418, errors.unknown],
  ])('depends on the status %s', async (status, expectedMessage) => {
    const {client, dispatch, server} = await createOfflineClient();
    server.isUnreachable = status === null;
    server.failNextRequest('GET /bills', status);

    const error = await dispatch(sendRequest({url: '/bills'})).catch(
      cause => cause,
    );

    expect(getErrorMessage(error, client.i18n.getFixedT('en', 'errors'))).toBe(
      expectedMessage,
    );
  });
});
