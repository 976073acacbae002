import type {StatusSource} from '@counterfoil/client/platform';
import {AppState} from 'react-native';

/** The "inactive" state of iOS, during a system prompt for example, counts as the foreground. */
export const foregroundStatus: StatusSource = {
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', state =>
      listener(state !== 'background'),
    );
    listener(AppState.currentState !== 'background');
    return () => subscription.remove();
  },
};
