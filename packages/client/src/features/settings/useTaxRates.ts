import {CURRENT_GST_PERCENTS, isIndianStore} from '@counterfoil/domain/india';
import {isEqualDecimal} from '@counterfoil/domain/money';
import {taxRateSchema, type TaxRate} from '@counterfoil/domain/schemas';
import {useRef, useState} from 'react';
import {useErrorMessage} from '../../services';
import {useAppSelector, useCreateId} from '../../store';
import {selectTaxRates, useCurrentStore} from '../catalog';
import {useSubmitForm, type SubmitForm} from '../forms';
import {settingsApi} from './settingsApi';

/** Edits taxRate, or creates a rate when it is null. */
export function useTaxRateForm(
  taxRate: TaxRate | null,
  onSaved: (taxRate: TaxRate) => void,
): SubmitForm<TaxRate> {
  const [newId] = useState(useCreateId());
  const [createTaxRate] = settingsApi.useCreateTaxRateMutation();
  const [updateTaxRate] = settingsApi.useUpdateTaxRateMutation();
  const saveTaxRate = taxRate ? updateTaxRate : createTaxRate;
  return useSubmitForm<TaxRate>({
    schema: taxRateSchema,
    defaultValues: taxRate ?? {id: newId, label: '', percent: ''},
    onSubmit: values => saveTaxRate(values).unwrap().then(onSaved),
  });
}

export interface MissingGstRates {
  /** The current GST rates that the store lacks, such as "5%, 18%". Null when there are none, or outside India. */
  missingRatesText: string | null;
  isAdding: boolean;
  errorMessage: string | null;
  addMissingRates(): Promise<void>;
}

export function useMissingGstRates(): MissingGstRates {
  const store = useCurrentStore();
  const taxRates = useAppSelector(selectTaxRates);
  const createId = useCreateId();
  const getErrorMessage = useErrorMessage();
  const [createTaxRate] = settingsApi.useCreateTaxRateMutation();
  const [isAdding, setIsAdding] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  // A retry sends the same ids, so a lost response cannot duplicate a rate.
  const pendingIdsByPercent = useRef<Record<string, string>>({});

  const missingPercents = isIndianStore(store)
    ? CURRENT_GST_PERCENTS.filter(
        percent =>
          !taxRates.some(rate => isEqualDecimal(rate.percent, percent)),
      )
    : [];

  function createGstRate(percent: string): Promise<TaxRate> {
    const id = (pendingIdsByPercent.current[percent] ??= createId());
    return createTaxRate({id, label: `GST ${percent}%`, percent}).unwrap();
  }

  async function addMissingRates(): Promise<void> {
    setIsAdding(true);
    setErrorMessage(null);
    try {
      await Promise.all(missingPercents.map(createGstRate));
      pendingIdsByPercent.current = {};
    } catch (error) {
      setErrorMessage(getErrorMessage(error));
    } finally {
      setIsAdding(false);
    }
  }

  return {
    missingRatesText:
      missingPercents.map(percent => `${percent}%`).join(', ') || null,
    isAdding,
    errorMessage,
    addMissingRates,
  };
}
