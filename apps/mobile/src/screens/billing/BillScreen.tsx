import {
  selectHasCartLines,
  selectHasQuickPickItems,
  useCartEntry,
  useCartStatus,
  useLineEditor,
  useItemOptions,
} from '@counterfoil/client/features/cart';
import {selectItemCount} from '@counterfoil/client/features/catalog';
import {
  reportScanResult,
  SCAN_TONES,
  type ScanResult,
} from '@counterfoil/client/features/scanner';
import {selectCurrentCounter} from '@counterfoil/client/features/session';
import {useAppSelector} from '@counterfoil/client/store';
import type {Item} from '@counterfoil/domain/schemas';
import {useEffect, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import {
  Column,
  IconButton,
  Row,
  Screen,
  SearchBar,
  useToast,
} from '../../components';
import type {ScreenProps} from '../../navigation';
import {ShiftBanner} from '../shifts';
import {BillHeaderActions} from './components/BillHeaderActions';
import {CartLines} from './components/CartLines';
import {CheckoutBar} from './components/CheckoutBar';
import {LineSheet} from './components/LineSheet';
import {OrderPanel} from './components/OrderPanel';
import {QuickPickTiles} from './components/QuickPickTiles';
import {SearchResults} from './components/SearchResults';

const SEARCH_RESULT_LIMIT = 40;
/** One element for every render, so that Header is not rendered again. */
const HEADER_ACTIONS = <BillHeaderActions />;

export function BillScreen({navigation}: ScreenProps<'Bill'>): ReactElement {
  const {t} = useTranslation(['billing', 'common']);
  const showToast = useToast();
  const {addItem, addCode, pickItem} = useCartEntry();
  const {order, exchangeText, hasOpenBill} = useCartStatus();
  const counter = useAppSelector(selectCurrentCounter);
  const hasItems = useAppSelector(state => selectItemCount(state) > 0);

  const [query, setQuery] = useState('');
  const options = useItemOptions(query, SEARCH_RESULT_LIMIT);
  const isSearching = query.trim() !== '';

  const {editedLine, editLine, closeEditor} = useLineEditor();

  const [chosenView, setChosenView] = useState<'tiles' | 'lines' | null>(null);
  const defaultView = useAppSelector(state =>
    selectHasQuickPickItems(state) &&
    (!selectHasCartLines(state) || order?.kind === 'table')
      ? 'tiles'
      : 'lines',
  );
  const showsTiles = (chosenView ?? defaultView) === 'tiles';
  useEffect(
    () => navigation.addListener('blur', () => setChosenView(null)),
    [navigation],
  );

  function finishEntry(
    result: ScanResult | null,
    nextView: typeof chosenView = 'lines',
  ): void {
    if (!result || result.status === 'unknown') {
      return;
    }
    if (result.status === 'accepted' || result.status === 'warning') {
      // After a serial number lookup, the user may have started another search.
      setQuery(currentQuery => (currentQuery === query ? '' : currentQuery));
      setChosenView(nextView);
      Keyboard.dismiss();
    }
    if (result.status === 'warning' || result.status === 'rejected') {
      showToast(result.message, SCAN_TONES[result.status]);
    }
  }

  function submitQuery(): void {
    const [onlyOption] = options.length === 1 ? options : [];
    reportScanResult(
      onlyOption
        ? addItem(onlyOption)
        : addCode({value: query, symbology: 'unknown'}),
      finishEntry,
    );
  }

  function addTileItem(item: Item): void {
    finishEntry(pickItem(item, editLine), 'tiles');
  }

  function openScanner(): void {
    // The pill's button becomes Scan once the cart clears, which the second tap of a double tap can hit.
    if (navigation.isFocused()) {
      navigation.navigate('BillScanner');
    }
  }

  const toolbar = (
    <Row gap="sm">
      <Column flex>
        <SearchBar
          value={query}
          placeholder={t('search.placeholder')}
          onChangeText={setQuery}
          onSubmit={submitQuery}
          onScan={openScanner}
        />
      </Column>
      <IconButton
        icon={showsTiles ? 'list-outline' : 'grid-outline'}
        label={t(showsTiles ? 'quickPick.showBill' : 'quickPick.title')}
        disabled={isSearching}
        onPress={() => setChosenView(showsTiles ? 'lines' : 'tiles')}
      />
    </Row>
  );

  return (
    <Screen
      scroll={false}
      title={t('common:tabs.bill')}
      subtitle={counter?.name}
      actions={HEADER_ACTIONS}
      toolbar={
        <>
          {toolbar}
          {!isSearching && !hasOpenBill && <ShiftBanner />}
        </>
      }>
      {isSearching ? (
        <SearchResults
          query={query.trim()}
          options={options}
          onSubmit={submitQuery}
          onSelect={option => finishEntry(addItem(option))}
        />
      ) : (
        <Column flex gap="none">
          {(order !== null || exchangeText !== null) && <OrderPanel />}
          {showsTiles ? (
            <QuickPickTiles onSelect={addTileItem} />
          ) : (
            <CartLines onEditLine={editLine} />
          )}
        </Column>
      )}
      <CheckoutBar
        isVisible={hasItems && !isSearching}
        onEditLine={editLine}
        onScan={openScanner}
      />
      {editedLine && <LineSheet line={editedLine} onClose={closeEditor} />}
    </Screen>
  );
}
