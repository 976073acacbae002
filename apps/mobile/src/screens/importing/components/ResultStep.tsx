import {
  useImportResult,
  type ImportStepProps,
} from '@counterfoil/client/features/importing';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner, Button, ErrorBanner, Screen} from '../../../components';
import {useShareFile} from '../../delivery';
import {IssueList, OutcomeCounts} from './summaryParts';

export function ResultStep({file, wizard}: ImportStepProps): ReactElement {
  const {t} = useTranslation(['importing', 'common']);
  const navigation = useNavigation();
  const shareFile = useShareFile();
  const result = useImportResult(file, (fileName, text) =>
    shareFile(fileName, text, 'text/csv'),
  );
  return (
    <Screen
      title={file.name}
      subtitle={file.description}
      footer={
        <Button
          label={t('common:actions.done')}
          isLoading={result.isRunning}
          onPress={navigation.goBack}
        />
      }>
      <Banner tone={result.tone} message={result.message} />
      {result.summary && <OutcomeCounts counts={result.summary.counts} />}
      <ErrorBanner error={result.error} />
      {result.hasSkippedRows && (
        <Button
          variant="secondary"
          icon="download-outline"
          label={t('result.saveSkipped')}
          isLoading={result.isSavingSkippedRows}
          onPress={result.saveSkippedRows}
        />
      )}
      {result.summary && <IssueList issues={result.summary.issues} />}
      {!result.isRunning && (
        <Button
          variant="ghost"
          label={t('result.importAnother')}
          onPress={wizard.reset}
        />
      )}
    </Screen>
  );
}
