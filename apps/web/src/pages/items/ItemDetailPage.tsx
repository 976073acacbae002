import {useFormatters} from '@counterfoil/client/features/formatting';
import {
  selectCanAddVariants,
  useItem,
  useItemDetails,
} from '@counterfoil/client/features/items';
import {selectRole} from '@counterfoil/client/features/session';
import {useAppSelector} from '@counterfoil/client/store';
import type {Item} from '@counterfoil/domain/schemas';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  IoAdd,
  IoCreateOutline,
  IoCubeOutline,
  IoPricetagsOutline,
  IoSwapVertical,
} from 'react-icons/io5';
import {useParams} from 'react-router';
import {
  Badge,
  Button,
  ButtonLink,
  Card,
  EmptyState,
  KeyValueList,
  Page,
  useToast,
} from '../../ui';
import {AdjustmentDialog} from '../stock/AdjustmentDialog';
import {ItemFormDialog} from './ItemFormDialog';
import {StockBadge} from './StockBadge';
import {StockMovesCard} from './StockMovesCard';

function SummaryCard({item}: {item: Item}): ReactElement {
  const {t} = useTranslation('items');
  const {formatMoney} = useFormatters();
  const details = useItemDetails(item);
  return (
    <Card>
      <div className="mb-4 flex flex-wrap items-start justify-between gap-2 border-b pb-4">
        <div>
          <p className="text-2xl font-black tabular-nums">
            {formatMoney(item.price)}
          </p>
          <p className="text-secondary">
            {t(item.priceIncludesTax ? 'detail.withTax' : 'detail.plusTax')}
          </p>
        </div>
        <StockBadge item={item} />
      </div>
      <KeyValueList rows={details} />
    </Card>
  );
}

function OwnerActions({item}: {item: Item}): ReactElement {
  const {t} = useTranslation(['items', 'stock']);
  const [openDialog, setOpenDialog] = useState<
    'form' | 'variants' | 'adjustment' | null
  >(null);
  const showToast = useToast();
  const canAddVariants = useAppSelector(state =>
    selectCanAddVariants(state, item),
  );
  const closeDialog = (): void => setOpenDialog(null);
  return (
    <>
      <ButtonLink
        icon={IoPricetagsOutline}
        to={`/items/labels?itemId=${item.id}`}>
        {t('tools.labels')}
      </ButtonLink>
      {item.stockTracking !== 'none' && (
        <Button
          icon={IoSwapVertical}
          onClick={() => setOpenDialog('adjustment')}>
          {t('stock:adjust.title')}
        </Button>
      )}
      {canAddVariants && (
        <Button icon={IoAdd} onClick={() => setOpenDialog('variants')}>
          {t('variants.add')}
        </Button>
      )}
      <Button
        variant="primary"
        icon={IoCreateOutline}
        onClick={() => setOpenDialog('form')}>
        {t('form.editTitle')}
      </Button>
      {openDialog === 'form' && (
        <ItemFormDialog
          item={item}
          onSaved={closeDialog}
          onClose={closeDialog}
        />
      )}
      {openDialog === 'variants' && (
        <ItemFormDialog
          sourceItem={item}
          onSaved={() => {
            closeDialog();
            showToast(t('saved'));
          }}
          onClose={closeDialog}
        />
      )}
      {openDialog === 'adjustment' && (
        <AdjustmentDialog item={item} onClose={closeDialog} />
      )}
    </>
  );
}

export function ItemDetailPage(): ReactElement {
  const {t} = useTranslation('items');
  const item = useItem(useParams().itemId);
  const role = useAppSelector(selectRole);

  if (!item) {
    return (
      <Page title={t('fields.item')} backTo="/items">
        <EmptyState
          icon={IoCubeOutline}
          title={t('detail.notFound')}
          message={t('detail.notFoundHint')}
        />
      </Page>
    );
  }

  return (
    <Page
      title={item.name}
      backTo="/items"
      badge={!item.active && <Badge>{t('filters.inactive')}</Badge>}
      actions={role === 'owner' && <OwnerActions item={item} />}>
      <div className="grid items-start gap-4 lg:grid-cols-[23rem_1fr]">
        <SummaryCard item={item} />
        {role !== 'biller' && <StockMovesCard item={item} />}
      </div>
    </Page>
  );
}
