import {handleItemScan} from '@counterfoil/client/features/items';
import {useLabelForm} from '@counterfoil/client/features/labels';
import {useAppDispatch} from '@counterfoil/client/store';
import type {LabelEntry} from '@counterfoil/domain/labels';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {IoDownloadOutline, IoPricetagsOutline} from 'react-icons/io5';
import {saveFile} from '../../platform/saveFile';
import {
  Banner,
  Button,
  Card,
  DiscardGuard,
  EmptyState,
  Form,
  IntegerField,
  SelectField,
  TwoLineCell,
} from '../../ui';
import {ItemEntryBar} from '../items/ItemEntryBar';
import {RemoveButton} from './RemoveButton';

export function LabelEditor({
  initialEntries,
}: {
  initialEntries: LabelEntry[];
}): ReactElement {
  const {t} = useTranslation('labels');
  const dispatch = useAppDispatch();
  const form = useLabelForm(initialEntries, ({fileName, bytes, mimeType}) =>
    saveFile(fileName, bytes, mimeType),
  );
  const {control, rows, addItem, addItemsWithoutCode} = form;

  return (
    <div className="grid items-start gap-4 lg:grid-cols-[1fr_20rem]">
      <Card className="space-y-3">
        <ItemEntryBar
          onPick={addItem}
          onScan={code =>
            dispatch(
              handleItemScan(code, ({item}) => {
                addItem(item);
                return {status: 'accepted', message: item.name};
              }),
            )
          }
        />
        {addItemsWithoutCode && (
          <Button size="small" onClick={addItemsWithoutCode}>
            {t('addWithoutCode')}
          </Button>
        )}
        {rows.length === 0 && (
          <EmptyState
            icon={IoPricetagsOutline}
            title={t('emptyTitle')}
            message={t('emptyMessage')}
          />
        )}
        {rows.map(({key, index, name, description}) => (
          <div
            key={key}
            role="group"
            aria-label={name}
            className="grid grid-cols-[1fr_5.5rem_auto] items-center gap-3 border-t border-secondary/15 pt-3">
            <TwoLineCell isWrapped primary={name} secondary={description} />
            <IntegerField
              isLabelHidden
              control={control}
              name={`entries.${index}.count`}
              label={t('count')}
            />
            <RemoveButton name={name} onClick={() => form.removeRow(index)} />
          </div>
        ))}
      </Card>
      <Card className="lg:sticky lg:top-5">
        <Form onSubmit={form.submit}>
          <SelectField
            control={control}
            name="format"
            label={t('format')}
            hint={t('printHint')}
            options={form.formatOptions}
          />
          {form.errorMessage && (
            <Banner tone="danger">{form.errorMessage}</Banner>
          )}
          <Button
            type="submit"
            variant="primary"
            icon={IoDownloadOutline}
            disabled={!form.canSubmit}
            isLoading={form.isSubmitting}>
            {form.submitLabel}
          </Button>
        </Form>
      </Card>
      {form.isDirty && <DiscardGuard />}
    </div>
  );
}
