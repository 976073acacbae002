import {
  useOfferDetail,
  type RecipientView,
} from '@counterfoil/client/features/offers';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useParams} from 'react-router';
import {
  Badge,
  Banner,
  Button,
  DataTable,
  Page,
  useConfirm,
  type Column,
} from '../../ui';
import {MessageBubble} from './MessageBubble';

export function OfferDetailPage(): ReactElement {
  const {t} = useTranslation('offers');
  const {offerId = ''} = useParams();
  const detail = useOfferDetail(offerId, useConfirm());
  const {offer, action} = detail;
  const columns: Column<RecipientView>[] = [
    {
      id: 'name',
      header: t('columns.results'),
      renderCell: ({name, reason}) => (
        <div className="whitespace-normal">
          <p className="font-bold wrap-anywhere">{name}</p>
          <p className="text-secondary">{reason}</p>
        </div>
      ),
    },
    {
      id: 'status',
      header: t('columns.status'),
      width: 150,
      renderCell: ({badge}) => <Badge tone={badge.tone}>{badge.label}</Badge>,
    },
  ];
  return (
    <Page
      title={t('detail.title')}
      description={offer && `${offer.time} · ${offer.results}`}
      badge={
        offer && <Badge tone={offer.badge.tone}>{offer.badge.label}</Badge>
      }
      backTo="/offers"
      layout="fill"
      actions={
        action && (
          <Button
            variant={action.isDestructive ? 'danger' : 'primary'}
            isLoading={action.isRunning}
            onClick={action.run}>
            {action.label}
          </Button>
        )
      }>
      {detail.actionErrorMessage && (
        <Banner tone="danger">{detail.actionErrorMessage}</Banner>
      )}
      {detail.pauseMessage && (
        <Banner tone="warning">{detail.pauseMessage}</Banner>
      )}
      {offer && <MessageBubble message={offer.message} />}
      <DataTable
        label={t('columns.results')}
        columns={columns}
        rows={detail.recipients}
        getRowKey={recipient => recipient.customerId}
        error={detail.error}
        onRetry={detail.refetch}
        empty={null}
      />
    </Page>
  );
}
