import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Column, EmptyState, Screen} from '../../components';
import {usePlatform} from '../../context/PlatformContext';
import {LeaveStoreButton} from './LeaveStoreButton';
import {SignOutButton} from './SignOutButton';

/** An accountant cannot bill, and the reports that they read are pages of the web app. */
export function AccountantScreen(): ReactElement {
  const {t} = useTranslation('account');
  const {apiUrl} = usePlatform();
  return (
    <Screen
      footer={
        <Column>
          <SignOutButton />
          <LeaveStoreButton />
        </Column>
      }>
      <EmptyState
        icon="laptop-outline"
        title={t('accountant.title')}
        message={t('accountant.message', {url: `${apiUrl}/app/`})}
      />
    </Screen>
  );
}
