import {hasCapability} from '@counterfoil/domain/capabilities';
import {findIndianState, isIndianStore} from '@counterfoil/domain/india';
import {isPositive, subtractDecimals} from '@counterfoil/domain/money';
import {findOfferRefusal} from '@counterfoil/domain/offers';
import {formatPhone} from '@counterfoil/domain/receipt';
import type {Customer} from '@counterfoil/domain/schemas';
import {useTranslation} from 'react-i18next';
import {useAppSelector} from '../../store';
import {selectCustomerById, useCurrentStore} from '../catalog';
import {
  listLabeledValues,
  useFormatters,
  type LabeledValue,
} from '../formatting';

interface CustomerProfile {
  /** Visits, total spent and last visit. */
  figures: LabeledValue[];
  details: LabeledValue[];
  /** Null unless the balance is above the credit limit. */
  overLimitLabel: string | null;
  offerDisabledReason: string | null;
}

export function useCustomer(
  customerId: string | undefined,
): Customer | undefined {
  return useAppSelector(state => selectCustomerById(state, customerId));
}

export function useFormatPhone(): (
  phone: Customer['phone'],
) => string | undefined {
  const store = useCurrentStore();
  return phone => (phone ? formatPhone(phone, store) : undefined);
}

export function useTaxIdLabel(): string {
  const {t} = useTranslation('customers');
  return t(isIndianStore(useCurrentStore()) ? 'fields.gstin' : 'fields.taxId');
}

export function useCustomerProfile(customer: Customer): CustomerProfile {
  const {t} = useTranslation(['customers', 'common', 'delivery']);
  const {formatCount, formatDate, formatMoney} = useFormatters();
  const store = useCurrentStore();
  const {lastVisitAt, stateCode, creditLimit} = customer;
  const excess = creditLimit
    ? subtractDecimals(customer.balance, creditLimit)
    : '0';
  const offerRefusal = findOfferRefusal(customer);
  return {
    figures: [
      {label: t('fields.visitCount'), value: formatCount(customer.visitCount)},
      {label: t('fields.totalSpent'), value: formatMoney(customer.totalSpent)},
      {
        label: t('fields.lastVisitAt'),
        value: lastVisitAt ? formatDate(lastVisitAt) : t('detail.noVisit'),
      },
    ],
    details: listLabeledValues([
      {
        label: t('fields.offers'),
        value: t(customer.optInOffers ? 'detail.optedIn' : 'detail.optedOut'),
      },
      {
        label: t('fields.creditLimit'),
        value: creditLimit && formatMoney(creditLimit),
      },
      {
        label: t('fields.priceList'),
        value: hasCapability(store, 'packUnits') && customer.priceList,
      },
      {label: useTaxIdLabel(), value: customer.taxId},
      {
        label: t('fields.state'),
        value: stateCode && findIndianState(stateCode)?.name,
      },
      {label: t('common:fields.address'), value: customer.address},
    ]),
    overLimitLabel: isPositive(excess)
      ? t('detail.overLimit', {amount: formatMoney(excess)})
      : null,
    offerDisabledReason:
      offerRefusal && t(`delivery:smsErrors.${offerRefusal}`),
  };
}
