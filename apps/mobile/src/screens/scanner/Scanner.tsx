import type {ScannedCode} from '@counterfoil/domain/barcodes';
import {useRef, useState, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner, IconButton, Screen} from '../../components';
import {usePlatform} from '../../context/PlatformContext';
import {ManualCodeEntry} from './components/ManualCodeEntry';
import {
  ScanFeedback,
  type ScanFeedbackHandle,
  type ScanHandlers,
} from './components/ScanFeedback';
import {Viewfinder} from './components/Viewfinder';
import {useCameraAccess} from './useCameraAccess';

interface ScannerProps extends ScanHandlers {
  title: string;
  footer?: ReactNode;
}

/** A screen that scans continuously, with manual entry when the camera cannot be used. */
export function Scanner({
  title,
  footer,
  ...scanHandlers
}: ScannerProps): ReactElement {
  const {t} = useTranslation('scanner');
  const {openAppSettings} = usePlatform();
  const {permission, isVisible} = useCameraAccess();
  const [mode, setMode] = useState<'camera' | 'manual' | 'cameraUnavailable'>(
    'camera',
  );
  const feedback = useRef<ScanFeedbackHandle>(null);
  const isManual = permission === 'denied' || mode !== 'camera';
  const showsCamera = permission === 'granted' && !isManual;

  function handleScan(code: ScannedCode): void {
    feedback.current?.handleScan(code);
  }

  return (
    <Screen
      title={title}
      footer={footer}
      actions={
        permission === 'granted' && (
          <IconButton
            icon={isManual ? 'camera-outline' : 'keypad-outline'}
            label={t(isManual ? 'useCamera' : 'typeCode')}
            onPress={() => setMode(isManual ? 'camera' : 'manual')}
          />
        )
      }>
      {permission === 'denied' && (
        <Banner
          tone="warning"
          message={t('permissionDenied')}
          action={{label: t('openSettings'), onPress: openAppSettings}}
        />
      )}
      {mode === 'cameraUnavailable' && (
        <Banner tone="warning" message={t('unavailable')} />
      )}
      {showsCamera && (
        <Viewfinder
          isActive={isVisible}
          onScan={handleScan}
          onUnavailable={() => setMode('cameraUnavailable')}
        />
      )}
      {isManual && <ManualCodeEntry onScan={handleScan} />}
      <ScanFeedback
        {...scanHandlers}
        ref={feedback}
        hint={showsCamera ? t('aim') : undefined}
      />
    </Screen>
  );
}
