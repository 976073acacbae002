import {configureStore} from '@reduxjs/toolkit';
import {deferUnfocusedUpdates} from './ScreenStoreProvider';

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
