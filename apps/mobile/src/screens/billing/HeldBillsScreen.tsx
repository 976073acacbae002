import {
  resumeHeldBill,
  useCartStatus,
  useHeldBillRows,
  type HeldBillRow,
} from '@counterfoil/client/features/cart';
import {useAppDispatch} from '@counterfoil/client/store';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  AppText,
  Badge,
  Column,
  IconButton,
  List,
  ListRow,
  Row,
  RowGroup,
  Screen,
  SwipeActions,
} from '../../components';
import type {ScreenProps} from '../../navigation';
import {ORDER_ICONS} from './orderIcons';
import {useBillActions} from './useBillActions';

export function HeldBillsScreen({
  navigation,
}: ScreenProps<'HeldBills'>): ReactElement {
  const {t} = useTranslation('orders');
  const dispatch = useAppDispatch();
  const rows = useHeldBillRows();
  const {heldBillsTitle} = useCartStatus();
  const {discardHeldBill} = useBillActions();

  function resumeBill({id}: HeldBillRow): void {
    dispatch(resumeHeldBill(id));
    navigation.popTo('Bill');
  }

  return (
    <Screen scroll={false} title={heldBillsTitle}>
      <List
        data={rows}
        keyExtractor={row => row.id}
        empty={{
          icon: ORDER_ICONS.held,
          title: t('empty.title'),
          message: t('empty.message'),
        }}
        renderItem={({item: row}) => (
          <SwipeActions
            actions={[
              {
                label: t('discard.confirm'),
                icon: 'trash-outline',
                tone: 'danger',
                onPress: () => discardHeldBill(row),
              },
            ]}>
            <RowGroup>
              <Row gap="none">
                <Column flex>
                  <ListRow
                    title={row.title}
                    subtitle={row.details}
                    onPress={() => resumeBill(row)}>
                    <AppText variant="caption" numberOfLines={1}>
                      {row.preview}
                    </AppText>
                    <AppText variant="heading">{row.total}</AppText>
                    {row.needsTicket && (
                      <Badge tone="warning" label={t('ticket.pending')} />
                    )}
                  </ListRow>
                </Column>
                <IconButton
                  variant="plain"
                  icon="trash-outline"
                  color="dangerText"
                  label={t('discard.action', {name: row.title})}
                  onPress={() => discardHeldBill(row)}
                />
              </Row>
            </RowGroup>
          </SwipeActions>
        )}
      />
    </Screen>
  );
}
