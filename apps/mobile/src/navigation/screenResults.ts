import {StackActions, useRoute, type RouteProp} from '@react-navigation/native';
import type {ScreenParams, ScreenResults} from './types';
import {useAppNavigation} from './useAppNavigation';

type OpenForResult = <Name extends keyof ScreenResults>(
  name: Name,
  params?: ScreenParams[Name],
) => Promise<ScreenResults[Name] | undefined>;

type ResultRoute = RouteProp<Record<string, {openerKey?: string} | undefined>>;

// Route params must be serializable, so they carry only the opener's route key.
const resolversByOpenerKey = new Map<string, (result?: unknown) => void>();

/** Returns a function that opens a screen and resolves to its result, or to undefined when the user goes back. */
export function useOpenForResult(): OpenForResult {
  const navigation = useAppNavigation();
  const openerKey = useRoute().key;

  return (name, params) =>
    new Promise(resolve => {
      // The second tap of a double tap arrives after the opener has lost focus.
      if (!navigation.isFocused()) {
        resolve(undefined);
        return;
      }
      const removeFocusListener = navigation.addListener('focus', () =>
        resolveResult(),
      );
      function resolveResult(result?: unknown): void {
        removeFocusListener();
        resolversByOpenerKey.delete(openerKey);
        resolve(result as ScreenResults[typeof name] | undefined);
      }
      resolversByOpenerKey.set(openerKey, resolveResult);
      navigation.dispatch(StackActions.push(name, {...params, openerKey}));
    });
}

/** Returns a function that closes this screen and passes the result to its opener, if one awaits it. */
export function useReturnResult<Name extends keyof ScreenResults>(): (
  result: ScreenResults[Name],
) => void {
  const navigation = useAppNavigation();
  const openerKey = useRoute<ResultRoute>().params?.openerKey;

  return result => {
    if (openerKey) {
      resolversByOpenerKey.get(openerKey)?.(result);
    }
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  };
}
