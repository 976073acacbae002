import {warmUpIndexes} from '../features/catalog';
import {completeLogout} from '../features/session';
import type {BaseClientServices, Unsubscribe} from '../platform';
import {api} from '../services';
import type {AppStore, ThunkContext} from '../store';
import {foregroundChanged, networkChanged} from '../sync/syncSlice';
import {watchState} from './watchState';

/** Starts everything that runs while the app is open. Returns a function that stops it. */
export function startListeners(
  store: AppStore,
  {authenticator, crashReporter, persistence, syncLoop}: ThunkContext,
  {apiUrl, network, foreground, connectSocket}: BaseClientServices,
): Unsubscribe {
  syncLoop.start();
  const unsubscribes = [
    network.subscribe(isOnline => {
      const hasReconnected = isOnline && !store.getState().sync.isOnline;
      store.dispatch(networkChanged(isOnline));
      syncLoop.requestSync();
      if (hasReconnected) {
        store.dispatch(api.internalActions.onOnline());
        void store.dispatch(completeLogout());
      }
    }),
    foreground.subscribe(isForeground => {
      store.dispatch(foregroundChanged(isForeground));
      if (isForeground) {
        syncLoop.requestSync();
      }
    }),
    watchState(
      store,
      ({boot, replica}) => [boot.status, boot.isWriter, replica.storeId],
      () => syncLoop.requestSync(),
    ),
    watchState(
      store,
      ({replica, sync}) => ({
        storeId: sync.isOnline && sync.isForeground ? replica.storeId : null,
      }),
      ({storeId}) =>
        storeId
          ? connectSocket({
              apiUrl,
              getAccessToken: () => authenticator.getAccessToken(),
              // Events that were sent while the socket was disconnected are lost.
              onConnected: () => syncLoop.requestSync(),
              onStoreChanged: () => syncLoop.handleStoreChanged(),
            })
          : undefined,
    ),
    watchState(
      store,
      ({session, preferences, slices, sync}) => [
        session,
        preferences,
        slices.device,
        slices.store,
        sync.clockOffsetMs,
      ],
      () => void persistence.saveState(),
    ),
    watchState(
      store,
      ({session}) => ({userId: session.member?.userId ?? null}),
      ({userId}) => crashReporter.setUserId(userId),
    ),
    watchState(
      store,
      ({replica}) => [replica.items.cacheKey],
      () => store.dispatch(warmUpIndexes()),
    ),
  ];
  return () => {
    syncLoop.stop();
    unsubscribes.forEach(unsubscribe => unsubscribe());
  };
}
