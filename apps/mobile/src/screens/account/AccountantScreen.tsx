import {selectStore} from '@counterfoil/client/features/catalog';
import {selectEmail} from '@counterfoil/client/features/session';
import {useAppSelector} from '@counterfoil/client/store';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Column, EmptyState, Screen} from '../../components';
import {usePlatform} from '../../context/PlatformContext';
import {LeaveStoreButton} from './LeaveStoreButton';
import {SignOutButton} from './SignOutButton';

/** An accountant cannot bill, and the reports that they read are pages of the web app. */
export function AccountantScreen(): ReactElement {
  const {t} = useTranslation(['account', 'common']);
  const {apiUrl, sharing} = usePlatform();
  const store = useAppSelector(selectStore);
  const email = useAppSelector(selectEmail);
  const url = `${apiUrl}/app/`;
  return (
    <Screen
      title={store?.name ?? t('common:appName')}
      subtitle={email ?? undefined}
      footer={
        <Column>
          <SignOutButton />
          <LeaveStoreButton />
        </Column>
      }>
      <EmptyState
        icon="laptop-outline"
        title={t('accountant.title')}
        message={t('accountant.message', {url})}
        action={{
          icon: 'share-social-outline',
          label: t('accountant.share'),
          onPress: () => sharing.shareText(url),
        }}
      />
    </Screen>
  );
}
