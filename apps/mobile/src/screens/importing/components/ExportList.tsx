import {
  useExportOptions,
  type ExportOption,
} from '@counterfoil/client/features/importing';
import {downloadFile} from '@counterfoil/client/services';
import {useAppDispatch} from '@counterfoil/client/store';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator} from 'react-native';
import {
  ErrorBanner,
  Icon,
  ListRow,
  RowGroup,
  Section,
} from '../../../components';
import {usePlatform} from '../../../context/PlatformContext';

export function ExportList(): ReactElement {
  const {t} = useTranslation('importing');
  const dispatch = useAppDispatch();
  const {files, sharing} = usePlatform();
  const options = useExportOptions();
  const [pendingId, setPendingId] = useState<ExportOption['id'] | null>(null);
  const [error, setError] = useState<unknown>();

  async function shareExport({id, request}: ExportOption): Promise<void> {
    setPendingId(id);
    setError(undefined);
    try {
      const {fileName, bytes, mimeType} = await dispatch(downloadFile(request));
      const uri = await files.writeCacheFile(fileName, new Uint8Array(bytes));
      await sharing.shareFile({uri, mimeType});
    } catch (caught) {
      setError(caught);
    } finally {
      setPendingId(null);
    }
  }

  return (
    <Section title={t('exports.title')}>
      <ErrorBanner error={error} />
      <RowGroup>
        {options.map(option => (
          <ListRow
            key={option.id}
            title={option.label}
            subtitle={option.description}
            trailing={
              pendingId === option.id ? (
                <ActivityIndicator />
              ) : (
                <Icon name="share-outline" color="accentText" />
              )
            }
            disabled={pendingId !== null}
            onPress={() => shareExport(option)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
