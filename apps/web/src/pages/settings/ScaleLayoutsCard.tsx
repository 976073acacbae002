import type {ScaleLayoutEditor} from '@counterfoil/client/features/settings';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {IoAdd, IoTrashOutline} from 'react-icons/io5';
import {Button, Card, Field, IconButton, Select} from '../../ui';

export function ScaleLayoutsCard({
  layouts,
  addLayout,
}: ScaleLayoutEditor): ReactElement {
  const {t} = useTranslation(['settings', 'common']);
  return (
    <Card
      title={t('scale.title')}
      description={t('scale.hint')}
      actions={
        addLayout && (
          <Button icon={IoAdd} onClick={addLayout}>
            {t('scale.add')}
          </Button>
        )
      }>
      <div className="space-y-3">
        {layouts.map(({title, selects, remove}) => (
          <fieldset
            key={title}
            className="flex min-w-0 items-end gap-3 rounded-control border p-3">
            <legend className="px-1 font-bold">{title}</legend>
            <div className="grid flex-1 grid-cols-2 items-end gap-3 sm:grid-cols-4">
              {selects.map(({label, ...selectProps}) => (
                <Field key={label} label={label}>
                  {attributes => <Select {...attributes} {...selectProps} />}
                </Field>
              ))}
            </div>
            {remove && (
              <IconButton
                icon={IoTrashOutline}
                label={t('common:actions.remove')}
                onClick={remove}
              />
            )}
          </fieldset>
        ))}
      </div>
    </Card>
  );
}
