import {createAction, type Reducer, type UnknownAction} from '@reduxjs/toolkit';
import type {RootState} from './types';

/** "store" is saved per store id and "device" once. "memory" is not saved, and resets when the store changes. */
export type SliceScope = 'store' | 'device' | 'memory';
export type SliceStates = Record<string, unknown>;
export type RegisteredSlicesState = Record<SliceScope, SliceStates>;

interface RegistrableSlice<State> {
  name: string;
  reducer: Reducer<State>;
  getInitialState(): State;
}

interface Registration {
  scope: SliceScope;
  reducer: Reducer<unknown>;
  getState(slices: RegisteredSlicesState): unknown;
}

const registrationsByName = new Map<string, Registration>();

export const slicesLoaded =
  createAction<Partial<RegisteredSlicesState>>('slices/loaded');

/**
 * Adds a feature's slice to the store and returns the selector of its state.
 * slice.name is its storage key. The stored state of a slice whose module has
 * not loaded yet is kept.
 */
export function registerSlice<State>(
  slice: RegistrableSlice<State>,
  scope: SliceScope,
): (state: RootState) => State {
  const initialState = slice.getInitialState();
  const getState = (slices: RegisteredSlicesState): State =>
    slice.name in slices[scope]
      ? (slices[scope][slice.name] as State)
      : initialState;
  registrationsByName.set(slice.name, {
    scope,
    reducer: slice.reducer as Reducer<unknown>,
    getState,
  });
  return state => getState(state.slices);
}

export function registeredSlicesReducer(
  slices: RegisteredSlicesState = {store: {}, device: {}, memory: {}},
  action: UnknownAction,
): RegisteredSlicesState {
  if (slicesLoaded.match(action)) {
    return {...slices, ...action.payload};
  }
  let nextSlices = slices;
  registrationsByName.forEach(({scope, reducer, getState}, name) => {
    const state = getState(slices);
    const nextState = reducer(state, action);
    if (nextState !== state) {
      nextSlices = {
        ...nextSlices,
        [scope]: {...nextSlices[scope], [name]: nextState},
      };
    }
  });
  return nextSlices;
}
