import {
  useUpiQrCode,
  type UpiPayment,
} from '@counterfoil/client/features/delivery';
import type {ReactElement} from 'react';

export function UpiQrCode(payment: UpiPayment): ReactElement | null {
  const qrCode = useUpiQrCode(payment);
  return (
    qrCode && (
      <div className="flex flex-wrap items-center justify-center gap-x-4 gap-y-2">
        <svg
          role="img"
          aria-label={qrCode.label}
          viewBox={`0 0 ${qrCode.size} ${qrCode.size}`}
          shapeRendering="crispEdges"
          className="size-44 shrink-0 rounded-control bg-white">
          <path d={qrCode.path} fill="black" />
        </svg>
        <div className="min-w-0 flex-1 basis-40 space-y-1 wrap-anywhere">
          <p className="text-base font-extrabold">{qrCode.label}</p>
          <p>{qrCode.upiId}</p>
          <p className="text-secondary">{qrCode.hint}</p>
        </div>
      </div>
    )
  );
}
