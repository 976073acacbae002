import {ClientProvider, type Client} from '@counterfoil/client/app';
import {selectThemePreference} from '@counterfoil/client/features/preferences';
import {redactError} from '@counterfoil/client/services';
import {useAppSelector} from '@counterfoil/client/store';
import {useEffect, type ReactElement} from 'react';
import {StatusBar, useColorScheme} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import {ErrorBoundary} from './components/ErrorBoundary';
import {FeedbackProvider} from './components/feedback/FeedbackProvider';
import {PlatformContext} from './context/PlatformContext';
import {DARK_THEME, LIGHT_THEME, ThemeContext} from './context/ThemeContext';
import {RootNavigator} from './navigation/RootNavigator';
import type {PlatformServices} from './platform/types';
import {TextRasterizerProvider} from './screens/delivery/TextRasterizer';

interface AppProps {
  /** Created by the entry point, because the background task uses it while no screen is mounted. */
  client: Client;
  platform: PlatformServices;
}

export function App({client, platform}: AppProps): ReactElement {
  useEffect(() => {
    client.start();
    platform.backgroundTask
      .schedule(() => client.syncOnce())
      .catch(error =>
        platform.crashReporter.recordError(
          redactError('Scheduling the background task', error),
        ),
      );
    return () => void client.stop();
  }, [client, platform]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <PlatformContext value={platform}>
          <ClientProvider client={client}>
            <ThemedApp platform={platform} />
          </ClientProvider>
        </PlatformContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function ThemedApp({platform}: Pick<AppProps, 'platform'>): ReactElement {
  const preference = useAppSelector(selectThemePreference);
  const systemScheme = useColorScheme();
  const isLight =
    (preference === 'system' ? systemScheme : preference) === 'light';

  useEffect(() => platform.setColorScheme(preference), [platform, preference]);

  return (
    <ThemeContext value={isLight ? LIGHT_THEME : DARK_THEME}>
      <StatusBar barStyle={isLight ? 'dark-content' : 'light-content'} />
      <ErrorBoundary crashReporter={platform.crashReporter}>
        <TextRasterizerProvider>
          <FeedbackProvider>
            <RootNavigator />
          </FeedbackProvider>
        </TextRasterizerProvider>
      </ErrorBoundary>
    </ThemeContext>
  );
}
