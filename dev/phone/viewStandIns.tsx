import {useEffect, useEffectEvent, type ReactElement} from 'react';
import type {
  DatePickerProps,
  PdfViewProps,
  ScannerViewProps,
} from '../../apps/mobile/src/platform/types';
import {showDialog} from './showDialog';

const FRAME_INTERVAL_MS = 100;

/** Reports a typed code for one frame, and empty frames otherwise. */
export function ScannerStandIn({
  isActive,
  isTorchOn,
  onCodesDetected,
  onReady,
}: ScannerViewProps): ReactElement {
  const reportReady = useEffectEvent(() => onReady({hasTorch: true}));
  const reportEmptyFrame = useEffectEvent(() => onCodesDetected([]));

  useEffect(() => {
    reportReady();
    const timer = setInterval(() => reportEmptyFrame(), FRAME_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  return (
    <div
      style={{
        position: 'absolute',
        inset: 0,
        display: 'grid',
        placeItems: 'center',
        background: isTorchOn ? '#475569' : '#020617',
      }}>
      <input
        autoFocus
        aria-label="Camera stand-in"
        placeholder="Type a code, press Enter"
        disabled={!isActive}
        style={{
          width: '64%',
          height: 48,
          border: 0,
          background: 'none',
          color: 'white',
          font: 'inherit',
          textAlign: 'center',
        }}
        onKeyDown={({key, currentTarget}) => {
          if (key === 'Enter' && currentTarget.value) {
            onCodesDetected([
              {value: currentTarget.value, symbology: 'unknown'},
            ]);
            currentTarget.value = '';
          }
        }}
      />
    </div>
  );
}

export function DatePickerStandIn({
  value,
  minimumDate = '',
  maximumDate = '',
  onSelect,
  onDismiss,
}: DatePickerProps): null {
  const reportResult = useEffectEvent((input: HTMLInputElement) =>
    input.checkValidity() ? onSelect(input.value) : onDismiss(),
  );

  useEffect(() => {
    const input = Object.assign(document.createElement('input'), {
      type: 'date',
      required: true,
      value,
      min: minimumDate,
      max: maximumDate,
    });
    const dialog = showDialog('Pick a date', input);
    dialog.addEventListener('close', () => reportResult(input));
    return () => dialog.remove();
  }, [value, minimumDate, maximumDate]);

  return null;
}

export function PdfViewStandIn({uri}: PdfViewProps): ReactElement {
  return (
    <iframe
      title="PDF"
      src={`${uri}#toolbar=0&view=FitH`}
      style={{flex: 1, border: 0}}
    />
  );
}
