import {
  useCreditNoteView,
  type CreditNoteDetail,
} from '@counterfoil/client/features/returns';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  IoAdd,
  IoArrowUndo,
  IoCheckmarkCircle,
  IoReceiptOutline,
} from 'react-icons/io5';
import {
  Badge,
  Banner,
  ButtonLink,
  Card,
  IconBox,
  KeyValueList,
  Page,
} from '../../ui';
import {AmountList} from '../bills/AmountList';
import {CreditNoteActions} from '../delivery';

export function CreditNoteView({
  isNew,
  ...detail
}: CreditNoteDetail & {isNew?: boolean}): ReactElement {
  const {t} = useTranslation(['returns', 'billing', 'bills']);
  const view = useCreditNoteView(detail);
  const {creditNote, bill} = detail;
  return (
    <Page
      title={creditNote.noteNo}
      badge={
        <Badge tone={view.statusBadge.tone}>{view.statusBadge.label}</Badge>
      }
      backTo="/returns"
      actions={
        <>
          <ButtonLink to={`/bills/${bill.id}`} icon={IoReceiptOutline}>
            {`${t('fields.bill')}: ${bill.billNo}`}
          </ButtonLink>
          {isNew && (
            <ButtonLink to="/counter" variant="primary" icon={IoAdd}>
              {t('billing:done.newBill')}
            </ButtonLink>
          )}
        </>
      }>
      {view.errorMessage && <Banner tone="danger">{view.errorMessage}</Banner>}
      <div className="grid items-start gap-4 xl:grid-cols-[26rem_minmax(0,1fr)] xl:grid-rows-[auto_1fr]">
        <Card className="space-y-4">
          <div role="status" className="flex items-center gap-4">
            <IconBox
              icon={isNew ? IoCheckmarkCircle : IoArrowUndo}
              tone={isNew ? 'success' : 'warning'}
              size="large"
            />
            <div className="min-w-0">
              <h2 className="font-semibold text-secondary">
                {t(isNew ? 'done' : 'fields.creditNote')}
              </h2>
              <p className="text-3xl font-black tracking-tight wrap-anywhere tabular-nums">
                {view.total}
              </p>
            </div>
          </div>
          <KeyValueList rows={view.refunds} />
          <CreditNoteActions {...detail} isNewNote={isNew} />
        </Card>
        <Card title={t('bills:sections.items')} className="xl:row-span-2">
          <AmountList rows={view.lines} />
          <div className="ml-auto pt-6 sm:max-w-xs">
            <KeyValueList rows={view.totals} />
          </div>
        </Card>
        <Card title={t('bills:sections.details')}>
          <KeyValueList rows={view.details} />
        </Card>
      </div>
    </Page>
  );
}
