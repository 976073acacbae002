import {useCurrentStore} from '@counterfoil/client/features/catalog';
import {useFormatters} from '@counterfoil/client/features/formatting';
import {TALLY_FILES, type TallyFile} from '@counterfoil/domain/accounting';
import type {ReactElement} from 'react';
import {useForm, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {IoDownloadOutline} from 'react-icons/io5';
import {useDownload} from '../../hooks/useDownload';
import {Banner, Button, Dialog, TextField, TONE_CLASSES} from '../../ui';
import {useBookRange} from './useBookRange';

function TallyStep({
  file,
  company,
}: {
  file: TallyFile;
  company: string;
}): ReactElement {
  const {t} = useTranslation('accounting');
  const {range} = useBookRange();
  const {download, isDownloading} = useDownload();
  const title = t(`tally.files.${file}.title`);
  return (
    <li className="flex items-center gap-3 py-3">
      <span
        aria-hidden
        className={`grid size-8 shrink-0 place-items-center rounded-full font-black ${TONE_CLASSES.accent}`}>
        {TALLY_FILES.indexOf(file) + 1}
      </span>
      <div className="min-w-0 grow">
        <p className="font-bold">{title}</p>
        <p className="text-secondary">{t(`tally.files.${file}.hint`)}</p>
      </div>
      <Button
        icon={IoDownloadOutline}
        aria-label={t('tally.download', {title})}
        isLoading={isDownloading}
        onClick={() =>
          download({
            url: `/accounts/tally/${file}`,
            params: {...range, company},
          })
        }>
        XML
      </Button>
    </li>
  );
}

export function TallyDialog({onClose}: {onClose: () => void}): ReactElement {
  const {t} = useTranslation('accounting');
  const {formatDate} = useFormatters();
  const {range} = useBookRange();
  const {control} = useForm({defaultValues: {company: useCurrentStore().name}});
  const company = useWatch({control, name: 'company'});
  return (
    <Dialog
      title={t('tally.title')}
      description={t('tally.description', {
        from: formatDate(range.from),
        to: formatDate(range.to),
      })}
      onClose={onClose}>
      <TextField
        control={control}
        name="company"
        label={t('tally.company')}
        maxLength={200}
      />
      <ol className="divide-y divide-secondary/15">
        {TALLY_FILES.map(file => (
          <TallyStep key={file} file={file} company={company} />
        ))}
      </ol>
      <Banner tone="warning">{t('tally.warning')}</Banner>
    </Dialog>
  );
}
