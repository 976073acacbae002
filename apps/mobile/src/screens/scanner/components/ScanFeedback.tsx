import {
  reportScanResult,
  SCAN_TONES,
  type ScanResult,
} from '@counterfoil/client/features/scanner';
import {selectIsOwner} from '@counterfoil/client/features/session';
import {useAppSelector} from '@counterfoil/client/store';
import type {ScannedCode} from '@counterfoil/domain/barcodes';
import type {Item} from '@counterfoil/domain/schemas';
import {
  useImperativeHandle,
  useState,
  type ReactElement,
  type Ref,
} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner, Button, useToast} from '../../../components';
import {usePlatform} from '../../../context/PlatformContext';
import {useAppNavigation, useOpenForResult} from '../../../navigation';

/** A QR code can hold thousands of characters. */
const MAX_DISPLAYED_CODE_LENGTH = 60;

export interface ScanHandlers {
  onScan: (code: ScannedCode) => ScanResult;
  /** Lets an owner create an item for an unknown code. It is called after the scanner has closed. */
  onItemCreated?: (item: Item) => void;
}

export interface ScanFeedbackHandle {
  handleScan(code: ScannedCode): void;
}

interface ScanFeedbackProps extends ScanHandlers {
  ref: Ref<ScanFeedbackHandle>;
  /** Shown until the first scan. */
  hint?: string;
}

interface Scan {
  code: string;
  status: ScanResult['status'];
  message: string;
}

/** Holds the result of the latest scan, so that a scan does not render the camera and the rest of the screen again. */
export function ScanFeedback({
  ref,
  hint,
  onScan,
  onItemCreated,
}: ScanFeedbackProps): ReactElement {
  const {t} = useTranslation('scanner');
  const {vibrate} = usePlatform();
  const showToast = useToast();
  const navigation = useAppNavigation();
  const openForResult = useOpenForResult();
  const isOwner = useAppSelector(selectIsOwner);
  const [lastScan, setLastScan] = useState<Scan | null>(null);
  useImperativeHandle(ref, () => ({handleScan}));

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
    <>
      {lastScan ? (
        <Banner tone={SCAN_TONES[lastScan.status]} message={lastScan.message} />
      ) : (
        hint !== undefined && (
          <Banner tone="neutral" icon="scan-outline" message={hint} />
        )
      )}
      {lastScan?.status === 'unknown' && isOwner && onItemCreated && (
        <Button
          icon="add"
          label={t('createItem')}
          onPress={() => createItem(lastScan.code)}
        />
      )}
    </>
  );
}
