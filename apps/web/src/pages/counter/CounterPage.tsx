import {
  selectCartCustomer,
  selectCartLinesNewestFirst,
  selectHasOpenBill,
  selectHasQuickPickItems,
  useCheckout,
  useLineEditor,
  type CompletedSale,
} from '@counterfoil/client/features/cart';
import {useAppSelector, useAppStore} from '@counterfoil/client/store';
import type {ScannedCode} from '@counterfoil/domain/barcodes';
import {findLineError} from '@counterfoil/domain/cart';
import {useRef, useState, type MouseEvent, type ReactElement} from 'react';
import {flushSync} from 'react-dom';
import {useTranslation} from 'react-i18next';
import {useShortcuts} from '../../hooks/useShortcuts';
import {useStableCallback} from '../../hooks/useStableCallback';
import {useKeyboardScanner} from '../../scanner';
import {createLazyComponent, Page, usePreloadLazyComponents} from '../../ui';
import {LazyShiftEntryDialog, ShiftBanner} from '../shifts';
import {BillDonePanel} from './checkout/BillDonePanel';
import {CheckoutPanel} from './checkout/CheckoutPanel';
import {PaymentDialog} from './checkout/PaymentDialog';
import {CounterActions} from './CounterActions';
import {ItemEntryBar} from './entry/ItemEntryBar';
import {QuickPickPanel} from './entry/QuickPickPanel';
import {useItemEntry} from './entry/useItemEntry';
import {CartLines} from './lines/CartLines';
import {OrderPanel} from './orders/OrderPanel';
import {SHORTCUTS} from './shortcuts';

const LineDialog = createLazyComponent(
  async () => (await import('./lines/LineDialog')).LineDialog,
);

const TWO_COLUMN_QUERY = '(width >= 64rem)';

/** A clicked button leaves the focus in the search box, so that Enter does not press it again. */
function preventButtonFocus(event: MouseEvent): void {
  const {target, currentTarget} = event;
  if (
    target instanceof Element &&
    currentTarget.contains(target.closest('button'))
  ) {
    event.preventDefault();
  }
}

export function CounterPage(): ReactElement {
  const {t} = useTranslation('counter');
  const {getState} = useAppStore();
  const searchRef = useRef<HTMLInputElement>(null);
  const focusSearch = useStableCallback(() => searchRef.current?.focus());
  const entry = useItemEntry();
  // A sale must not wait for the network when it first needs a dialog or prints.
  usePreloadLazyComponents();

  const hasQuickPickItems = useAppSelector(selectHasQuickPickItems);
  const [showsTiles, setShowsTiles] = useState(
    () => hasQuickPickItems && matchMedia(TWO_COLUMN_QUERY).matches,
  );
  const toggleTiles = useStableCallback(() => setShowsTiles(!showsTiles));

  const {editedLine, editLine, closeEditor} = useLineEditor();

  const [completedSale, setCompletedSale] = useState<CompletedSale | null>(
    null,
  );
  const isBillStarted = useAppSelector(
    state => selectHasOpenBill(state) || selectCartCustomer(state) !== null,
  );
  if (completedSale && isBillStarted) {
    setCompletedSale(null);
  }

  const [isPaying, setIsPaying] = useState(false);
  const checkout = useCheckout({
    onCompleted(sale) {
      // Without flushSync, the browser first paints a frame with the emptied cart.
      flushSync(() => {
        setIsPaying(false);
        setCompletedSale(sale);
        entry.clearResult();
      });
    },
  });
  // The store empties the cart one render before onCompleted runs.
  const isBillStored = checkout.isCompleting && !isBillStarted;
  const completeBill = useStableCallback(checkout.complete);
  const cancelPayment = useStableCallback(
    () => !checkout.isCompleting && setIsPaying(false),
  );

  const startPayment = useStableCallback(() => {
    const lines = selectCartLinesNewestFirst(getState());
    const invalidLine = lines.find(findLineError);
    editLine(invalidLine?.id ?? null);
    setIsPaying(lines.length > 0 && !invalidLine);
  });

  function addScannedCode(code: ScannedCode): void {
    if (checkout.isCompleting) {
      entry.rejectCode(t('scanIgnored'));
      return;
    }
    // Leaving the payment step also keeps a scanner that sends Enter twice from completing the bill.
    setIsPaying(false);
    entry.addCode(code);
    focusSearch();
  }
  useKeyboardScanner(addScannedCode, true, {
    isEnterGuarded: isPaying || checkout.shiftPrompt !== null,
  });
  useShortcuts({[SHORTCUTS.search]: focusSearch});

  return (
    <Page
      layout="fill"
      title={t('title')}
      actions={
        <div className="contents" onMouseDown={preventButtonFocus}>
          <CounterActions showsTiles={showsTiles} onToggleTiles={toggleTiles} />
        </div>
      }>
      <div
        className="flex min-h-0 flex-1 gap-4 max-lg:flex-col"
        onMouseDown={preventButtonFocus}>
        <div className="flex min-h-0 min-w-0 flex-1 flex-col gap-3">
          <ItemEntryBar entry={entry} searchRef={searchRef} />
          <ShiftBanner />
          <OrderPanel />
          {showsTiles && <QuickPickPanel onEditLine={editLine} />}
          <CartLines
            entry={entry}
            searchRef={searchRef}
            onEditLine={editLine}
            onSubmit={startPayment}
          />
        </div>
        <div className="flex w-80 shrink-0 flex-col gap-3 max-lg:contents min-[83rem]:w-92">
          {completedSale ? (
            <BillDonePanel
              sale={completedSale}
              onClose={() => setCompletedSale(null)}
            />
          ) : (
            !isBillStored && (
              <CheckoutPanel
                onCustomerSelected={focusSearch}
                onPay={startPayment}
              />
            )
          )}
        </div>
      </div>
      {editedLine && <LineDialog line={editedLine} onClose={closeEditor} />}
      {isPaying && !isBillStored && (
        <PaymentDialog
          notice={checkout.notice}
          isSaving={checkout.showsSpinner}
          onComplete={completeBill}
          onClose={cancelPayment}
        />
      )}
      {checkout.shiftPrompt && (
        <LazyShiftEntryDialog {...checkout.shiftPrompt} />
      )}
    </Page>
  );
}
