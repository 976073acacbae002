import {
  useImportReview,
  type ImportStepProps,
} from '@counterfoil/client/features/importing';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {IoCheckmark} from 'react-icons/io5';
import {
  Banner,
  Button,
  Card,
  DiscardGuard,
  ErrorBanner,
  Field,
  Page,
  SkeletonRows,
} from '../../ui';
import {ChoiceGrid} from './ChoiceGrid';
import {PreviewCard} from './PreviewCard';
import {IssueList, OutcomeFigures} from './summaryParts';

export function ReviewStep({file, wizard}: ImportStepProps): ReactElement {
  const {t} = useTranslation('importing');
  const review = useImportReview(file, wizard.markConfirmed);
  const {summary, defaultPrice} = review;
  return (
    <Page
      title={file.name}
      description={file.description}
      actions={
        <>
          <Button onClick={wizard.reset}>{t('file.chooseAnother')}</Button>
          <Button
            variant="primary"
            icon={IoCheckmark}
            disabled={!review.canConfirm}
            isLoading={review.isConfirming || review.isPreviewing}
            onClick={review.confirm}>
            {review.confirmLabel}
          </Button>
        </>
      }>
      <ErrorBanner error={review.error} onRetry={review.retryPreview} />
      {summary && <OutcomeFigures counts={summary.counts} />}
      {review.questions.length > 0 && (
        <Card title={t('review.questions')} className="ring-2 ring-accent">
          <ChoiceGrid choices={review.questions} />
        </Card>
      )}
      {review.columnNotes.map(note => (
        <Banner key={note} tone="accent">
          {note}
        </Banner>
      ))}
      {summary ? (
        <>
          <PreviewCard table={review.table} />
          <IssueList issues={summary.issues} />
        </>
      ) : (
        review.isPreviewing && <SkeletonRows />
      )}
      <Card title={t('columns.title')} description={t('columns.description')}>
        <ChoiceGrid choices={review.columnChoices} />
      </Card>
      <Card title={t('settings.title')} description={t('settings.description')}>
        <ChoiceGrid choices={review.optionChoices}>
          {defaultPrice && (
            <Field
              label={t('settings.defaultPrice')}
              hint={t('settings.defaultPriceHint')}
              errorMessage={defaultPrice.error}>
              {attributes => (
                <input
                  {...attributes}
                  className="control tabular-nums"
                  inputMode="decimal"
                  value={defaultPrice.text}
                  onChange={event => defaultPrice.setText(event.target.value)}
                />
              )}
            </Field>
          )}
        </ChoiceGrid>
      </Card>
      <DiscardGuard />
    </Page>
  );
}
