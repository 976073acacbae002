import {
  useOfferList,
  type OfferView,
} from '@counterfoil/client/features/offers';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {IoAdd, IoMegaphoneOutline} from 'react-icons/io5';
import {
  Badge,
  ButtonLink,
  DataTable,
  EmptyState,
  Page,
  TwoLineCell,
  type Column,
} from '../../ui';

export function OffersPage(): ReactElement {
  const {t} = useTranslation('offers');
  const list = useOfferList();
  const columns: Column<OfferView>[] = [
    {
      id: 'text',
      header: t('detail.title'),
      renderCell: offer => (
        <TwoLineCell primary={offer.text} secondary={offer.time} />
      ),
    },
    {
      id: 'results',
      header: t('columns.results'),
      width: 300,
      hideBelow: 'md',
      renderCell: offer => offer.results,
    },
    {
      id: 'status',
      header: t('columns.status'),
      width: 140,
      renderCell: ({badge}) => <Badge tone={badge.tone}>{badge.label}</Badge>,
    },
  ];
  const newOfferLink = (
    <ButtonLink to="/offers/new" variant="primary" icon={IoAdd}>
      {t('newOffer')}
    </ButtonLink>
  );
  return (
    <Page
      title={t('title')}
      layout="fill"
      actions={list.rows?.length ? newOfferLink : null}>
      <DataTable
        {...list}
        label={t('title')}
        columns={columns}
        getRowKey={offer => offer.id}
        getRowLink={offer => `/offers/${offer.id}`}
        empty={
          <EmptyState
            icon={IoMegaphoneOutline}
            title={t('emptyTitle')}
            message={t('emptyMessage')}
            action={newOfferLink}
          />
        }
      />
    </Page>
  );
}
