import {
  useImportReview,
  type ImportChoice,
  type ImportStepProps,
} from '@counterfoil/client/features/importing';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  AppText,
  Banner,
  Button,
  ErrorBanner,
  LabeledInput,
  Screen,
  Section,
  Select,
  useDiscardGuard,
} from '../../../components';
import {PreviewRows} from './PreviewRows';
import {IssueList, OutcomeCounts} from './summaryParts';

function ChoiceList({choices}: {choices: ImportChoice[]}): ReactElement[] {
  return choices.map(({id, value, onChange, ...choice}) => (
    <Select
      key={id}
      {...choice}
      value={value || null}
      onChange={selected => onChange(selected ?? '')}
    />
  ));
}

export function ReviewStep({file, wizard}: ImportStepProps): ReactElement {
  const {t} = useTranslation('importing');
  const review = useImportReview(file, wizard.markConfirmed);
  const {summary, defaultPrice} = review;
  useDiscardGuard(true);
  return (
    <Screen
      title={file.name}
      subtitle={file.description}
      footer={
        <>
          <ErrorBanner error={review.error} onRetry={review.retryPreview} />
          <Button
            icon="checkmark"
            label={review.confirmLabel}
            disabled={!review.canConfirm}
            isLoading={review.isConfirming || review.isPreviewing}
            onPress={review.confirm}
          />
        </>
      }>
      {summary && <OutcomeCounts counts={summary.counts} />}
      {review.questions.length > 0 && (
        <Section title={t('review.questions')}>
          <ChoiceList choices={review.questions} />
        </Section>
      )}
      {review.columnNotes.map(note => (
        <Banner key={note} tone="accent" message={note} />
      ))}
      {summary && (
        <>
          <PreviewRows table={review.table} />
          <IssueList issues={summary.issues} />
        </>
      )}
      <Section title={t('columns.title')}>
        <AppText variant="caption">{t('columns.description')}</AppText>
        <ChoiceList choices={review.columnChoices} />
      </Section>
      <Section title={t('settings.title')}>
        <AppText variant="caption">{t('settings.description')}</AppText>
        <ChoiceList choices={review.optionChoices} />
        {defaultPrice && (
          <LabeledInput
            label={t('settings.defaultPrice')}
            hint={t('settings.defaultPriceHint')}
            error={defaultPrice.error ?? undefined}
            keyboardType="decimal-pad"
            value={defaultPrice.text}
            onChangeText={defaultPrice.setText}
          />
        )}
      </Section>
      <Button
        variant="secondary"
        label={t('file.chooseAnother')}
        onPress={wizard.reset}
      />
    </Screen>
  );
}
