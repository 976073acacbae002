import {useReturnedBill} from '@counterfoil/client/features/returns';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {IoReceiptOutline} from 'react-icons/io5';
import {Navigate, useParams} from 'react-router';
import {
  Button,
  Card,
  EmptyState,
  ErrorState,
  Page,
  SkeletonRows,
} from '../../ui';
import {CreditNoteLoader} from './CreditNotePage';
import {ReturnEditor} from './ReturnEditor';

function NewReturn({billId}: {billId: string}): ReactElement {
  const {t} = useTranslation(['returns', 'common']);
  const {bill, blocker, error, retry} = useReturnedBill(billId);
  // The result is not in the URL, so that a reload does not print the credit note again.
  const [creditNoteId, setCreditNoteId] = useState<string>();
  const [isExchangeStarted, setIsExchangeStarted] = useState(false);

  if (isExchangeStarted) {
    return <Navigate to="/counter" replace />;
  }
  if (creditNoteId) {
    return <CreditNoteLoader isNew creditNoteId={creditNoteId} />;
  }
  if (bill) {
    return (
      <ReturnEditor
        bill={bill}
        onRefunded={setCreditNoteId}
        onExchangeStarted={() => setIsExchangeStarted(true)}
      />
    );
  }
  const placeholder = error ? (
    <ErrorState error={error} onRetry={retry} />
  ) : (
    <SkeletonRows />
  );
  return (
    <Page title={t('new')} backTo="/returns/new">
      <Card isPadded={false}>
        {blocker ? (
          <EmptyState
            {...blocker}
            icon={IoReceiptOutline}
            tone="warning"
            action={
              retry && (
                <Button onClick={retry}>{t('common:actions.retry')}</Button>
              )
            }
          />
        ) : (
          placeholder
        )}
      </Card>
    </Page>
  );
}

export function NewReturnPage(): ReactElement {
  const {billId = ''} = useParams();
  return <NewReturn key={billId} billId={billId} />;
}
