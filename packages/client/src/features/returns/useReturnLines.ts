import type {BillDetail} from '@counterfoil/domain/bills';
import {isDivisibleUnit} from '@counterfoil/domain/cart';
import {
  addDecimals,
  compareDecimals,
  isPositive,
} from '@counterfoil/domain/money';
import {
  calculateReturn,
  getReturnableLines,
  resolveReturnLine,
  type CalculatedReturn,
  type ResolvedReturnLine,
  type ReturnableLine,
  type ReturnLineInput,
} from '@counterfoil/domain/returns';
import {isExpiryOnlyBatch} from '@counterfoil/domain/stock';
import type {TFunction} from 'i18next';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {shallowEqual} from 'react-redux';
import {useAppSelector, useCreateId} from '../../store';
import {createLineView, useViewContext, type BillLineView} from '../bills';
import {selectItemById} from '../catalog';
import type {FormatBatch} from '../formatting';
import type {Choice} from './choice';

/** A larger or fractional count is quicker to type than to step through. */
const STEPPED_QTY_PATTERN = /^\d$/;

export interface QtyField {
  label: string;
  text: string;
  /** Such as "of 3 pcs". */
  limit: string;
  setText(text: string): void;
  /** Defined for a small count of whole units. */
  stepper?: {
    canDecrement: boolean;
    canIncrement: boolean;
    onDecrement(): void;
    onIncrement(): void;
  };
}

interface SerialNumberOption {
  serialNumber: string;
  isSelected: boolean;
  toggleSelection(): void;
}

interface LineControls {
  isReturnable: boolean;
  isSelected: boolean;
  toggleSelection(): void;
  /** Null unless the line is selected and a part of it can be returned. */
  qty: QtyField | null;
  /** The unit and the batch, where there is more than one. */
  choices: Choice[];
  serialNumbers: SerialNumberOption[];
  error: string | undefined;
}

export interface ReturnLineField extends BillLineView, LineControls {
  /** The value of the selected part. */
  refund: string | undefined;
}

export interface ReturnLines {
  lines: ReturnLineField[];
  /** Covers the selected lines that have no error. */
  calculatedReturn: CalculatedReturn;
  hasSelection: boolean;
  /** Selects all that is left or, once every line is selected, nothing. */
  bulkAction: {label: string; run(): void};
}

interface LineState extends ResolvedReturnLine {
  returnable: ReturnableLine;
  /** Undefined while the line is not selected. */
  input: ReturnLineInput | undefined;
  setInput(input: ReturnLineInput | undefined): void;
}

type Translate = TFunction<'returns'>;

function createQtyField(
  {returnable, input, setInput, qtyText, maxQty, unit, selection}: LineState,
  t: Translate,
): QtyField {
  const setText = (text: string): void => setInput({...input, qtyText: text});
  const isStepped = !isDivisibleUnit(unit) && STEPPED_QTY_PATTERN.test(maxQty);
  return {
    label: t('fields.qtyOf', {name: returnable.line.name}),
    text: qtyText,
    limit: t('fields.qtyLimit', {qty: maxQty, unit}),
    setText,
    stepper:
      selection && isStepped
        ? {
            canDecrement: compareDecimals(selection.qty, '1') > 0,
            canIncrement: compareDecimals(selection.qty, maxQty) < 0,
            onDecrement: () => setText(addDecimals(selection.qty, '-1')),
            onIncrement: () => setText(addDecimals(selection.qty, '1')),
          }
        : undefined,
  };
}

function listChoices(
  {returnable, input, setInput, units, unit, qtyText, maxQty}: LineState,
  t: Translate,
  formatBatch: FormatBatch,
): Choice[] {
  // A return of all that is left goes back to every batch.
  const batches = qtyText === maxQty ? [] : returnable.remainingBatches;
  const choices: Choice[] = [
    {
      label: t('fields.unit'),
      options: units.map(value => ({value, label: value})),
      value: unit,
      onChange: value => setInput({batchNo: input?.batchNo, unit: value}),
    },
    {
      label: t('fields.batch'),
      options: batches.map(batch => ({
        value: batch.batchNo,
        label: isExpiryOnlyBatch(batch) ? formatBatch(batch) : batch.batchNo,
      })),
      value: input?.batchNo ?? batches[0]?.batchNo ?? '',
      onChange: batchNo => setInput({...input, batchNo}),
    },
  ];
  return choices.filter(({options}) => options.length > 1);
}

