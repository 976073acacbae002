import {useBillFilterFields} from '@counterfoil/client/features/bills';
import type {BillFilter} from '@counterfoil/domain/bills';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {BottomSheet, Button, ChipGroup, Section} from '../../../components';

interface BillFilterSheetProps {
  filter: BillFilter;
  onChange: (filter: BillFilter) => void;
  onClose: () => void;
}

export function BillFilterSheet({
  filter,
  onChange,
  onClose,
}: BillFilterSheetProps): ReactElement {
  const {t} = useTranslation(['bills', 'common']);
  const fields = useBillFilterFields();
  return (
    <BottomSheet
      title={t('filters.title')}
      onClose={onClose}
      footer={<Button label={t('common:actions.done')} onPress={onClose} />}>
      {fields.map(({name, label, options}) => (
        <Section key={name} title={label}>
          <ChipGroup<string | undefined>
            options={[{value: undefined, label: t('filters.all')}, ...options]}
            value={filter[name]}
            onChange={value => onChange({...filter, [name]: value})}
          />
        </Section>
      ))}
    </BottomSheet>
  );
}
