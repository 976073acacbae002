import type {Decimal} from '@counterfoil/domain/money';
import {
  createQrCode,
  createUpiLink,
  type QrCode,
} from '@counterfoil/domain/upi';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useCreateId} from '../../store';
import {useCurrentStore} from '../catalog';
import {useFormatters} from '../formatting';

export interface UpiPayment {
  amount: Decimal;
  /** The bill number, for the shop's bank statement. */
  reference?: string;
}

interface UpiQrCodeView extends QrCode {
  label: string;
  upiId: string;
  hint: string;
}

/** Returns null when the store takes no UPI payments, or there is nothing to pay. */
export function useUpiQrCode({
  amount,
  reference,
}: UpiPayment): UpiQrCodeView | null {
  const {t} = useTranslation('delivery');
  const {formatMoney} = useFormatters();
  const store = useCurrentStore();
  const [paymentId] = useState(useCreateId());
  const link = createUpiLink(store, {paymentId, amount, note: reference});
  const qrCode = useMemo(() => (link ? createQrCode(link) : null), [link]);
  return (
    qrCode && {
      ...qrCode,
      label: t('upi.label', {amount: formatMoney(amount)}),
      upiId: store.upiId ?? '',
      hint: t('upi.hint'),
    }
  );
}
