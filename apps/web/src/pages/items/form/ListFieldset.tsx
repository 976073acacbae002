import {
  useItemFormList,
  type ItemForm,
  type ItemFormListName,
} from '@counterfoil/client/features/items';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {IoAdd, IoTrashOutline} from 'react-icons/io5';
import {Button, IconButton} from '../../../ui';

interface ListFieldsetProps {
  itemForm: ItemForm;
  name: ItemFormListName;
  children: (index: number) => ReactNode;
}

export function ListFieldset({
  itemForm,
  name,
  children,
}: ListFieldsetProps): ReactElement {
  const {t} = useTranslation(['items', 'common']);
  const {rowKeys, addRow, removeRow} = useItemFormList(itemForm, name);
  return (
    <fieldset className="min-w-0 space-y-3">
      <legend className="font-extrabold">{t(`${name}.title`)}</legend>
      {rowKeys.map((key, index) => (
        <div key={key} className="flex items-start gap-2">
          <div className="grid min-w-0 flex-1 gap-3 sm:auto-cols-fr sm:grid-flow-col">
            {children(index)}
          </div>
          <IconButton
            icon={IoTrashOutline}
            label={t('common:actions.remove')}
            onClick={() => removeRow(index)}
            className="mt-5.5"
          />
        </div>
      ))}
      {addRow && (
        <Button size="small" icon={IoAdd} onClick={addRow}>
          {t(`${name}.add`)}
        </Button>
      )}
    </fieldset>
  );
}
