import type {ScannedCode} from '@counterfoil/domain/barcodes';
import {useEffect, useEffectEvent, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {IoVideocamOffOutline} from 'react-icons/io5';
import {Banner, Button} from '../ui';
import {scanCamera} from './scanCamera';

export function CameraView({
  onScan,
}: {
  onScan: (code: ScannedCode) => void;
}): ReactElement {
  const {t} = useTranslation(['scanner', 'web', 'common']);
  const [video, setVideo] = useState<HTMLVideoElement | null>(null);
  const [error, setError] = useState<Error | null>(null);
  const reportScan = useEffectEvent(onScan);

  useEffect(() => {
    if (!video) {
      return;
    }
    const controller = new AbortController();
    scanCamera(video, controller.signal, code => reportScan(code)).catch(
      cameraError => {
        if (!controller.signal.aborted) {
          setError(cameraError);
        }
      },
    );
    return () => controller.abort();
  }, [video]);

  if (error) {
    return (
      <Banner
        tone="warning"
        icon={IoVideocamOffOutline}
        action={
          <Button size="small" onClick={() => setError(null)}>
            {t('common:actions.retry')}
          </Button>
        }>
        {t(
          error.name === 'NotAllowedError' ? 'web:cameraDenied' : 'unavailable',
        )}
      </Banner>
    );
  }
  return (
    <div className="relative overflow-hidden rounded-card bg-black">
      <video
        ref={setVideo}
        aria-hidden
        muted
        playsInline
        className="aspect-video w-full object-cover"
      />
      <div className="absolute inset-x-[18%] top-[16%] bottom-[26%] rounded-card border-2 border-white/90 shadow-[0_0_0_100vmax] shadow-black/35" />
      <p className="absolute inset-x-0 bottom-0 bg-black/70 p-2 text-center text-xs font-semibold text-white">
        {t('aim')}
      </p>
    </div>
  );
}
