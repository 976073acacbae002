import {shallowEqual} from 'react-redux';
import type {Unsubscribe} from '../platform';
import type {AppStore, RootState} from '../store';

/** Like useEffect: runs effect now and whenever a selected value changes, after the previous run's cleanup. */
export function watchState<Values extends object>(
  store: AppStore,
  selectValues: (state: RootState) => Values,
  runEffect: (values: Values) => Unsubscribe | void,
): Unsubscribe {
  let values = selectValues(store.getState());
  let cleanUp = runEffect(values);
  const unsubscribe = store.subscribe(() => {
    const nextValues = selectValues(store.getState());
    if (!shallowEqual(values, nextValues)) {
      values = nextValues;
      cleanUp?.();
      cleanUp = runEffect(values);
    }
  });
  return () => {
    unsubscribe();
    cleanUp?.();
  };
}
