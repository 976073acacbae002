import {useItemSearch} from '@counterfoil/client/features/catalog';
import type {ScanResult} from '@counterfoil/client/features/scanner';
import type {ScannedCode} from '@counterfoil/domain/barcodes';
import type {Item} from '@counterfoil/domain/schemas';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {IoAdd, IoBarcodeOutline} from 'react-icons/io5';
import {CameraScannerDialog, useKeyboardScanner} from '../../scanner';
import {Banner, Button, Combobox, IconButton, TwoLineCell} from '../../ui';
import {ItemFormDialog} from './ItemFormDialog';
import {StockBadge} from './StockBadge';

const OPTION_COUNT = 8;

interface ItemEntryBarProps {
  onPick: (item: Item) => void;
  onScan: (code: ScannedCode) => ScanResult;
  /** Set while a dialog of the page covers the bar. */
  isScannerPaused?: boolean;
}

/** Finds items by search, keyboard scanner or camera, and creates one that is missing. */
export function ItemEntryBar({
  onPick,
  onScan,
  isScannerPaused = false,
}: ItemEntryBarProps): ReactElement {
  const {t} = useTranslation(['items', 'scanner']);
  const [query, setQuery] = useState('');
  const [lastScan, setLastScan] = useState<ScanResult | null>(null);
  const [openDialog, setOpenDialog] = useState<'camera' | 'itemForm' | null>(
    null,
  );
  const {rows} = useItemSearch(query, {
    pageSize: OPTION_COUNT,
  });
  const unknownCode =
    lastScan?.status === 'unknown' ? lastScan.itemCode : undefined;

  const scanCode = (code: ScannedCode): void => setLastScan(onScan(code));
  useKeyboardScanner(scanCode, !isScannerPaused);

  function pickItem(item: Item): void {
    setQuery('');
    setLastScan(null);
    setOpenDialog(null);
    onPick(item);
  }

  const scanBanner =
    lastScan?.status === 'unknown' ? (
      <Banner
        tone="warning"
        action={
          <Button size="small" onClick={() => setOpenDialog('itemForm')}>
            {t('scanner:createItem')}
          </Button>
        }>
        {t('scanner:notFound', {code: unknownCode})}
      </Banner>
    ) : (
      lastScan && (
        <Banner tone={lastScan.status === 'accepted' ? 'success' : 'danger'}>
          {lastScan.message}
        </Banner>
      )
    );

  return (
    <>
      <div className="flex gap-2">
        <Combobox
          label={t('searchToAdd')}
          query={query}
          options={query.trim() ? rows : []}
          data-scan-input
          getOptionKey={item => item.id}
          emptyMessage={t('empty.noMatches.title')}
          onQueryChange={setQuery}
          onSelect={pickItem}
          className="min-w-0 flex-1"
          renderOption={item => (
            <span className="flex items-center justify-between gap-3">
              <TwoLineCell
                isWrapped
                primary={item.name}
                secondary={item.code}
              />
              <StockBadge item={item} />
            </span>
          )}
        />
        <IconButton
          variant="secondary"
          icon={IoBarcodeOutline}
          label={t('scanner:useCamera')}
          onClick={() => setOpenDialog('camera')}
        />
        <IconButton
          variant="secondary"
          icon={IoAdd}
          label={t('form.newTitle')}
          onClick={() => setOpenDialog('itemForm')}
        />
      </div>
      {openDialog === 'camera' ? (
        <CameraScannerDialog
          onScan={scanCode}
          onClose={() => setOpenDialog(null)}>
          {scanBanner}
        </CameraScannerDialog>
      ) : (
        scanBanner
      )}
      {openDialog === 'itemForm' && (
        <ItemFormDialog
          code={unknownCode}
          onSaved={pickItem}
          onClose={() => setOpenDialog(null)}
        />
      )}
    </>
  );
}