function listSerialNumberOptions({
  returnable,
  input,
  setInput,
  serialNumbers,
}: LineState): SerialNumberOption[] {
  if (!serialNumbers) {
    return [];
  }
  const selected = input ? serialNumbers : [];
  return returnable.remainingSerialNumbers.map(serialNumber => ({
    serialNumber,
    isSelected: selected.includes(serialNumber),
    toggleSelection() {
      const next = selected.includes(serialNumber)
        ? selected.filter(other => other !== serialNumber)
        : [...selected, serialNumber];
      setInput(next.length > 0 ? {serialNumbers: next} : undefined);
    },
  }));
}

function createLineControls(
  state: LineState,
  t: Translate,
  formatBatch: FormatBatch,
): LineControls {
  const {input, setInput, maxQty, unit, serialNumbers, error} = state;
  const isReturnable = isPositive(maxQty);
  const hasParts = !serialNumbers && (maxQty !== '1' || isDivisibleUnit(unit));
  return {
    isReturnable,
    isSelected: input !== undefined,
    toggleSelection: () => setInput(input ? undefined : {}),
    qty:
      input && (hasParts || (error && !serialNumbers))
        ? createQtyField(state, t)
        : null,
    choices: input ? listChoices(state, t, formatBatch) : [],
    serialNumbers: isReturnable ? listSerialNumberOptions(state) : [],
    error:
      input && error ? t(`errors.${error}`, {qty: maxQty, unit}) : undefined,
  };
}

export function useReturnLines(bill: BillDetail): ReturnLines {
  const {t} = useTranslation('returns');
  const context = useViewContext(bill);
  const createId = useCreateId();
  const itemUnits = useAppSelector(
    state => bill.lines.map(line => selectItemById(state, line.itemId)?.unit),
    shallowEqual,
  );
  const [inputsByLineId, setInputsByLineId] = useState<
    Record<string, ReturnLineInput | undefined>
  >({});

  const states = getReturnableLines(bill.lines, bill.creditNotes).map(
    (returnable, index): LineState => {
      const {id} = returnable.line;
      // A return that arrives from another counter can use up a selected line.
      const input = isPositive(returnable.remainingLooseQty)
        ? inputsByLineId[id]
        : undefined;
      return {
        ...resolveReturnLine(returnable, input ?? {}, itemUnits[index]),
        returnable,
        input,
        setInput: next =>
          setInputsByLineId(inputs => ({...inputs, [id]: next})),
      };
    },
  );
  const selectedStates = states.filter(({input}) => input);
  const calculatedReturn = calculateReturn(
    {
      billLines: bill.lines,
      earlierNotes: bill.creditNotes,
      selections: selectedStates.flatMap(({selection}) => selection ?? []),
    },
    createId,
  );
  const refundsByLineId = new Map(
    calculatedReturn.lines.map(({billLineId, lineTotal}) => [
      billLineId,
      context.formatAmount(lineTotal),
    ]),
  );
  const lines = states.map(state => ({
    ...createLineView(state.returnable, context),
    ...createLineControls(state, t, context.formatBatch),
    refund: refundsByLineId.get(state.returnable.line.id),
  }));
  const isAllSelected = lines.every(
    line => line.isSelected || !line.isReturnable,
  );
  return {
    lines,
    calculatedReturn,
    hasSelection: selectedStates.length > 0,
    bulkAction: {
      label: t(isAllSelected ? 'selectNone' : 'selectAll'),
      run: () =>
        setInputsByLineId(
          isAllSelected
            ? {}
            : Object.fromEntries(lines.map(({id}) => [id, {}])),
        ),
    },
  };
}
