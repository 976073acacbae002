import {useItemForm} from '@counterfoil/client/features/items';
import type {Item} from '@counterfoil/domain/schemas';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {IoChevronDown, IoChevronUp} from 'react-icons/io5';
import {useKeyboardScanner} from '../../scanner';
import {Banner, Button, ButtonLink, FormDialog, SwitchField} from '../../ui';
import {DetailFields} from './form/DetailFields';
import {MainFields} from './form/MainFields';
import {VariantFieldset} from './form/VariantFieldset';

interface ItemFormDialogProps {
  /** Absent, the dialog creates an item. */
  item?: Item;
  /** A variant of the product that the dialog adds sizes or colours to. */
  sourceItem?: Item;
  /** The scanned code of a new item. */
  code?: string | null;
  /** The typed name of a new item. */
  name?: string;
  /** The caller unmounts the dialog. */
  onSaved: (item: Item) => void;
  onClose: () => void;
}

export function ItemFormDialog({
  onClose,
  ...options
}: ItemFormDialogProps): ReactElement {
  const {t} = useTranslation('items');
  const itemForm = useItemForm(options);
  const {control, isVisible, areDetailsOpen} = itemForm;
  useKeyboardScanner(({value}) => itemForm.setScannedCode('code', value));

  return (
    <FormDialog
      size="large"
      title={itemForm.title}
      formState={itemForm}
      errorMessage={itemForm.errorMessage}
      onSubmit={itemForm.submit}
      onClose={onClose}>
      {itemForm.taxRateOptions.length === 0 && (
        <Banner
          tone="warning"
          action={
            <ButtonLink size="small" to="/settings/tax-rates">
              {t('empty.noTaxRate.action')}
            </ButtonLink>
          }>
          {t('empty.noTaxRate.message')}
        </Banner>
      )}
      <MainFields itemForm={itemForm} />
      {isVisible.active && (
        <SwitchField
          control={control}
          name="active"
          label={t('fields.active')}
          hint={t('form.activeHint')}
        />
      )}
      {isVisible.variants && <VariantFieldset itemForm={itemForm} />}
      <Button
        variant="ghost"
        icon={areDetailsOpen ? IoChevronUp : IoChevronDown}
        aria-expanded={areDetailsOpen}
        onClick={itemForm.toggleDetails}
        className="-ml-3 self-start">
        {t(areDetailsOpen ? 'form.fewerDetails' : 'form.moreDetails')}
      </Button>
      {areDetailsOpen && <DetailFields itemForm={itemForm} />}
    </FormDialog>
  );
}
