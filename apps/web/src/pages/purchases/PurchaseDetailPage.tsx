import {usePurchase} from '@counterfoil/client/features/purchases';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {IoPricetagsOutline, IoReturnUpBackOutline} from 'react-icons/io5';
import {useParams} from 'react-router';
import {Button, ButtonLink, ErrorState, Page, SkeletonRows} from '../../ui';
import {PurchaseBody} from './PurchaseBody';
import {PurchaseReturnDialog} from './PurchaseReturnDialog';

export function PurchaseDetailPage(): ReactElement {
  const {t} = useTranslation(['purchases', 'items']);
  const {purchaseId = ''} = useParams();
  const {purchase, error, onRetry, canPrintLabels, canReturn} =
    usePurchase(purchaseId);
  const [isReturning, setIsReturning] = useState(false);

  if (!purchase) {
    return (
      <Page title={t('kinds.purchase')} backTo="/purchases">
        {error ? (
          <ErrorState error={error} onRetry={onRetry} />
        ) : (
          <SkeletonRows />
        )}
      </Page>
    );
  }

  return (
    <Page
      title={t(`kinds.${purchase.kind}`)}
      description={purchase.supplier}
      backTo="/purchases"
      actions={
        <>
          {canPrintLabels && (
            <ButtonLink
              icon={IoPricetagsOutline}
              to={`/items/labels?purchaseId=${purchaseId}`}>
              {t('items:tools.labels')}
            </ButtonLink>
          )}
          {canReturn && (
            <Button
              icon={IoReturnUpBackOutline}
              onClick={() => setIsReturning(true)}>
              {t('return.title')}
            </Button>
          )}
        </>
      }>
      <PurchaseBody purchase={purchase} />
      {isReturning && (
        <PurchaseReturnDialog
          purchase={purchase}
          onClose={() => setIsReturning(false)}
        />
      )}
    </Page>
  );
}
