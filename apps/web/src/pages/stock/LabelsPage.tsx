import {useItem} from '@counterfoil/client/features/items';
import {usePurchase} from '@counterfoil/client/features/purchases';
import {listPurchaseLabels} from '@counterfoil/domain/labels';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useUrlFilters} from '../../hooks/urlState';
import {ErrorState, Page, SkeletonRows} from '../../ui';
import {LabelEditor} from './LabelEditor';

function PurchaseLabelEditor({purchaseId}: {purchaseId: string}): ReactElement {
  const {purchase, error, onRetry} = usePurchase(purchaseId);
  if (purchase) {
    return <LabelEditor initialEntries={listPurchaseLabels(purchase.lines)} />;
  }
  return error ? (
    <ErrorState error={error} onRetry={onRetry} />
  ) : (
    <SkeletonRows />
  );
}

export function LabelsPage(): ReactElement {
  const {t} = useTranslation('items');
  const [{itemId, purchaseId}] = useUrlFilters({itemId: '', purchaseId: ''});
  const item = useItem(itemId);
  return (
    <Page title={t('tools.labels')} backTo="/items">
      {purchaseId ? (
        <PurchaseLabelEditor purchaseId={purchaseId} />
      ) : (
        <LabelEditor initialEntries={item ? [{itemId, count: 1}] : []} />
      )}
    </Page>
  );
}
