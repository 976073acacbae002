import {joinDetails} from '@counterfoil/client/features/formatting';
import {useReturnForm} from '@counterfoil/client/features/returns';
import type {BillDetail} from '@counterfoil/domain/bills';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Banner,
  Card,
  Chip,
  ChipGroup,
  Column,
  KeyValueRows,
  Row,
  Screen,
  Section,
  SegmentedControl,
  SubmitFooter,
  TextField,
  useDiscardGuard,
} from '../../../components';
import {useAppNavigation, useOpenTab} from '../../../navigation';
import {ShiftEntrySheet} from '../../shifts';
import {ReturnLineCard} from './ReturnLineCard';

export function ReturnEditor({bill}: {bill: BillDetail}): ReactElement {
  const {t} = useTranslation('returns');
  const navigation = useAppNavigation();
  const openTab = useOpenTab();
  const form = useReturnForm(bill, {
    onRefunded(creditNoteId) {
      disableGuard();
      navigation.replace('CreditNote', {creditNoteId, isNew: true});
    },
    onExchangeStarted() {
      disableGuard();
      navigation.popToTop();
      openTab('Bill');
    },
  });
  const disableGuard = useDiscardGuard(form.isDirty);

  return (
    <Screen
      title={t('new')}
      subtitle={joinDetails([bill.billNo, bill.buyer?.name])}
      footer={<SubmitFooter form={form} submitLabel={form.submitLabel} />}>
      <Section
        title={t('fields.items')}
        trailing={
          <Chip label={form.bulkAction.label} onPress={form.bulkAction.run} />
        }>
        {form.lines.map(line => (
          <ReturnLineCard key={line.id} line={line} />
        ))}
      </Section>
      <Column gap="xs">
        <TextField
          control={form.control}
          name="reason"
          label={t('fields.reason')}
        />
        <Row gap="xs" wrap>
          {form.commonReasons.map(({label, fillReason}) => (
            <Chip key={label} label={label} onPress={fillReason} />
          ))}
        </Row>
      </Column>
      <Section title={form.outcome.label}>
        <SegmentedControl {...form.outcome} />
      </Section>
      <Section title={form.refundMode.label}>
        <ChipGroup {...form.refundMode} />
        {form.hint !== null && <Banner message={form.hint} />}
      </Section>
      {form.totals.length > 0 && (
        <Card>
          <KeyValueRows rows={form.totals} />
        </Card>
      )}
      {form.shiftPrompt && <ShiftEntrySheet {...form.shiftPrompt} />}
    </Screen>
  );
}
