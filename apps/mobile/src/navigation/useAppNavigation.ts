import {CommonActions, useNavigation} from '@react-navigation/native';
import type {NativeStackNavigationProp} from '@react-navigation/native-stack';
import type {ScreenParams} from './types';

/** The first screen of each tab. The tab's own route name has the suffix "Tab". */
export type TabScreenName =
  'Bill' | 'Items' | 'Customers' | 'Reports' | 'Settings';

export function useAppNavigation(): NativeStackNavigationProp<ScreenParams> {
  return useNavigation();
}

/** Returns a function that switches to a tab and shows its first screen. */
export function useOpenTab(): (screen: TabScreenName) => void {
  const navigation = useAppNavigation();
  return screen =>
    navigation.dispatch(
      CommonActions.navigate(`${screen}Tab`, {screen, pop: true}),
    );
}
