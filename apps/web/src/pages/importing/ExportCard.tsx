import {
  useExportOptions,
  type ExportOption,
} from '@counterfoil/client/features/importing';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {IoDownloadOutline} from 'react-icons/io5';
import {useDownload} from '../../hooks/useDownload';
import {Button, Card} from '../../ui';

function ExportRow({label, description, request}: ExportOption): ReactElement {
  const {t} = useTranslation();
  const {download, isDownloading} = useDownload();
  return (
    <li className="flex flex-wrap items-center gap-3 py-3 first:pt-0 last:pb-0">
      <div className="min-w-40 flex-1">
        <p className="font-bold">{label}</p>
        <p className="text-sm text-secondary">{description}</p>
      </div>
      <Button
        icon={IoDownloadOutline}
        aria-label={`${t('actions.download')}: ${label}`}
        isLoading={isDownloading}
        onClick={() => download(request)}>
        {t('actions.download')}
      </Button>
    </li>
  );
}

export function ExportCard(): ReactElement {
  const {t} = useTranslation('importing');
  const options = useExportOptions();
  return (
    <Card title={t('exports.title')}>
      <ul className="divide-y divide-border">
        {options.map(option => (
          <ExportRow key={option.id} {...option} />
        ))}
      </ul>
    </Card>
  );
}
