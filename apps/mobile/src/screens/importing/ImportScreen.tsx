import {useImportWizard} from '@counterfoil/client/features/importing';
import type {ReactElement} from 'react';
import type {ScreenProps} from '../../navigation';
import {ResultStep} from './components/ResultStep';
import {ReviewStep} from './components/ReviewStep';
import {UploadStep} from './components/UploadStep';

export function ImportScreen({route}: ScreenProps<'Import'>): ReactElement {
  const wizard = useImportWizard();
  if (!wizard.file) {
    return (
      <UploadStep wizard={wizard} initialKind={route.params?.kind ?? 'items'} />
    );
  }
  const Step = wizard.isConfirmed ? ResultStep : ReviewStep;
  return <Step file={wizard.file} wizard={wizard} />;
}
