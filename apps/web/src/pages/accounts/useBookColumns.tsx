import {
  useBookFormatters,
  type BookColumnName,
} from '@counterfoil/client/features/accounting';
import {useFormatters} from '@counterfoil/client/features/formatting';
import type {VoucherHeader} from '@counterfoil/domain/accounting';
import {isZero, type Decimal} from '@counterfoil/domain/money';
import {useTranslation} from 'react-i18next';
import {TwoLineCell, type Column} from '../../ui';

interface AmountOptions extends Pick<
  Column<unknown>,
  'hideBelow' | 'hideFrom' | 'isSortable'
> {
  /** Adds Dr or Cr in place of a sign. */
  isBalance?: boolean;
  isEmphasized?: boolean;
}

interface BookColumns<Figures> {
  voucherColumn: Column<VoucherHeader>;
  createAmountColumn(
    name: BookColumnName,
    getAmount: (figures: Figures) => Decimal,
    options?: AmountOptions,
  ): Column<Figures>;
}

const MIN_AMOUNT_WIDTH_PX = 108;
const MIN_BALANCE_WIDTH_PX = 152;
const CELL_PADDING_PX = 32;
const CHARACTER_WIDTH_PX = 8;

const DOCUMENT_PATHS: Partial<Record<VoucherHeader['kind'], string>> = {
  sale: '/bills',
  cancellation: '/bills',
  creditNote: '/returns',
  purchase: '/purchases',
  purchaseReturn: '/purchases',
};

export function getVoucherKey({kind, id}: VoucherHeader): string {
  return `${kind} ${id}`;
}

export function getVoucherPath({kind, id}: VoucherHeader): string | undefined {
  return DOCUMENT_PATHS[kind] && `${DOCUMENT_PATHS[kind]}/${id}`;
}

export function getAmountWidth(
  texts: readonly string[],
  minWidth = MIN_AMOUNT_WIDTH_PX,
): number {
  return texts.reduce(
    (width, text) =>
      Math.max(width, CELL_PADDING_PX + CHARACTER_WIDTH_PX * text.length),
    minWidth,
  );
}

/** An amount column is as wide as its longest figure. With totals, it has a total. */
export function useBookColumns<Figures>(
  rows: readonly NoInfer<Figures>[] = [],
  totals?: Figures,
): BookColumns<Figures> {
  const {t} = useTranslation('accounting');
  const {formatDate} = useFormatters();
  const {formatAmount, formatBalance} = useBookFormatters();

  return {
    voucherColumn: {
      id: 'voucher',
      header: t('columns.voucher'),
      renderCell: ({kind, number, date}) => (
        <TwoLineCell
          primary={number ?? t(`kinds.${kind}`)}
          secondary={
            number
              ? `${formatDate(date)} · ${t(`kinds.${kind}`)}`
              : formatDate(date)
          }
        />
      ),
    },

    createAmountColumn(
      name,
      getAmount,
      {isBalance, isEmphasized, ...options} = {},
    ) {
      const formatValue = isBalance ? formatBalance : formatAmount;
      const total = totals ? formatValue(getAmount(totals)) : undefined;
      return {
        id: name,
        header: t(`columns.${name}`),
        isNumeric: true,
        width: getAmountWidth(
          [total ?? '', ...rows.map(row => formatValue(getAmount(row)))],
          isBalance ? MIN_BALANCE_WIDTH_PX : undefined,
        ),
        ...options,
        total,
        renderCell: row => {
          const amount = getAmount(row);
          if (isEmphasized) {
            return <span className="font-semibold">{formatValue(amount)}</span>;
          }
          return isZero(amount) ? null : formatValue(amount);
        },
      };
    },
  };
}
