import type {
  CompletedSale,
  useCompletedSale,
} from '@counterfoil/client/features/cart';
import {useAutomaticPrint} from '@counterfoil/client/features/delivery';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {IoArrowUndoOutline} from 'react-icons/io5';
import {useShortcuts} from '../../../hooks/useShortcuts';
import {ButtonLink, Deferred} from '../../../ui';
import {BillActions, usePrintBill} from '../../delivery';
import {SHORTCUTS} from '../shortcuts';
import {SummaryList} from './SummaryList';

interface BillDoneDetailsProps {
  sale: CompletedSale;
  view: NonNullable<ReturnType<typeof useCompletedSale>>;
}

export function BillDoneDetails({
  sale,
  view,
}: BillDoneDetailsProps): ReactElement {
  const {t} = useTranslation('billing');
  const printBill = usePrintBill();
  const print = (): void => printBill(view.bill);
  useAutomaticPrint(sale.billId, print);
  useShortcuts({[SHORTCUTS.print]: print});

  // The total and the change show first; the buttons and the summary take longer to render.
  return (
    <Deferred>
      <BillActions bill={view.bill} printShortcut={SHORTCUTS.print} />
      {sale.exchange && (
        <ButtonLink
          to={`/returns/${sale.exchange.creditNoteId}`}
          icon={IoArrowUndoOutline}
          className="w-full">
          {t('done.creditNote', {noteNo: sale.exchange.noteNo})}
        </ButtonLink>
      )}
      <div className="max-lg:hidden">
        <SummaryList rows={view.rows} />
      </div>
    </Deferred>
  );
}
