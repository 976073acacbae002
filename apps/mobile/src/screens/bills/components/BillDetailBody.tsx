import {
  useBillView,
  type BillLineView,
} from '@counterfoil/client/features/bills';
import type {BillDetail} from '@counterfoil/domain/bills';
import {formatMoney} from '@counterfoil/domain/money';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  AppText,
  Badge,
  Banner,
  Button,
  Card,
  Column,
  KeyValueRows,
  ListRow,
  Row,
  RowGroup,
  Section,
} from '../../../components';
import {useAppNavigation} from '../../../navigation';
import {BillActions, CreditNoteActions} from '../../delivery';
import {BillBadges} from './BillBadges';
import {CancelBillSheet} from './CancelBillSheet';

function LineRow({line}: {line: BillLineView}): ReactElement {
  return (
    <ListRow title={line.name} subtitle={line.pricing} value={line.lineTotal}>
      {line.details ? (
        <AppText variant="caption">{line.details}</AppText>
      ) : null}
      <Row gap="xs" wrap>
        {line.discount && (
          <Badge tone="success" icon="pricetag" label={line.discount} />
        )}
        {line.returnedQty && (
          <Badge tone="warning" icon="arrow-undo" label={line.returnedQty} />
        )}
      </Row>
    </ListRow>
  );
}

export function BillDetailBody({bill}: {bill: BillDetail}): ReactElement {
  const {t} = useTranslation(['bills', 'returns']);
  const navigation = useAppNavigation();
  const {
    createdAt,
    lines,
    totals,
    sections,
    creditNotes,
    rejectionMessage,
    canReturn,
    cancellation,
  } = useBillView(bill);
  const [isCancelOpen, setIsCancelOpen] = useState(false);

  return (
    <>
      {rejectionMessage && <Banner tone="danger" message={rejectionMessage} />}
      <Card>
        <Column gap="xs" align="center">
          <AppText
            variant="display"
            style={bill.status === 'cancelled' && styles.cancelledTotal}>
            {formatMoney(bill.grandTotal, bill.seller.currency)}
          </AppText>
          <AppText variant="caption">{createdAt}</AppText>
          <BillBadges
            showsSynced
            bill={bill}
            hasReturn={creditNotes.length > 0}
          />
        </Column>
      </Card>
      <BillActions bill={bill} />
      {canReturn && (
        <Button
          variant="secondary"
          icon="arrow-undo-outline"
          label={t('returns:action')}
          onPress={() => navigation.navigate('NewReturn', {billId: bill.id})}
        />
      )}
      <Section title={t('sections.items')}>
        <RowGroup>
          {lines.map(line => (
            <LineRow key={line.id} line={line} />
          ))}
        </RowGroup>
        <Card>
          <KeyValueRows rows={totals} />
        </Card>
      </Section>
      {sections.map(({title, rows}) => (
        <Section key={title} title={title}>
          <Card>
            <KeyValueRows rows={rows} />
          </Card>
        </Section>
      ))}
      {creditNotes.length > 0 && (
        <Section title={t('sections.returns')}>
          {creditNotes.map(({creditNote, caption, rows}) => (
            <Card key={creditNote.id}>
              <AppText variant="heading">{creditNote.noteNo}</AppText>
              <AppText variant="caption">{caption}</AppText>
              <KeyValueRows rows={rows} />
              <CreditNoteActions creditNote={creditNote} bill={bill} />
            </Card>
          ))}
        </Section>
      )}
      {cancellation && (
        <Column gap="sm">
          <Button
            variant="danger"
            icon="close-circle-outline"
            label={t('cancel.action')}
            disabled={cancellation.blockedReason !== null}
            onPress={() => setIsCancelOpen(true)}
          />
          {cancellation.blockedReason && (
            <AppText variant="caption" align="center">
              {cancellation.blockedReason}
            </AppText>
          )}
        </Column>
      )}
      {isCancelOpen && (
        <CancelBillSheet bill={bill} onClose={() => setIsCancelOpen(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  cancelledTotal: {textDecorationLine: 'line-through'},
});
