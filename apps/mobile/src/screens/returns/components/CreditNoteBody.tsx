import {
  useCreditNoteView,
  type CreditNoteDetail,
} from '@counterfoil/client/features/returns';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  AppText,
  Badge,
  Card,
  Column,
  Divider,
  ErrorBanner,
  IconBox,
  KeyValueRows,
  ListCard,
  ListRow,
  Row,
  RowGroup,
  Section,
} from '../../../components';
import {useAppNavigation} from '../../../navigation';
import {CreditNoteActions} from '../../delivery';

export function CreditNoteBody({
  isNew,
  ...detail
}: CreditNoteDetail & {isNew?: boolean}): ReactElement {
  const {t} = useTranslation(['returns', 'bills']);
  const navigation = useAppNavigation();
  const view = useCreditNoteView(detail);
  const {creditNote, bill} = detail;
  return (
    <>
      <ErrorBanner error={view.errorMessage} />
      <Card>
        <Row gap="lg">
          <IconBox
            name={isNew ? 'checkmark-circle' : 'arrow-undo'}
            tone={isNew ? 'success' : 'warning'}
            size={72}
          />
          <Column flex gap="xs">
            <AppText variant="strong" color="secondaryText" selectable>
              {creditNote.noteNo}
            </AppText>
            <AppText variant="display" numberOfLines={1} adjustsFontSizeToFit>
              {view.total}
            </AppText>
            <Badge {...view.statusBadge} />
          </Column>
        </Row>
        {view.refunds.length > 0 && <Divider />}
        <KeyValueRows rows={view.refunds} />
      </Card>
      <CreditNoteActions {...detail} isNewNote={isNew} />
      <Section title={t('bills:sections.items')}>
        <RowGroup>
          {view.lines.map(({id, ...line}) => (
            <ListRow key={id} {...line} />
          ))}
        </RowGroup>
        <Card>
          <KeyValueRows rows={view.totals} />
        </Card>
      </Section>
      <Section title={t('bills:sections.details')}>
        <Card>
          <KeyValueRows rows={view.details} />
        </Card>
        <ListCard
          icon="receipt-outline"
          title={t('fields.bill')}
          subtitle={bill.billNo}
          onPress={() => navigation.navigate('BillDetail', {billId: bill.id})}
        />
      </Section>
    </>
  );
}
