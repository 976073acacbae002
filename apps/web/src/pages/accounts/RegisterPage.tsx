import {useBook} from '@counterfoil/client/features/accounting';
import {useCurrentStore} from '@counterfoil/client/features/catalog';
import type {BookRow, RegisterName} from '@counterfoil/domain/accounting';
import {canChargeTax} from '@counterfoil/domain/billing';
import {isIndianStore} from '@counterfoil/domain/india';
import {isZero} from '@counterfoil/domain/money';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {TwoLineCell, type Column} from '../../ui';
import {BookLayout} from './BookLayout';
import {getVoucherKey, getVoucherPath, useBookColumns} from './useBookColumns';
import {useBookRange} from './useBookRange';

const GST_FIELDS = ['cgstAmount', 'sgstAmount', 'igstAmount'] as const;
const PLAIN_TAX_FIELDS = ['taxAmount'] as const;

export function RegisterPage({name}: {name: RegisterName}): ReactElement {
  const {t} = useTranslation('accounting');
  const store = useCurrentStore();
  const {range} = useBookRange();
  const {list, firstPage} = useBook(name, range);
  const totals = firstPage?.totals;
  const {voucherColumn, createAmountColumn} = useBookColumns(list.rows, totals);
  // A store that no longer charges tax still has it in earlier periods.
  const hasTax = canChargeTax(store) || !isZero(totals?.taxAmount ?? '0');
  const taxFields = isIndianStore(store) ? GST_FIELDS : PLAIN_TAX_FIELDS;

  const columns: Column<BookRow<RegisterName>>[] = [
    {...voucherColumn, total: t('columns.total')},
    {
      id: 'party',
      header: t('columns.party'),
      hideBelow: 'sm',
      renderCell: ({party, partyTaxId}) =>
        party ? (
          <TwoLineCell primary={party.name} secondary={partyTaxId} />
        ) : (
          <span className="text-secondary">{t('walkIn')}</span>
        ),
    },
    ...(['netAmount', ...(hasTax ? taxFields : []), 'roundOff'] as const).map(
      field => createAmountColumn(field, row => row[field], {hideBelow: 'md'}),
    ),
    createAmountColumn('total', row => row.total, {isEmphasized: true}),
  ];

  return (
    <BookLayout
      {...list}
      name={name}
      filter={range}
      label={t(`tabs.${name}`)}
      columns={columns}
      getRowKey={getVoucherKey}
      getRowLink={getVoucherPath}
    />
  );
}
