import {useCreditNote} from '@counterfoil/client/features/returns';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useParams} from 'react-router';
import {Card, ErrorState, Page, SkeletonRows} from '../../ui';
import {CreditNoteView} from './CreditNoteView';

interface CreditNoteLoaderProps {
  creditNoteId: string;
  isNew?: boolean;
}

export function CreditNoteLoader({
  creditNoteId,
  isNew,
}: CreditNoteLoaderProps): ReactElement {
  const {t} = useTranslation('returns');
  const {detail, error, retry} = useCreditNote(creditNoteId);
  return detail ? (
    <CreditNoteView {...detail} isNew={isNew} />
  ) : (
    <Page title={t('fields.creditNote')} backTo="/returns">
      <Card isPadded={false}>
        {error ? (
          <ErrorState error={error} onRetry={retry} />
        ) : (
          <SkeletonRows />
        )}
      </Card>
    </Page>
  );
}

export function CreditNotePage(): ReactElement {
  const {creditNoteId = ''} = useParams();
  return <CreditNoteLoader creditNoteId={creditNoteId} />;
}
