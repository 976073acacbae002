import {useDescribeCustomerBalance} from '@counterfoil/client/features/credit';
import {useFormatPhone} from '@counterfoil/client/features/customers';
import {
  joinDetails,
  useFormatters,
} from '@counterfoil/client/features/formatting';
import {isZero} from '@counterfoil/domain/money';
import type {Customer} from '@counterfoil/domain/schemas';
import {useTranslation} from 'react-i18next';
import {TwoLineCell, type Column} from '../../ui';

/** Each column's id is a sort key of useCustomerList. */
export function useCustomerColumns(): Column<Customer>[] {
  const {t} = useTranslation(['customers', 'credit']);
  const {formatCount, formatDate, formatMoney} = useFormatters();
  const formatPhone = useFormatPhone();
  const describeBalance = useDescribeCustomerBalance();
  const columns: Column<Customer>[] = [
    {
      id: 'name',
      header: t('fields.customer'),
      renderCell: ({name, phone, taxId}) => (
        <TwoLineCell
          primary={name}
          secondary={joinDetails([formatPhone(phone), taxId])}
        />
      ),
    },
    {
      id: 'visitCount',
      header: t('fields.visitCount'),
      width: 130,
      isNumeric: true,
      hideBelow: 'md',
      renderCell: customer => formatCount(customer.visitCount),
    },
    {
      id: 'lastVisitAt',
      header: t('fields.lastVisitAt'),
      width: 160,
      isNumeric: true,
      hideBelow: 'md',
      renderCell: ({lastVisitAt}) =>
        lastVisitAt ? (
          formatDate(lastVisitAt)
        ) : (
          <span className="text-secondary">{t('detail.noVisit')}</span>
        ),
    },
    {
      id: 'totalSpent',
      header: t('fields.totalSpent'),
      width: 145,
      isNumeric: true,
      hideBelow: 'sm',
      renderCell: customer => formatMoney(customer.totalSpent),
    },
    {
      id: 'balance',
      header: t('credit:balance.label'),
      width: 145,
      isNumeric: true,
      renderCell: ({balance}) => {
        const {amount, label} = describeBalance(balance);
        return isZero(balance) ? (
          <span className="text-secondary">{label}</span>
        ) : (
          <TwoLineCell primary={amount} secondary={label} />
        );
      },
    },
  ];
  return columns.map(column => ({...column, isSortable: true}));
}
