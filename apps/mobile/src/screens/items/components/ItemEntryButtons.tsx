import type {Item} from '@counterfoil/domain/schemas';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, IconButton, Row} from '../../../components';
import {useOpenForResult} from '../../../navigation';

interface ItemEntryButtonsProps {
  onPick: (item: Item) => void;
  /** Opens a scanner that stays open across items. */
  onScan?: () => void;
}

export function ItemEntryButtons({
  onPick,
  onScan,
}: ItemEntryButtonsProps): ReactElement {
  const {t} = useTranslation(['items', 'common']);
  const openForResult = useOpenForResult();

  async function pickItem(): Promise<void> {
    const item = await openForResult('ItemPicker');
    if (item) {
      onPick(item);
    }
  }

  return (
    <Row gap="sm">
      <Button
        flex
        variant="secondary"
        icon="add"
        label={t('add')}
        onPress={pickItem}
      />
      {onScan && (
        <IconButton
          variant="filled"
          icon="barcode-outline"
          label={t('common:actions.scan')}
          onPress={onScan}
        />
      )}
    </Row>
  );
}
