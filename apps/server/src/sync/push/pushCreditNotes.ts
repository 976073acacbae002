import {sumPaymentsByMode} from '@counterfoil/domain/billing';
import {isDateLocked} from '@counterfoil/domain/bills';
import {negateDecimal} from '@counterfoil/domain/money';
import type {NoticeDetails} from '@counterfoil/domain/notices';
import {
  creditNoteInputSchema,
  omitVoidNotes,
  type Rejection,
} from '@counterfoil/domain/schemas';
import {recordIssuedNumbers} from '../../counters/activity';
import {changeCustomerFigures} from '../../customerRecords/figures';
import {indexById, type Arrival, type StoreTransaction} from '../../database';
import {addNotices} from '../../notices/repository';
import {findBillsWithLines} from '../../sales/billRepository';
import {
  findCreditNotes,
  findCreditNotesOfBills,
  insertCreditNoteLines,
  insertCreditNotes,
} from '../../sales/creditNoteRepository';
import {
  checkNewCreditNote,
  flagCreditNote,
  flagVoidCreditNote,
} from './checkCreditNotes';
import {insertDocumentMoves} from './documentMoves';
import type {PushedCreditNote} from './parsePush';
import {
  claimReferences,
  describeArrival,
  findKnownCreator,
  loadReferences,
} from './references';
import {checkRows, requireReference, requireSameFields} from './rejections';

const IMMUTABLE_FIELDS = Object.keys(creditNoteInputSchema.shape);

async function saveCreditNotes(
  transaction: StoreTransaction,
  notes: (PushedCreditNote & Arrival & {isVoid: boolean})[],
): Promise<void> {
  const {changedAt} = transaction;
  const rows = notes.map(({lines, moves, ...note}) => ({
    ...note,
    changedAt,
    creditAmount: sumPaymentsByMode(note.refunds, 'credit'),
  }));
  await insertCreditNotes(transaction, rows);
  await insertCreditNoteLines(
    transaction,
    notes.flatMap(note =>
      note.lines.map((line, lineIndex) => ({
        ...line,
        lineIndex,
        creditNoteId: note.id,
      })),
    ),
  );
  await insertDocumentMoves(transaction, omitVoidNotes(notes));
  await changeCustomerFigures(
    transaction,
    omitVoidNotes(rows).map(row => ({
      customerId: row.customerId,
      totalSpent: negateDecimal(row.grandTotal),
      balance: negateDecimal(row.creditAmount),
    })),
  );
  await recordIssuedNumbers(transaction, notes);
}

export async function pushCreditNotes(
  transaction: StoreTransaction,
  pushedNotes: PushedCreditNote[],
): Promise<Rejection[]> {
  if (pushedNotes.length === 0) {
    return [];
  }
  const {db, storeId} = transaction;
  const getValues = (field: 'id' | 'billId' | 'noteNo'): string[] =>
    pushedNotes.map(note => note[field]);
  const references = await loadReferences(transaction, pushedNotes);
  const bills = indexById(
    await findBillsWithLines(db, storeId, getValues('billId')),
  );
  const storedNotes = indexById([
    ...(await findCreditNotes(db, storeId, getValues('id'))),
    ...(await findCreditNotes(db, storeId, getValues('noteNo'), 'noteNo')),
    ...(await findCreditNotesOfBills(db, storeId, getValues('billId'))),
  ]);
  const usedNumbers = new Set(
    [...storedNotes.values()].map(note => note.noteNo),
  );
  const notices: NoticeDetails[] = [];

  const {results, rejections} = checkRows(
    'creditNotes',
    pushedNotes,
    pushed => {
      const bill = requireReference(bills, 'billId', pushed.billId);
      const customerId = pushed.customerId ?? bill.customerId;
      const stored = storedNotes.get(pushed.id);
      if (stored) {
        const createdBy =
          findKnownCreator(references, pushed) ?? stored.createdBy;
        requireSameFields(
          stored,
          {...pushed, customerId, createdBy},
          IMMUTABLE_FIELDS,
        );
        return null;
      }
      const earlierNotes = [...storedNotes.values()].filter(
        note => note.billId === bill.id,
      );
      checkNewCreditNote(pushed, bill, earlierNotes.length);
      claimReferences(references, pushed);

      const arrival = describeArrival(transaction, references, pushed);
      const note = {
        ...pushed,
        customerId,
        ...arrival,
        // A slow clock must not report a return before its sale.
        businessDate:
          arrival.businessDate < bill.businessDate
            ? bill.businessDate
            : arrival.businessDate,
        isVoid: bill.status === 'cancelled',
      };
      const isLate = isDateLocked(note.businessDate, transaction.store);
      if (note.isVoid) {
        const counter = requireReference(
          references.counters,
          'counterId',
          note.counterId,
        );
        notices.push(flagVoidCreditNote(note, bill, counter.name));
      } else {
        notices.push(
          ...flagCreditNote(note, bill, earlierNotes, usedNumbers, isLate),
        );
      }
      storedNotes.set(note.id, note);
      usedNumbers.add(note.noteNo);
      return note;
    },
  );

  await saveCreditNotes(transaction, results);
  await addNotices(transaction, notices);
  return rejections;
}
