import {useAppDispatch, useAppSelector} from '@counterfoil/client/store';
import {selectSyncStatus, syncNow} from '@counterfoil/client/sync';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator} from 'react-native';
import {Button, EmptyState, Screen} from '../../components';
import {useTheme} from '../../context/ThemeContext';
import {SignOutButton} from './SignOutButton';

export function FirstSyncScreen(): ReactElement {
  const {t} = useTranslation(['account', 'common']);
  const {colors} = useTheme();
  const dispatch = useAppDispatch();
  const status = useAppSelector(selectSyncStatus);
  const hasFailed = status === 'offline' || status === 'failed';
  return (
    <Screen title={t('common:appName')} actions={<SignOutButton isIconOnly />}>
      <EmptyState
        icon={hasFailed ? 'cloud-offline-outline' : 'cloud-download-outline'}
        tone={hasFailed ? 'warning' : 'accent'}
        title={t(hasFailed ? 'loadingStore.failedTitle' : 'loadingStore.title')}
        message={t(hasFailed ? 'loadingStore.failed' : 'loadingStore.message')}>
        {hasFailed ? (
          <Button
            icon="refresh"
            label={t('common:actions.retry')}
            onPress={() => dispatch(syncNow())}
          />
        ) : (
          <ActivityIndicator size="large" color={colors.accentText} />
        )}
      </EmptyState>
    </Screen>
  );
}
