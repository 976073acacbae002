import type {Bill} from '@counterfoil/domain/schemas';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Badge, Row} from '../../../components';

export function BillBadges({bill}: {bill: Bill}): ReactElement {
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
      {bill.syncState === 'local' ? (
        <Badge
          tone="warning"
          icon="cloud-upload"
          label={t('status.unsynced')}
        />
      ) : (
        <Badge tone="success" icon="cloud-done" label={t('status.synced')} />
      )}
    </Row>
  );
}
