import type {ImportWizard} from '@counterfoil/client/features/importing';
import type {ImportKind} from '@counterfoil/domain/importing';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  AppText,
  Button,
  Card,
  Column,
  ErrorBanner,
  IconBox,
  OfflineBanner,
  Screen,
  Section,
  SegmentedControl,
} from '../../../components';
import {usePlatform} from '../../../context/PlatformContext';
import {ExportList} from './ExportList';

interface UploadStepProps {
  wizard: ImportWizard;
  initialKind: ImportKind;
}

export function UploadStep({
  wizard,
  initialKind,
}: UploadStepProps): ReactElement {
  const {t} = useTranslation('importing');
  const {files} = usePlatform();
  const [kind, setKind] = useState(initialKind);
  const [pickerError, setPickerError] = useState<unknown>();
  const isUploading = wizard.uploadProgress !== null;

  async function uploadPickedFile(): Promise<void> {
    setPickerError(undefined);
    const file = await files.pickSpreadsheet().catch(setPickerError);
    if (file) {
      await wizard.upload(kind, file);
    }
  }

  return (
    <Screen title={t('title')}>
      <OfflineBanner />
      <Section title={t('file.kind')}>
        <SegmentedControl
          options={wizard.kindOptions}
          value={kind}
          onChange={setKind}
        />
      </Section>
      <Card>
        <Column align="center">
          <IconBox name="cloud-upload-outline" />
          <AppText variant="strong" align="center">
            {wizard.limitsText}
          </AppText>
          <AppText variant="caption" align="center">
            {t('file.sources')}
          </AppText>
        </Column>
        <ErrorBanner error={pickerError ?? wizard.errorMessage} />
        <Button
          icon="document-outline"
          label={t(isUploading ? 'file.reading' : 'file.choose')}
          isLoading={isUploading}
          onPress={uploadPickedFile}
        />
      </Card>
      <ExportList />
    </Screen>
  );
}
