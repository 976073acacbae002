import {
  useItemFormList,
  type ItemForm,
  type ItemFormListName,
} from '@counterfoil/client/features/items';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, Card, Section} from '../../../components';

interface ItemListSectionProps {
  itemForm: ItemForm;
  name: ItemFormListName;
  renderRow: (index: number) => ReactNode;
}

export function ItemListSection({
  itemForm,
  name,
  renderRow,
}: ItemListSectionProps): ReactElement {
  const {t} = useTranslation(['items', 'common']);
  const {rowKeys, addRow, removeRow} = useItemFormList(itemForm, name);
  return (
    <Section title={t(`${name}.title`)}>
      {rowKeys.map((key, index) => (
        <Card key={key}>
          {renderRow(index)}
          <Button
            variant="ghost"
            icon="trash-outline"
            label={t('common:actions.remove')}
            onPress={() => removeRow(index)}
          />
        </Card>
      ))}
      {addRow && (
        <Button
          variant="secondary"
          icon="add"
          label={t(`${name}.add`)}
          onPress={addRow}
        />
      )}
    </Section>
  );
}
