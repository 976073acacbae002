import {useStockCount, type CountRow} from '@counterfoil/client/features/stock';
import type {Item} from '@counterfoil/domain/schemas';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Badge,
  Button,
  ChipGroup,
  Column,
  ErrorBanner,
  IconButton,
  List,
  ListRow,
  Row,
  RowGroup,
  Screen,
  useConfirm,
  useToast,
} from '../../components';
import type {ScreenProps} from '../../navigation';
import {ItemEntryButtons} from '../items/components/ItemEntryButtons';
import {AdjustmentSheet} from './components/AdjustmentSheet';
import {RemoveButton} from '../items/components/RemoveButton';

export function StockCountScreen({
  navigation,
}: ScreenProps<'StockCount'>): ReactElement {
  const {t} = useTranslation(['stock', 'items']);
  const showToast = useToast();
  const count = useStockCount({confirm: useConfirm(), showToast});
  const [editedItem, setEditedItem] = useState<Item | null>(null);
  const {reason, rows} = count;

  function editItem(item: Item): void {
    const refusal = count.findRefusal(item);
    if (refusal) {
      showToast(refusal, 'warning');
    } else {
      setEditedItem(item);
    }
  }

  function renderRow(row: CountRow): ReactElement {
    const {qty, badge} = count.describeRow(row);
    const {name} = row.item;
    return (
      <RowGroup>
        <Row gap="none">
          <Column flex>
            <ListRow
              title={name}
              value={qty}
              trailing={reason === 'count' && <Badge {...badge} />}
              onPress={() => setEditedItem(row.item)}
            />
          </Column>
          <RemoveButton
            name={name}
            onPress={() => count.removeItem(row.itemId)}
          />
        </Row>
      </RowGroup>
    );
  }

  return (
    <Screen
      title={t('items:tools.stockCount')}
      scroll={false}
      actions={
        rows.length > 0 && (
          <IconButton
            icon="trash-outline"
            label={t('count.discard')}
            onPress={count.discardRows}
          />
        )
      }
      toolbar={
        <>
          <ChipGroup
            options={count.reasonOptions}
            value={reason}
            onChange={count.setReason}
          />
          <ItemEntryButtons
            onPick={editItem}
            onScan={() => navigation.navigate('StockCountScanner')}
          />
        </>
      }
      footer={
        rows.length > 0 && (
          <>
            <ErrorBanner error={count.saveError} />
            <Button label={t('count.save')} onPress={count.saveRows} />
          </>
        )
      }>
      <List
        data={rows}
        keyExtractor={row => row.itemId}
        renderItem={({item: row}) => renderRow(row)}
        empty={{
          icon: 'clipboard-outline',
          title: t('count.emptyTitle'),
          message: t(`count.hints.${reason}`),
        }}
      />
      {editedItem && (
        <AdjustmentSheet
          item={editedItem}
          listReason={reason}
          onClose={() => setEditedItem(null)}
        />
      )}
    </Screen>
  );
}
