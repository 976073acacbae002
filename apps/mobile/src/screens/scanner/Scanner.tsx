import {
  reportScanResult,
  SCAN_TONES,
  type ScanResult,
} from '@counterfoil/client/features/scanner';
import {selectIsOwner} from '@counterfoil/client/features/session';
import {useAppSelector} from '@counterfoil/client/store';
import type {ScannedCode} from '@counterfoil/domain/barcodes';
import type {Item} from '@counterfoil/domain/schemas';
import {useState, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner, Button, IconButton, Screen, useToast} from '../../components';
import {usePlatform} from '../../context/PlatformContext';
import {useAppNavigation, useOpenForResult} from '../../navigation';
import {ManualCodeEntry} from './components/ManualCodeEntry';
import {Viewfinder} from './components/Viewfinder';
import {useCameraAccess} from './useCameraAccess';

/** A QR code can hold thousands of characters. */
const MAX_DISPLAYED_CODE_LENGTH = 60;

interface ScannerProps {
  title: string;
  onScan: (code: ScannedCode) => ScanResult;
  /** Lets an owner create an item for an unknown code. It is called after the scanner has closed. */
  onItemCreated?: (item: Item) => void;
  footer?: ReactNode;
}

interface Scan {
  code: string;
  status: ScanResult['status'];
  message: string;
}

/** A screen that scans continuously, with manual entry when the camera cannot be used. */
export function Scanner({
  title,
  onScan,
  onItemCreated,
  footer,
}: ScannerProps): ReactElement {
  const {t} = useTranslation('scanner');
  const {vibrate, openAppSettings} = usePlatform();
  const showToast = useToast();
  const navigation = useAppNavigation();
  const openForResult = useOpenForResult();
  const isOwner = useAppSelector(selectIsOwner);
  const {permission, isVisible} = useCameraAccess();
  const [mode, setMode] = useState<'camera' | 'manual' | 'cameraUnavailable'>(
    'camera',
  );
  const [lastScan, setLastScan] = useState<Scan | null>(null);
  const isManual = permission === 'denied' || mode !== 'camera';

  function describeScan({value}: ScannedCode, result: ScanResult): Scan {
    if (result.status !== 'unknown') {
      return {code: value, status: result.status, message: result.message};
    }
    const code = result.itemCode || value;
    const message = t('notFound', {
      code: code.slice(0, MAX_DISPLAYED_CODE_LENGTH),
    });
    return {code, status: 'unknown', message};
  }

  function handleScan(code: ScannedCode): void {
    const firstResult = onScan(code);
    reportScanResult(firstResult, result => {
      const scan = describeScan(code, result);
      if (scan.status !== 'pending') {
        vibrate(scan.status === 'accepted' ? 'success' : 'failure');
      }
      if (result === firstResult || navigation.isFocused()) {
        setLastScan(scan);
      } else {
        showToast(scan.message, SCAN_TONES[scan.status]);
      }
    });
  }

  async function createItem(code: string): Promise<void> {
    const item = await openForResult('ItemForm', {code});
    if (item) {
      navigation.goBack();
      onItemCreated?.(item);
    }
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
      {permission === 'granted' && !isManual && (
        <>
          <Viewfinder
            isActive={isVisible}
            onScan={handleScan}
            onUnavailable={() => setMode('cameraUnavailable')}
          />
          {!lastScan && (
            <Banner tone="neutral" icon="scan-outline" message={t('aim')} />
          )}
        </>
      )}
      {isManual && <ManualCodeEntry onScan={handleScan} />}
      {lastScan && (
        <Banner tone={SCAN_TONES[lastScan.status]} message={lastScan.message} />
      )}
      {lastScan?.status === 'unknown' && isOwner && onItemCreated && (
        <Button
          icon="add"
          label={t('createItem')}
          onPress={() => createItem(lastScan.code)}
        />
      )}
    </Screen>
  );
}
