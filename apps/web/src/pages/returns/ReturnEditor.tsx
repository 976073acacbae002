import {joinDetails} from '@counterfoil/client/features/formatting';
import {
  useReturnForm,
  type ReturnHandlers,
} from '@counterfoil/client/features/returns';
import type {BillDetail} from '@counterfoil/domain/bills';
import type {KeyboardEvent, ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Banner,
  Button,
  Card,
  DiscardGuard,
  Form,
  KeyValueList,
  Page,
  TextField,
} from '../../ui';
import {ShiftEntryDialog} from '../shifts';
import {ChoiceField} from './ChoiceField';
import {ReturnLineRow} from './ReturnLineRow';

/** A refund cannot be undone, so the Enter that ends a quantity or a scanned code must not submit it. */
function preventEnter(event: KeyboardEvent): void {
  if (event.key === 'Enter') {
    event.preventDefault();
  }
}

export function ReturnEditor({
  bill,
  ...handlers
}: ReturnHandlers & {bill: BillDetail}): ReactElement {
  const {t} = useTranslation('returns');
  const form = useReturnForm(bill, handlers);
  const {bulkAction, hint, errorMessage} = form;
  return (
    <Page
      title={t('new')}
      description={joinDetails([bill.billNo, bill.buyer?.name])}
      backTo="/returns/new">
      <Form onSubmit={form.submit}>
        <div className="grid items-start gap-4 xl:grid-cols-[minmax(0,1fr)_28rem]">
          <Card
            title={t('fields.items')}
            actions={
              <Button size="small" onClick={bulkAction.run}>
                {bulkAction.label}
              </Button>
            }>
            <ul
              className="divide-y divide-secondary/15"
              onKeyDown={preventEnter}>
              {form.lines.map(line => (
                <ReturnLineRow key={line.id} line={line} />
              ))}
            </ul>
          </Card>
          <Card className="flex flex-col gap-4 xl:sticky xl:top-4">
            <div className="space-y-2">
              <TextField
                control={form.control}
                name="reason"
                label={t('fields.reason')}
              />
              <div className="flex flex-wrap gap-2">
                {form.commonReasons.map(({label, fillReason}) => (
                  <Button key={label} size="small" onClick={fillReason}>
                    {label}
                  </Button>
                ))}
              </div>
            </div>
            <ChoiceField {...form.outcome} />
            <ChoiceField {...form.refundMode} />
            {hint && <Banner>{hint}</Banner>}
            {form.totals.length > 0 && <KeyValueList rows={form.totals} />}
            {errorMessage && <Banner tone="danger">{errorMessage}</Banner>}
            <Button
              type="submit"
              variant="primary"
              size="large"
              isLoading={form.isSubmitting}>
              {form.submitLabel}
            </Button>
          </Card>
        </div>
      </Form>
      {form.shiftPrompt ? (
        <ShiftEntryDialog {...form.shiftPrompt} />
      ) : (
        form.isDirty && <DiscardGuard />
      )}
    </Page>
  );
}
