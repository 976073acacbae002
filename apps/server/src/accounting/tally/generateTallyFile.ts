import {
  DOCUMENT_KIND_NAMES,
  isEmptyBalance,
  isPartyAccount,
  roundPostings,
  type TallyFile,
} from '@counterfoil/domain/accounting';
import {findIndianState, isIndianStore} from '@counterfoil/domain/india';
import {isZero, subtractDecimals} from '@counterfoil/domain/money';
import {v5 as deriveId} from 'uuid';
import type {RangeQuery} from '../bookQuery';
import {generatePartyBalances} from '../books/partyBalances';
import {listAccountBalances} from '../books/trialBalance';
import {generateVouchers, type Voucher} from '../vouchers/repository';
import {
  listRemovedVouchers,
  REMOVABLE_KINDS,
  saveExportedVouchers,
  type ExportedVoucher,
} from './exportedVouchers';
import {
  formatDeletion,
  formatLedger,
  formatVoucher,
  generateEnvelope,
  getLedgerName,
  VOUCHER_TYPES,
  type LedgerEntry,
} from './formatTally';

/** Changing it would duplicate vouchers that are imported again. */
const REMOTE_ID_NAMESPACE = '6f1d3c52-8a47-4b0e-9d35-2c7e5a90b1f4';

function getStateName(stateCode: string | null): string | undefined {
  return stateCode ? findIndianState(stateCode)?.name : undefined;
}

/** Leaves out Cash, which every Tally company has: creating a ledger again overwrites it. */
async function* generateMasters(query: RangeQuery): AsyncGenerator<string> {
  for (const {account, ...balance} of await listAccountBalances(query)) {
    const isUsed = account === 'roundOff' || !isEmptyBalance(balance);
    if (isUsed && account !== 'cash') {
      yield formatLedger(account, getLedgerName(account));
    }
    if (isPartyAccount(account)) {
      for await (const party of generatePartyBalances(query, account)) {
        yield formatLedger(account, getLedgerName(account, party), {
          // A payment is not recorded against particular bills.
          ISBILLWISEON: 'No',
          PARTYGSTIN: isIndianStore(query.store) ? party.taxId : null,
          LEDSTATENAME: getStateName(party.stateCode),
        });
      }
    }
  }
}

/** Yields one journal with every balance before the period. */
async function* generateOpeningJournal(
  query: RangeQuery,
): AsyncGenerator<string> {
  const balances = await listAccountBalances(query);
  const postings = balances.map(({account, opening}) => ({
    account,
    amount: opening,
  }));
  const entries: LedgerEntry[] = [];
  for (const {account, amount} of roundPostings(postings)) {
    let remainder = amount;
    if (isPartyAccount(account)) {
      for await (const party of generatePartyBalances(query, account)) {
        entries.push({
          ledgerName: getLedgerName(account, party),
          amount: party.opening,
        });
        remainder = subtractDecimals(remainder, party.opening);
      }
    }
    entries.push({ledgerName: getLedgerName(account), amount: remainder});
  }
  yield formatVoucher({
    remoteId: deriveId(query.store.id, REMOTE_ID_NAMESPACE),
    type: 'Journal',
    date: query.from,
    elements: {NARRATION: 'Opening balances'},
    entries: entries.filter(({amount}) => !isZero(amount)),
  });
}

function formatDocumentVoucher({store}: RangeQuery, voucher: Voucher): string {
  const {id, kind, date, number, note, party, partyTaxId} = voucher;
  const type = VOUCHER_TYPES[kind];
  const entries = roundPostings(voucher.postings).map(({account, amount}) => ({
    ledgerName: getLedgerName(account, party),
    amount,
  }));
  const stateName = getStateName(voucher.stateCode);
  // The narration keeps the number, which a voucher type with automatic numbering discards.
  const narration = [DOCUMENT_KIND_NAMES[kind], number, party?.name, note];
  return formatVoucher({
    remoteId: kind === 'cancellation' ? deriveId(id, REMOTE_ID_NAMESPACE) : id,
    type,
    date,
    entries,
    elements: {
      NARRATION: narration.filter(Boolean).join(', '),
      ...(type !== 'Journal' && {
        VOUCHERNUMBER: number,
        REFERENCE: number,
        PARTYLEDGERNAME: entries[0]?.ledgerName,
        PARTYGSTIN: isIndianStore(store) ? partyTaxId : null,
        STATENAME: stateName,
        PLACEOFSUPPLY:
          kind === 'sale' || kind === 'creditNote' ? stateName : null,
      }),
    },
  });
}

/** Ends with the deletion of each voucher that an earlier export held and that no longer exists. */
async function* generateDocumentVouchers(
  query: RangeQuery,
): AsyncGenerator<string> {
  const removableVouchers: ExportedVoucher[] = [];
  for await (const voucher of generateVouchers(query)) {
    const {id, kind, date} = voucher;
    if (REMOVABLE_KINDS.includes(kind)) {
      removableVouchers.push({id, kind, date});
    }
    yield formatDocumentVoucher(query, voucher);
  }
  await saveExportedVouchers(query, removableVouchers);
  const removedVouchers = await listRemovedVouchers(query, removableVouchers);
  for (const {id, kind, date} of removedVouchers) {
    yield formatDeletion({remoteId: id, type: VOUCHER_TYPES[kind], date});
  }
}

const MESSAGE_GENERATORS: Record<
  TallyFile,
  (query: RangeQuery) => AsyncGenerator<string>
> = {
  masters: generateMasters,
  'opening-balances': generateOpeningJournal,
  vouchers: generateDocumentVouchers,
};

export function generateTallyFile(
  file: TallyFile,
  query: RangeQuery & {company?: string},
): AsyncGenerator<string> {
  return generateEnvelope(
    file === 'masters' ? 'All Masters' : 'Vouchers',
    query.company || query.store.name,
    MESSAGE_GENERATORS[file](query),
  );
}
