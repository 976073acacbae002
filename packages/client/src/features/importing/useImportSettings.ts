import {
  IMPORT_FIELDS,
  type ImportField,
  type ImportSettings,
  type UploadedImport,
} from '@counterfoil/domain/importing';
import {CURRENT_GST_PERCENTS, isIndianStore} from '@counterfoil/domain/india';
import {compareDecimals, toDecimal} from '@counterfoil/domain/money';
import {UNITS, type Capability, type Store} from '@counterfoil/domain/schemas';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useAppSelector} from '../../store';
import {selectTaxRates, useCurrentStore} from '../catalog';

/** One drop-down list. The empty string selects emptyLabel. */
export interface ImportChoice {
  id: string;
  label: string;
  hint?: string;
  emptyLabel?: string;
  options: {value: string; label: string}[];
  value: string;
  onChange(value: string): void;
}

type SettingName = Exclude<keyof ImportSettings, 'mapping' | 'defaultPrice'>;

interface ImportSettingsState {
  settings: ImportSettings;
  /** The settings that the owner chose, as opposed to the suggested ones. */
  overrides: Partial<ImportSettings>;
  choices: Record<SettingName, ImportChoice>;
  columnChoices: ImportChoice[];
}

const FIELD_CAPABILITIES: Partial<Record<ImportField, Capability>> = {
  size: 'variants',
  colour: 'variants',
  productName: 'variants',
  productKey: 'variants',
  priceList: 'packUnits',
  warrantyMonths: 'serialNumbers',
  extraCode: 'extraCodes',
  packUnit: 'packUnits',
  packQty: 'packUnits',
  packPrice: 'packUnits',
  packCode: 'packUnits',
  rulePriceList: 'packUnits',
  ruleMinQty: 'packUnits',
  rulePrice: 'packUnits',
};

function isFieldUsed(field: ImportField, store: Store): boolean {
  const capability = FIELD_CAPABILITIES[field];
  if (field === 'hsn' || field === 'state') {
    return isIndianStore(store);
  }
  return capability
    ? store.capabilities.includes(capability)
    : field !== 'id' && field !== 'isQuickPick';
}

export function useImportSettings(file: UploadedImport): ImportSettingsState {
  const {t} = useTranslation(['importing', 'common']);
  const store = useCurrentStore();
  const taxRates = useAppSelector(selectTaxRates);
  const [overrides, setOverrides] = useState<Partial<ImportSettings>>({});
  const settings = {...file.settings, ...overrides};
  const isIndia = isIndianStore(store);

  function createChoice<Name extends SettingName>(
    name: Name,
    options: [value: ImportSettings[Name], label: string][],
  ): ImportChoice {
    return {
      id: name,
      label: t(`settings.${name as SettingName}`),
      options: options.map(([value, label]) => ({value: String(value), label})),
      value: String(settings[name]),
      onChange: text => {
        const option = options.find(([value]) => String(value) === text);
        if (option) {
          setOverrides(previous => ({...previous, [name]: option[0]}));
        }
      },
    };
  }

  function createColumnChoice(field: ImportField): ImportChoice {
    const {[field]: columnIndex, ...otherFields} = settings.mapping;
    const example = file.columns[columnIndex ?? -1]?.example;
    return {
      id: field,
      label: t(`fields.${field}`),
      hint: example && t('columns.example', {example}),
      emptyLabel: t('columns.none'),
      options: file.columns.map(({header}, index) => ({
        value: String(index),
        label: header || t('columns.unnamed', {number: index + 1}),
      })),
      value: String(columnIndex ?? ''),
      onChange: value =>
        setOverrides(previous => ({
          ...previous,
          mapping: value
            ? {...otherFields, [field]: Number(value)}
            : otherFields,
        })),
    };
  }

  const taxPercents = new Set([
    '0',
    ...taxRates.map(rate => toDecimal(rate.percent)),
    ...(isIndia ? CURRENT_GST_PERCENTS : []),
  ]);
  return {
    settings,
    overrides,
    choices: {
      amountUnit: createChoice('amountUnit', [
        ['major', isIndia ? t('settings.rupees') : store.currency],
        ['minor', t(isIndia ? 'settings.paise' : 'settings.cents')],
      ]),
      decimalSeparator: createChoice('decimalSeparator', [
        [undefined, t('settings.automatic')],
        ['.', '1,250.50'],
        [',', '1.250,50'],
      ]),
      defaultTaxPercent: createChoice(
        'defaultTaxPercent',
        [...taxPercents]
          .sort(compareDecimals)
          .map(percent => [percent, `${percent}%`]),
      ),
      defaultPriceIncludesTax: createChoice('defaultPriceIncludesTax', [
        [true, t('settings.taxIncluded')],
        [false, t('settings.taxAdded')],
      ]),
      defaultUnit: createChoice(
        'defaultUnit',
        UNITS.map(unit => [unit, t(`common:units.${unit}`)]),
      ),
    },
    columnChoices: IMPORT_FIELDS[file.kind]
      .filter(
        field => field in file.settings.mapping || isFieldUsed(field, store),
      )
      .map(createColumnChoice),
  };
}
