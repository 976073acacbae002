import type {Bill} from '@counterfoil/domain/schemas';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Badge, Row} from '../../../components';

interface BillBadgesProps {
  bill: Bill;
  hasReturn: boolean;
  /** Adds a badge to a synced bill too. */
  showsSynced?: boolean;
}

export function BillBadges({
  bill,
  hasReturn,
  showsSynced,
}: BillBadgesProps): ReactElement {
  const {t} = useTranslation('bills');
  return (
    <Row gap="xs" wrap>
      {bill.status === 'cancelled' && (
        <Badge
          tone="danger"
          icon="close-circle"
          label={t('status.cancelled')}
        />
      )}
      {hasReturn && (
        <Badge tone="warning" icon="arrow-undo" label={t('status.returned')} />
      )}
      {bill.syncState === 'local' && (
        <Badge
          tone="warning"
          icon="cloud-upload"
          label={t('status.unsynced')}
        />
      )}
      {bill.syncState === 'synced' && showsSynced && (
        <Badge tone="success" icon="cloud-done" label={t('status.synced')} />
      )}
    </Row>
  );
}
