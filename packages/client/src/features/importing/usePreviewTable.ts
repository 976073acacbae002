import {
  IMPORT_FIELDS,
  NUMERIC_FIELDS,
  type ImportField,
  type ImportKind,
  type RowResult,
} from '@counterfoil/domain/importing';
import {toDecimal} from '@counterfoil/domain/money';
import {useTranslation} from 'react-i18next';
import {useFormatters} from '../formatting';

export interface PreviewTable {
  columns: {field: ImportField; label: string; isNumeric: boolean}[];
  rows: {
    rowNumber: number;
    outcomeLabel: string;
    getText(field: ImportField): string;
  }[];
}

/** Formats the first rows as they would be stored. A field that none of them has gets no column. */
export function usePreviewTable(
  kind: ImportKind,
  rows: readonly RowResult[] = [],
): PreviewTable {
  const {t} = useTranslation('importing');
  const {formatMoney, formatQty} = useFormatters();

  function formatValue(field: ImportField, value: string): string {
    if (field === 'taxPercent') {
      return `${toDecimal(value)}%`;
    }
    if (field === 'stockQty') {
      return formatQty(value);
    }
    return NUMERIC_FIELDS.includes(field) ? formatMoney(value) : value;
  }

  return {
    columns: IMPORT_FIELDS[kind]
      .filter(field => rows.some(row => row.values[field]))
      .map(field => ({
        field,
        label: t(`fields.${field}`),
        isNumeric: field === 'taxPercent' || NUMERIC_FIELDS.includes(field),
      })),
    rows: rows.map(({rowNumber, outcome, values}) => ({
      rowNumber,
      outcomeLabel: t(`outcomes.${outcome}`),
      getText: field => {
        const value = values[field];
        return value ? formatValue(field, value) : '';
      },
    })),
  };
}
