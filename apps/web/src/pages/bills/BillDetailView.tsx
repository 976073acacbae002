import {
  useBillView,
  type BillLineView,
} from '@counterfoil/client/features/bills';
import type {BillDetail} from '@counterfoil/domain/bills';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  IoArrowUndo,
  IoArrowUndoOutline,
  IoCloseCircleOutline,
  IoPricetag,
} from 'react-icons/io5';
import {
  Badge,
  Banner,
  Button,
  ButtonLink,
  Card,
  KeyValueList,
  Page,
} from '../../ui';
import {BillActions, CreditNoteActions} from '../delivery';
import {BillBadges} from './BillBadges';
import {CancelBillDialog} from './CancelBillDialog';

function LineItem({line}: {line: BillLineView}): ReactElement {
  return (
    <li className="grid grid-cols-[1fr_auto] gap-x-4 gap-y-1 border-b border-secondary/15 py-3 first:pt-0 sm:grid-cols-[1fr_auto_minmax(7rem,auto)]">
      <div className="min-w-0 space-y-1 wrap-anywhere max-sm:col-span-full">
        <p className="font-semibold">{line.name}</p>
        {line.details && (
          <p className="text-xs text-secondary">{line.details}</p>
        )}
        <div className="flex flex-wrap gap-1 empty:hidden">
          {line.discount && (
            <Badge tone="success" icon={IoPricetag}>
              {line.discount}
            </Badge>
          )}
          {line.returnedQty && (
            <Badge tone="warning" icon={IoArrowUndo}>
              {line.returnedQty}
            </Badge>
          )}
        </div>
      </div>
      <p className="text-secondary tabular-nums">{line.pricing}</p>
      <p className="text-right font-bold tabular-nums">{line.lineTotal}</p>
    </li>
  );
}

export function BillDetailView({bill}: {bill: BillDetail}): ReactElement {
  const {t} = useTranslation(['bills', 'returns']);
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
    <Page
      title={bill.billNo}
      description={createdAt}
      badge={<BillBadges bill={bill} hasReturn={creditNotes.length > 0} />}
      backTo="/bills"
      actions={
        <>
          {canReturn && (
            <ButtonLink
              to={`/returns/new/${bill.id}`}
              icon={IoArrowUndoOutline}>
              {t('returns:action')}
            </ButtonLink>
          )}
          {cancellation && (
            <Button
              variant="danger"
              icon={IoCloseCircleOutline}
              disabled={cancellation.blockedReason !== null}
              onClick={() => setIsCancelOpen(true)}>
              {t('cancel.action')}
            </Button>
          )}
        </>
      }>
      {rejectionMessage && <Banner tone="danger">{rejectionMessage}</Banner>}
      {cancellation?.blockedReason && (
        <Banner tone="neutral">{cancellation.blockedReason}</Banner>
      )}
      <div className="grid items-start gap-4 xl:grid-cols-[minmax(0,1fr)_26rem]">
        <div className="min-w-0 space-y-4">
          <Card title={t('sections.items')}>
            <ul>
              {lines.map(line => (
                <LineItem key={line.id} line={line} />
              ))}
            </ul>
            <div className="ml-auto pt-4 sm:max-w-xs">
              <KeyValueList rows={totals} />
            </div>
          </Card>
          {creditNotes.map(({creditNote, caption, rows}) => (
            <Card
              key={creditNote.id}
              title={`${t('sections.returns')}: ${creditNote.noteNo}`}
              description={caption}>
              <div className="space-y-4">
                <KeyValueList rows={rows} />
                <CreditNoteActions creditNote={creditNote} bill={bill} />
              </div>
            </Card>
          ))}
        </div>
        <div className="min-w-0 space-y-4">
          <Card>
            <BillActions bill={bill} />
          </Card>
          {sections.map(({title, rows}) => (
            <Card key={title} title={title}>
              <KeyValueList rows={rows} />
            </Card>
          ))}
        </div>
      </div>
      {isCancelOpen && (
        <CancelBillDialog bill={bill} onClose={() => setIsCancelOpen(false)} />
      )}
    </Page>
  );
}
