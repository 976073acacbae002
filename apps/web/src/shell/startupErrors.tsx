import {useClient} from '@counterfoil/client/app';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {IoLockOpenOutline, IoServerOutline} from 'react-icons/io5';
import {Button, EmptyState} from '../ui';
import {Splash} from './Splash';

export function InsecureContextState(): ReactElement {
  const {t} = useTranslation('web');
  return (
    <Splash>
      <EmptyState
        icon={IoLockOpenOutline}
        tone="warning"
        title={t('insecure.title')}
        message={t('insecure.message')}
      />
    </Splash>
  );
}

export function StorageErrorState(): ReactElement {
  const {t} = useTranslation(['account', 'common']);
  const client = useClient();
  return (
    <Splash>
      <EmptyState
        icon={IoServerOutline}
        tone="danger"
        title={t('storageError.title')}
        message={t('storageError.message')}
        action={
          <Button variant="primary" onClick={() => client.start()}>
            {t('common:actions.retry')}
          </Button>
        }
      />
    </Splash>
  );
}
