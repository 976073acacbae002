import {
  formatAuditValue,
  formatIdentifier,
  type AuditEntry,
  type AuditValueFormat,
} from '@counterfoil/domain/audit';
import {findIndianState} from '@counterfoil/domain/india';
import {useTranslation} from 'react-i18next';
import {useFormatters, type Formatters} from '../formatting';

export interface ChangeDescription {
  label: string;
  /** Empty when the field had no value. */
  oldText: string;
  newText: string;
}

export interface AuditDescription {
  entity: string;
  action: string;
  device: string;
  changes: ChangeDescription[];
}

const DEVICE_SUFFIX_LENGTH = 6;
const MONEY_FIELD =
  /^(price|mrp|cost|creditLimit|balance|openingBalance|amount|refundAmount|taxTotal|total)$/;
const PERCENT_FIELD = /percent$/i;
const DATE_FIELD = /^(date|lockedThrough)$/;

/** The translation group that names each value of a field. */
const VALUE_GROUPS: Record<string, string> = {
  role: 'common:roles',
  status: 'bills:status',
  adjustmentReason: 'stock:reasons',
  paymentMode: 'purchases:paymentModes',
  zeroTaxKind: 'items:zeroTaxKinds',
  stockTracking: 'items:stockTracking',
  shopType: 'settings:shopTypes',
  kind: 'audit:values',
  valueKind: 'audit:values',
};

function findValueKey(field: string, value: unknown): string | undefined {
  if (typeof value === 'boolean') {
    return `audit:values.${value}`;
  }
  if (field === 'registration') {
    return `settings:registrations.${value}.label`;
  }
  if (field === 'capabilities') {
    return `settings:capabilities.${value}.label`;
  }
  return VALUE_GROUPS[field] && `${VALUE_GROUPS[field]}.${value}`;
}

function formatFigure(
  field: string,
  text: string,
  formatters: Formatters,
): string {
  if (MONEY_FIELD.test(field)) {
    return formatters.formatMoney(text);
  }
  if (PERCENT_FIELD.test(field)) {
    return `${formatters.formatQty(text)}%`;
  }
  if (DATE_FIELD.test(field)) {
    return formatters.formatDate(text);
  }
  return field === 'stateCode' ? (findIndianState(text)?.name ?? text) : text;
}

/** The log outlives any version of the app, so a name without a translation is shown as it was logged. */
export function useDescribeAuditEntry(): (
  entry: AuditEntry,
) => AuditDescription {
  const {t} = useTranslation('audit');
  const formatters = useFormatters();
  const translateName = (group: string, name: string): string =>
    t(`${group}.${name}`, {defaultValue: formatIdentifier(name)});
  const format: AuditValueFormat = {
    formatField: field => translateName('fields', field),
    formatScalar(field, value) {
      const key = findValueKey(field, value);
      return key
        ? t(key, {defaultValue: String(value)})
        : formatFigure(field, String(value), formatters);
    },
  };
  const describeInstallation = (id: string | null): string =>
    id
      ? t('device', {code: id.slice(-DEVICE_SUFFIX_LENGTH).toUpperCase()})
      : t('unknownDevice');

  return entry => ({
    entity: translateName('entities', entry.entity),
    action: translateName('actions', entry.action),
    device: entry.counterLabel ?? describeInstallation(entry.installationId),
    changes: entry.changes.map(({field, oldValue, newValue}) => ({
      label: format.formatField(field),
      oldText: formatAuditValue(field, oldValue, format),
      newText: formatAuditValue(field, newValue, format),
    })),
  });
}
