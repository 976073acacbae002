import {
  useExportOptions,
  type ExportOption,
} from '@counterfoil/client/features/importing';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator} from 'react-native';
import {Icon, ListRow, RowGroup, Section} from '../../../components';
import {useShareDownload} from '../../delivery';

function ExportRow({option}: {option: ExportOption}): ReactElement {
  const {download, isDownloading} = useShareDownload();
  return (
    <ListRow
      title={option.label}
      subtitle={option.description}
      trailing={
        isDownloading ? (
          <ActivityIndicator />
        ) : (
          <Icon name="share-outline" color="accentText" />
        )
      }
      disabled={isDownloading}
      onPress={() => download(option.request)}
    />
  );
}

export function ExportList(): ReactElement {
  const {t} = useTranslation('importing');
  const options = useExportOptions();
  return (
    <Section title={t('exports.title')}>
      <RowGroup>
        {options.map(option => (
          <ExportRow key={option.id} option={option} />
        ))}
      </RowGroup>
    </Section>
  );
}
