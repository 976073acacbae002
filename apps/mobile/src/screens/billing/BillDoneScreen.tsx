import {useCompletedSale} from '@counterfoil/client/features/cart';
import {useDeferredValue, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  AppText,
  Badge,
  Banner,
  Button,
  Card,
  Column,
  Divider,
  IconBox,
  KeyValueRow,
  ListCard,
  Row,
  Screen,
} from '../../components';
import type {ScreenProps} from '../../navigation';
import {BillActions} from '../delivery';
import {SummaryCard} from './components/SummaryCard';

export function BillDoneScreen({
  route,
  navigation,
}: ScreenProps<'BillDone'>): ReactElement {
  const {t} = useTranslation('billing');
  const sale = useCompletedSale(route.params);
  const {exchange} = route.params;
  // The total and the change are rendered first, and the rest while the screen slides in.
  const showsDetails = useDeferredValue(true, false);
  return (
    <Screen
      title={t('done.title')}
      footer={
        <Button
          icon="add"
          label={t('done.newBill')}
          onPress={() => navigation.popTo('Bill')}
        />
      }>
      {sale?.warning && <Banner tone="warning" message={sale.warning} />}
      {sale && (
        <Card>
          <Row gap="lg">
            <IconBox name="checkmark-circle" tone="success" size={72} />
            <Column flex gap="xs">
              <AppText variant="strong" color="secondaryText" selectable>
                {sale.bill.billNo}
              </AppText>
              <AppText variant="display" numberOfLines={1} adjustsFontSizeToFit>
                {sale.total}
              </AppText>
              <Badge
                label={sale.syncLabel}
                tone={sale.bill.syncState === 'synced' ? 'success' : 'accent'}
              />
            </Column>
          </Row>
          {sale.payout && (
            <>
              <Divider />
              <KeyValueRow isTotal {...sale.payout} valueColor="successText" />
            </>
          )}
        </Card>
      )}
      {sale && showsDetails && (
        <>
          <BillActions isNewBill bill={sale.bill} />
          <SummaryCard rows={sale.rows} />
          {exchange && (
            <ListCard
              icon="arrow-undo-outline"
              title={t('done.creditNote', {noteNo: exchange.noteNo})}
              onPress={() =>
                navigation.navigate('CreditNote', {
                  creditNoteId: exchange.creditNoteId,
                })
              }
            />
          )}
        </>
      )}
    </Screen>
  );
}
