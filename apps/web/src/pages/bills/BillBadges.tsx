import type {Bill} from '@counterfoil/domain/schemas';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  IoArrowUndo,
  IoCheckmarkCircle,
  IoCloseCircle,
  IoCloudUpload,
} from 'react-icons/io5';
import {Badge} from '../../ui';

export function BillBadges({
  bill: {status, syncState},
  hasReturn,
}: {
  bill: Bill;
  hasReturn: boolean;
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
      {hasReturn && (
        <Badge tone="warning" icon={IoArrowUndo}>
          {t('status.returned')}
        </Badge>
      )}
      {status === 'completed' && syncState === 'synced' && !hasReturn && (
        <Badge tone="success" icon={IoCheckmarkCircle}>
          {t('status.completed')}
        </Badge>
      )}
    </span>
  );
}
