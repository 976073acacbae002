import {useClient} from '@counterfoil/client/app';
import {selectIsCatalogLoaded} from '@counterfoil/client/features/catalog';
import {
  selectRole,
  selectSessionStage,
} from '@counterfoil/client/features/session';
import {
  selectBootStatus,
  useAppSelector,
  type RootState,
} from '@counterfoil/client/store';
import {DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Column} from '../components';
import {FatalError} from '../components/ErrorBoundary';
import {Logo} from '../components/Logo';
import {useTheme} from '../context/ThemeContext';
import {AccountantScreen} from '../screens/account/AccountantScreen';
import {CounterPickScreen} from '../screens/account/CounterPickScreen';
import {CreateStoreScreen} from '../screens/account/CreateStoreScreen';
import {FirstSyncScreen} from '../screens/account/FirstSyncScreen';
import {SignInScreen} from '../screens/account/SignInScreen';
import {HomeTabs} from './HomeTabs';

const ROOT_SCREENS = {
  SignIn: SignInScreen,
  CreateStore: CreateStoreScreen,
  Accountant: AccountantScreen,
  FirstSync: FirstSyncScreen,
  CounterPick: CounterPickScreen,
  Home: HomeTabs,
};

const Stack = createNativeStackNavigator();

function selectRootScreenName(state: RootState): keyof typeof ROOT_SCREENS {
  const stage = selectSessionStage(state);
  if (stage === 'signedOut') {
    return 'SignIn';
  }
  if (stage === 'needsStore') {
    return 'CreateStore';
  }
  if (selectRole(state) === 'accountant') {
    return 'Accountant';
  }
  if (!selectIsCatalogLoaded(state)) {
    return 'FirstSync';
  }
  return stage === 'needsCounter' ? 'CounterPick' : 'Home';
}

export function RootNavigator(): ReactElement {
  const {t} = useTranslation('account');
  const client = useClient();
  const {isDark, colors} = useTheme();
  const bootStatus = useAppSelector(selectBootStatus);
  const screenName = useAppSelector(selectRootScreenName);

  if (bootStatus === 'storageError') {
    return (
      <FatalError
        title={t('storageError.title')}
        message={t('storageError.message')}
        onRetry={() => client.start()}
      />
    );
  }
  if (bootStatus === 'loading') {
    return (
      <Column
        flex
        align="center"
        justify="center"
        style={{backgroundColor: colors.background}}>
        <Logo size={96} />
      </Column>
    );
  }
  return (
    <NavigationContainer
      theme={{
        ...DefaultTheme,
        dark: isDark,
        colors: {
          ...colors,
          primary: colors.accentText,
          notification: colors.button,
        },
      }}>
      <Stack.Navigator screenOptions={{headerShown: false, animation: 'fade'}}>
        <Stack.Screen name={screenName} component={ROOT_SCREENS[screenName]} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
