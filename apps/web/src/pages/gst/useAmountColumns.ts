import {useFormatters} from '@counterfoil/client/features/formatting';
import {TAX_AMOUNT_KEYS, type TaxAmounts} from '@counterfoil/domain/gstReturns';
import type {Decimal} from '@counterfoil/domain/money';
import type {ZeroTaxKind} from '@counterfoil/domain/schemas';
import {useTranslation} from 'react-i18next';
import type {Column} from '../../ui';

type AmountKey = keyof TaxAmounts | ZeroTaxKind | 'taxTotal' | 'grandTotal';
type Amounts = Partial<Record<AmountKey, Decimal>>;

const VALUE_WIDTH_PX = 156;
const TAX_WIDTH_PX = 140;

/** Returns one column for each of keys. A cell without an amount stays blank. */
export function useAmountColumns(
  totals?: Amounts,
  keys: readonly AmountKey[] = TAX_AMOUNT_KEYS,
): Column<Amounts>[] {
  const {t} = useTranslation('gst');
  const {formatMoney} = useFormatters();
  const formatAmount = (amount?: Decimal): string | undefined =>
    amount && formatMoney(amount, {fixed: true, symbol: ''});
  return keys.map(key => ({
    id: key,
    header: t(`columns.${key}`),
    isNumeric: true,
    width: key.endsWith('gstAmount') ? TAX_WIDTH_PX : VALUE_WIDTH_PX,
    renderCell: row => formatAmount(row[key]),
    total: formatAmount(totals?.[key]),
  }));
}
