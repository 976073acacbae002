import {
  customerChanged,
  selectCartCustomer,
  useCreditText,
  usePriceListText,
} from '@counterfoil/client/features/cart';
import {selectCustomerSearchResults} from '@counterfoil/client/features/catalog';
import {useAppDispatch, useAppSelector} from '@counterfoil/client/store';
import type {Customer} from '@counterfoil/domain/schemas';
import {useRef, useState, type ReactElement} from 'react';
import {flushSync} from 'react-dom';
import {useTranslation} from 'react-i18next';
import {IoClose, IoPersonAddOutline, IoPersonOutline} from 'react-icons/io5';
import {useShortcuts} from '../../../hooks/useShortcuts';
import {
  Combobox,
  createLazyComponent,
  IconBox,
  IconButton,
  TwoLineCell,
} from '../../../ui';
import {isTouchScreen} from '../isTouchScreen';
import {SHORTCUTS} from '../shortcuts';

const CustomerDetails = createLazyComponent(
  async () => (await import('./CustomerDetails')).CustomerDetails,
  {isOptional: true},
);
const QuickAddDialog = createLazyComponent(
  async () => (await import('./QuickAddDialog')).QuickAddDialog,
);

const RESULT_LIMIT = 6;
const NEW_CUSTOMER = 'new';

interface CustomerFieldProps {
  scope: 'page' | 'dialog';
  autoFocus?: boolean;
  onSelected: () => void;
}

function CustomerSearch({
  autoFocus,
  onSelected,
}: Omit<CustomerFieldProps, 'scope'>): ReactElement {
  const {t} = useTranslation(['billing', 'counter']);
  const dispatch = useAppDispatch();
  const [query, setQuery] = useState('');
  const [isAdding, setIsAdding] = useState(false);
  const matches = useAppSelector(state =>
    query.trim()
      ? selectCustomerSearchResults(state, query, {limit: RESULT_LIMIT})
      : null,
  );

  function selectCustomer({id}: Customer): void {
    // The quick-add dialog must release the focus before onSelected moves it.
    flushSync(() => dispatch(customerChanged(id)));
    if (!isTouchScreen()) {
      onSelected();
    }
  }

  return (
    <>
      <Combobox<Customer | typeof NEW_CUSTOMER>
        label={t('customer.title')}
        placeholder={t('counter:customerPlaceholder')}
        shortcut={SHORTCUTS.customer}
        autoFocus={autoFocus}
        query={query}
        options={matches ? [...matches, NEW_CUSTOMER] : []}
        getOptionKey={option => (option === NEW_CUSTOMER ? option : option.id)}
        renderOption={option =>
          option === NEW_CUSTOMER ? (
            <span className="flex items-center gap-2 font-bold text-accent-text">
              <IoPersonAddOutline aria-hidden className="size-4.5" />
              {t('customer.add')}
            </span>
          ) : (
            <TwoLineCell
              primary={option.name}
              secondary={<CustomerDetails customer={option} />}
            />
          )
        }
        emptyMessage={t('customer.empty')}
        onQueryChange={setQuery}
        onSelect={option =>
          option === NEW_CUSTOMER ? setIsAdding(true) : selectCustomer(option)
        }
      />
      {isAdding && (
        <QuickAddDialog
          query={query}
          onSelect={selectCustomer}
          onClose={() => setIsAdding(false)}
        />
      )}
    </>
  );
}

export function CustomerField({
  scope,
  ...searchProps
}: CustomerFieldProps): ReactElement {
  const {t} = useTranslation('billing');
  const dispatch = useAppDispatch();
  const customer = useAppSelector(selectCartCustomer);
  const creditText = useCreditText(customer);
  const priceListText = usePriceListText(customer);
  const fieldRef = useRef<HTMLDivElement>(null);
  const focusField = (): void =>
    fieldRef.current?.querySelector<HTMLElement>('input, button')?.focus();
  useShortcuts({[SHORTCUTS.customer]: focusField}, scope);

  function removeCustomer(): void {
    flushSync(() => dispatch(customerChanged(null)));
    focusField();
  }

  return (
    <div ref={fieldRef}>
      {customer ? (
        <div className="flex items-center gap-3">
          <IconBox icon={IoPersonOutline} />
          <div className="min-w-0 flex-1">
            <TwoLineCell primary={customer.name} secondary={customer.taxId} />
            <p className="text-xs text-secondary">{priceListText}</p>
            <p className="text-xs font-semibold text-warning">{creditText}</p>
          </div>
          <IconButton
            size="small"
            icon={IoClose}
            label={t('customer.remove')}
            onClick={removeCustomer}
          />
        </div>
      ) : (
        <CustomerSearch {...searchProps} />
      )}
    </div>
  );
}
