import {useImportWizard} from '@counterfoil/client/features/importing';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Page} from '../../ui';
import {ExportCard} from './ExportCard';
import {ResultStep} from './ResultStep';
import {ReviewStep} from './ReviewStep';
import {UploadCard} from './UploadCard';

export function ImportPage(): ReactElement {
  const {t} = useTranslation('importing');
  const wizard = useImportWizard();
  const {file} = wizard;
  if (file) {
    const Step = wizard.isConfirmed ? ResultStep : ReviewStep;
    return <Step file={file} wizard={wizard} />;
  }
  return (
    <Page title={t('title')} description={t('description')}>
      <div className="grid items-start gap-4 xl:grid-cols-[3fr_2fr]">
        <UploadCard wizard={wizard} />
        <ExportCard />
      </div>
    </Page>
  );
}
