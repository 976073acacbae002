import {
  useBook,
  useBookFormatters,
} from '@counterfoil/client/features/accounting';
import {useDebouncedSearch} from '@counterfoil/client/features/bills';
import {useCurrentStore} from '@counterfoil/client/features/catalog';
import {joinDetails} from '@counterfoil/client/features/formatting';
import {
  ACCOUNTS,
  isPartyAccount,
  listStoreAccounts,
  sumSides,
  type Account,
  type PartyAccount,
} from '@counterfoil/domain/accounting';
import {idSchema} from '@counterfoil/domain/validation';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {IoClose} from 'react-icons/io5';
import {useUrlChoice, useUrlFilters, useUrlQuery} from '../../hooks/urlState';
import {ButtonLink, SearchInput, Select, Toolbar, TwoLineCell} from '../../ui';
import {BookLayout} from './BookLayout';
import {getVoucherKey, getVoucherPath, useBookColumns} from './useBookColumns';
import {useBookRange} from './useBookRange';

const SIDES = ['debit', 'credit'] as const;
const EMPTY_SELECTION = {account: '', partyId: '', q: ''};
const PARTY_BOOKS = {
  customers: 'customer-balances',
  suppliers: 'supplier-balances',
} as const;

function AccountSelect({account}: {account: Account}): ReactElement {
  const {t} = useTranslation('accounting');
  const [, setSelection] = useUrlFilters(EMPTY_SELECTION);
  return (
    <Select
      aria-label={t('columns.account')}
      options={listStoreAccounts(useCurrentStore()).map(value => ({
        value,
        label: t(`accounts.${value}`),
      }))}
      value={account}
      onChange={value => setSelection({...EMPTY_SELECTION, account: value})}
      className="max-sm:w-full"
    />
  );
}

function PartyBalances({account}: {account: PartyAccount}): ReactElement {
  const {t} = useTranslation('accounting');
  const {range, getTabPath} = useBookRange();
  const [search, setSearch] = useUrlQuery();
  const filter = {...range, search: useDebouncedSearch(search)};
  const {list, firstPage} = useBook(PARTY_BOOKS[account], filter);
  // The totals are the whole account's, so they would not match a search's rows.
  const totals = filter.search ? undefined : firstPage?.totals;
  const {createAmountColumn} = useBookColumns(list.rows, totals);

  return (
    <BookLayout
      {...list}
      name={PARTY_BOOKS[account]}
      filter={filter}
      label={t(`accounts.${account}`)}
      columns={[
        {
          id: 'party',
          header: t('columns.party'),
          renderCell: row => (
            <TwoLineCell
              primary={row.name}
              secondary={row.taxId ?? row.phone}
            />
          ),
          total: totals && t('columns.total'),
        },
        createAmountColumn('opening', row => row.opening, {
          isBalance: true,
          hideBelow: 'md',
        }),
        ...SIDES.map(side =>
          createAmountColumn(side, row => row[side], {hideBelow: 'md'}),
        ),
        createAmountColumn('closing', row => row.closing, {
          isBalance: true,
          isEmphasized: true,
        }),
      ]}
      getRowKey={row => row.id}
      getRowLink={({id}) => getTabPath('ledgers', {account, partyId: id})}>
      <Toolbar>
        <AccountSelect account={account} />
        <SearchInput
          label={t('searchParties')}
          value={search}
          onChange={setSearch}
        />
      </Toolbar>
    </BookLayout>
  );
}

function Ledger({
  account,
  partyId,
}: {
  account: Account;
  partyId: string | undefined;
}): ReactElement {
  const {t} = useTranslation('accounting');
  const {formatBalance} = useBookFormatters();
  const {range, getTabPath} = useBookRange();
  const filter = {...range, account, partyId};
  const {list, firstPage} = useBook('ledger', filter);
  const rows = list.rows?.map(row => ({
    ...row,
    ...sumSides([row.amount]),
    closing: row.balance,
  }));
  const {voucherColumn, createAmountColumn} = useBookColumns<
    Record<'debit' | 'credit' | 'closing', string>
  >(rows, firstPage?.totals);
  const balanceColumn = createAmountColumn('balance', row => row.closing, {
    isBalance: true,
    isEmphasized: true,
  });

  return (
    <BookLayout
      {...list}
      rows={rows}
      name="ledger"
      filter={filter}
      label={firstPage?.partyName ?? t(`accounts.${account}`)}
      columns={[
        {...voucherColumn, total: t('columns.total')},
        {
          id: 'particulars',
          header: t('columns.particulars'),
          hideBelow: 'md',
          renderCell: ({oppositeAccounts, party, note}) => (
            <TwoLineCell
              primary={
                <span className="font-normal">
                  {oppositeAccounts
                    .map(name => t(`accounts.${name}`))
                    .join(', ')}
                </span>
              }
              secondary={joinDetails([!partyId && party?.name, note])}
            />
          ),
        },
        ...SIDES.map(side =>
          createAmountColumn(side, row => row[side], {hideBelow: 'sm'}),
        ),
        {...balanceColumn, hideBelow: 'sm'},
        {
          ...balanceColumn,
          id: 'compact',
          hideFrom: 'sm',
          renderCell: row => (
            <TwoLineCell
              primary={formatBalance(row.balance)}
              secondary={formatBalance(row.amount)}
            />
          ),
        },
      ]}
      getRowKey={getVoucherKey}
      getRowLink={getVoucherPath}>
      <Toolbar>
        <AccountSelect account={account} />
        {firstPage?.partyName && (
          <ButtonLink icon={IoClose} to={getTabPath('ledgers', {account})}>
            {firstPage.partyName}
          </ButtonLink>
        )}
        {firstPage && (
          <dl className="flex gap-8 max-sm:w-full max-sm:justify-between sm:ml-auto sm:pr-5 sm:text-right">
            {(['opening', 'closing'] as const).map(field => (
              <div key={field}>
                <dt className="caption text-secondary">
                  {t(`columns.${field}`)}
                </dt>
                <dd className="text-base font-black tabular-nums">
                  {formatBalance(firstPage.totals[field])}
                </dd>
              </div>
            ))}
          </dl>
        )}
      </Toolbar>
    </BookLayout>
  );
}

export function LedgersPage(): ReactElement {
  const [account] = useUrlChoice('account', ACCOUNTS);
  const [selection] = useUrlFilters(EMPTY_SELECTION);
  const partyId = idSchema.safeParse(selection.partyId).data;
  return isPartyAccount(account) && !partyId ? (
    <PartyBalances account={account} />
  ) : (
    <Ledger account={account} partyId={partyId} />
  );
}
