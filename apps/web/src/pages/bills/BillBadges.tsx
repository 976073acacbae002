import type {Bill} from '@counterfoil/domain/schemas';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {IoCheckmarkCircle, IoCloseCircle, IoCloudUpload} from 'react-icons/io5';
import {Badge} from '../../ui';

export function BillBadges({
  bill: {status, syncState},
}: {
  bill: Bill;
}): ReactElement {
  const {t} = useTranslation('bills');
  return (
    <span className="inline-flex flex-wrap gap-1">
      {status === 'cancelled' && (
        <Badge tone="danger" icon={IoCloseCircle}>
          {t('status.cancelled')}
        </Badge>
      )}
      {syncState === 'local' && (
        <Badge tone="warning" icon={IoCloudUpload}>
          {t('status.unsynced')}
        </Badge>
      )}
      {status === 'completed' && syncState === 'synced' && (
        <Badge tone="success" icon={IoCheckmarkCircle}>
          {t('status.completed')}
        </Badge>
      )}
    </span>
  );
}
