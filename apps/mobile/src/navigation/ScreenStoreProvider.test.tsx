import {configureStore} from '@reduxjs/toolkit';
import {act, renderHook} from '@testing-library/react-native';
import {Provider, useSelector} from 'react-redux';
import {
  deferUnfocusedUpdates,
  ScreenStoreProvider,
  useDeferredScreenUpdates,
} from './ScreenStoreProvider';

function subscribeToStore({isFocused}) {
  const store = deferUnfocusedUpdates(
    configureStore({reducer: (_state, {type}) => type}),
    () => isFocused,
  );
  const listener = jest.fn();
  return {store, listener, unsubscribe: store.subscribe(listener)};
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('notifies a focused screen synchronously', () => {
  const {store, listener} = subscribeToStore({isFocused: true});

  store.dispatch({type: 'first'});

  expect(listener).toHaveBeenCalledTimes(1);
});

it('gives an unfocused screen the current state, and notifies it once per frame', () => {
  const {store, listener} = subscribeToStore({isFocused: false});

  for (const callCount of [0, 1]) {
    store.dispatch({type: 'first'});
    store.dispatch({type: 'second'});
    expect(store.getState()).toBe('second');
    expect(listener).toHaveBeenCalledTimes(callCount);

    jest.runAllTimers();
    expect(listener).toHaveBeenCalledTimes(callCount + 1);
  }
});

it('does not notify a screen that has unmounted', () => {
  const {store, listener, unsubscribe} = subscribeToStore({isFocused: false});

  store.dispatch({type: 'first'});
  unsubscribe();
  jest.runAllTimers();

  expect(listener).not.toHaveBeenCalled();
});

it('defers the updates of a focused screen only while it is leaving', () => {
  const store = configureStore({reducer: (_state, {type}) => type});
  store.dispatch({type: 'first'});
  const navigation = {isFocused: () => true};
  const {result, rerender} = renderHook(
    (isLeaving: boolean) => {
      useDeferredScreenUpdates(isLeaving);
      return useSelector((state: string) => state.toUpperCase());
    },
    {
      initialProps: true,
      wrapper: ({children}) => (
        <Provider store={store}>
          <ScreenStoreProvider navigation={navigation}>
            {children}
          </ScreenStoreProvider>
        </Provider>
      ),
    },
  );

  act(() => void store.dispatch({type: 'second'}));
  expect(result.current).toBe('FIRST');
  act(() => jest.runAllTimers());
  expect(result.current).toBe('SECOND');

  rerender(false);
  act(() => void store.dispatch({type: 'third'}));
  expect(result.current).toBe('THIRD');
});
