import {useAppDispatch, useAppSelector} from '@counterfoil/client/store';
import {selectSyncStatus, syncNow} from '@counterfoil/client/sync';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {IoCloudDownloadOutline, IoCloudOfflineOutline} from 'react-icons/io5';
import {Button, EmptyState} from '../ui';
import {SignOutButton} from './SignOutButton';
import {Splash} from './Splash';

export function FirstSyncState(): ReactElement {
  const {t} = useTranslation(['account', 'common']);
  const dispatch = useAppDispatch();
  const syncStatus = useAppSelector(selectSyncStatus);
  const hasFailed = syncStatus === 'offline' || syncStatus === 'failed';
  return (
    <Splash>
      <EmptyState
        icon={hasFailed ? IoCloudOfflineOutline : IoCloudDownloadOutline}
        tone={hasFailed ? 'warning' : 'accent'}
        title={t(hasFailed ? 'loadingStore.failedTitle' : 'loadingStore.title')}
        message={t(hasFailed ? 'loadingStore.failed' : 'loadingStore.message')}
        action={
          <>
            <Button
              variant="primary"
              isLoading={!hasFailed}
              onClick={() => dispatch(syncNow())}>
              {t(hasFailed ? 'common:actions.retry' : 'common:states.loading')}
            </Button>
            <SignOutButton />
          </>
        }
      />
    </Splash>
  );
}
