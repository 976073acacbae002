import {
  useImportResult,
  type ImportStepProps,
} from '@counterfoil/client/features/importing';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {IoDownloadOutline} from 'react-icons/io5';
import {saveFile} from '../../platform/saveFile';
import {
  Banner,
  Button,
  ButtonLink,
  ErrorBanner,
  Page,
  Progress,
} from '../../ui';
import {SkippedRowsCard} from './SkippedRowsCard';
import {IssueList, OutcomeFigures} from './summaryParts';

export function ResultStep({file, wizard}: ImportStepProps): ReactElement {
  const {t} = useTranslation(['importing', 'common']);
  const result = useImportResult(file, (fileName, text) =>
    saveFile(fileName, text, 'text/csv'),
  );
  return (
    <Page
      title={file.name}
      description={file.description}
      actions={
        !result.isRunning && (
          <>
            <Button onClick={wizard.reset}>{t('result.importAnother')}</Button>
            <ButtonLink variant="primary" to={`/${file.kind}`}>
              {t('common:actions.done')}
            </ButtonLink>
          </>
        )
      }>
      <Banner
        tone={result.tone}
        action={
          result.hasSkippedRows && (
            <Button
              size="small"
              icon={IoDownloadOutline}
              isLoading={result.isSavingSkippedRows}
              onClick={result.saveSkippedRows}>
              {t('result.saveSkipped')}
            </Button>
          )
        }>
        {result.message}
      </Banner>
      {result.isRunning && (
        <Progress
          label={t('file.title')}
          value={result.processedRowCount}
          max={file.rowCount}
        />
      )}
      <ErrorBanner error={result.error} />
      {result.summary && (
        <>
          <OutcomeFigures counts={result.summary.counts} />
          <IssueList issues={result.summary.issues} />
        </>
      )}
      {result.hasSkippedRows && <SkippedRowsCard importId={file.id} />}
    </Page>
  );
}
