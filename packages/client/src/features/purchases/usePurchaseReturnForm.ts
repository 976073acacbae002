import {compareDecimals, isPositive} from '@counterfoil/domain/money';
import {
  calculatePurchaseReturn,
  getReturnableQty,
  getReturnableSerialNumbers,
  hasExcessSerialNumbers,
  leavesExcessSerialNumbers,
  returnInputSchema,
  type PurchaseDetail,
  type PurchaseDetailLine,
  type ReturnLineInput,
} from '@counterfoil/domain/purchases';
import {qtySchema, stockLevelSchema} from '@counterfoil/domain/validation';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import * as z from 'zod';
import {useCreateId} from '../../store';
import {joinDetails, useFormatters, type LabeledValue} from '../formatting';
import {useSubmitForm, type SubmitForm} from '../forms';
import {useDescribeBatch, useFormErrorMessage} from '../items';
import {useToday} from '../session';
import type {SelectOption} from '../settings';
import {usePastDateSchema, useSettlementOptions} from '../suppliers';
import {purchasesApi} from './purchasesApi';
import {useCountQuestion, type CountQuestion} from './useCountQuestion';
import {useListTotals} from './useListTotals';

const rowSchema = z.object({
  id: z.string(),
  qty: stockLevelSchema.default('0'),
  serialNumbers: z.array(z.string()),
});
type ReturnRow = z.infer<typeof rowSchema>;

/** rows[i] returns from the i-th line that has something left. */
const returnFormSchema = returnInputSchema
  .pick({
    id: true,
    invoiceNo: true,
    date: true,
    paymentMode: true,
    isBeforeCount: true,
  })
  .extend({rows: z.array(rowSchema)});
type ReturnValues = z.infer<typeof returnFormSchema>;

interface ReturnableLine {
  id: string;
  name: string;
  description: string;
  unit: string;
  serialOptions: {serialNumber: string; isSelected: boolean; toggle(): void}[];
}

export interface PurchaseReturnForm extends SubmitForm<ReturnValues> {
  lines: ReturnableLine[];
  countQuestion: CountQuestion | null;
  paymentModeOptions: SelectOption[];
  totals: LabeledValue[];
  selectEverything(): void;
}

function findRowViolation(
  line: PurchaseDetailLine,
  row: ReturnRow,
): 'return.exceeds' | 'serial.tooMany' | 'return.chooseSerials' | null {
  if (compareDecimals(row.qty, getReturnableQty(line)) > 0) {
    return 'return.exceeds';
  }
  if (hasExcessSerialNumbers(row)) {
    return 'serial.tooMany';
  }
  return leavesExcessSerialNumbers(line, row) ? 'return.chooseSerials' : null;
}

/** Omits the rows that are blank or invalid. */
function createReturnLines(
  lines: PurchaseDetailLine[],
  rows: ReturnRow[],
): ReturnLineInput[] {
  return rows.flatMap((row, index) => {
    const line = lines[index];
    const qty = qtySchema.safeParse(row.qty).data;
    return line && qty && !findRowViolation(line, {...row, qty})
      ? [{...row, qty, itemId: line.itemId, purchaseLineId: line.id}]
      : [];
  });
}

export function usePurchaseReturnForm(
  latestPurchase: PurchaseDetail,
  onSaved: () => void,
): PurchaseReturnForm {
  const {t} = useTranslation('purchases');
  const {formatQty} = useFormatters();
  const describeBatch = useDescribeBatch();
  const listTotals = useListTotals();
  const createId = useCreateId();
  const today = useToday();
  const [createPurchase] = purchasesApi.useCreatePurchaseMutation();
  // A refetch after a lost response already includes this return, and would make its retry invalid.
  const [purchase] = useState(latestPurchase);
  const lines = purchase.lines.filter(line =>
    isPositive(getReturnableQty(line)),
  );
  const [defaultValues] = useState<ReturnValues>(() => ({
    id: createId(),
    invoiceNo: '',
    date: today,
    paymentMode: 'credit',
    rows: lines.map(() => ({id: createId(), qty: '', serialNumbers: []})),
  }));

  const submitForm = useSubmitForm<ReturnValues>({
    schema: returnFormSchema
      .extend({
        date: usePastDateSchema().refine(
          date => date >= purchase.date,
          t('return.beforePurchase'),
        ),
      })
      .superRefine(({rows}, context) => {
        if (!rows.some(row => isPositive(row.qty))) {
          context.addIssue({
            code: 'custom',
            path: ['rows', 0, 'qty'],
            message: t('return.noLines'),
          });
        }
        for (const [index, row] of rows.entries()) {
          const violation = lines[index] && findRowViolation(lines[index], row);
          if (violation) {
            context.addIssue({
              code: 'custom',
              path: ['rows', index, 'qty'],
              message: t(violation),
            });
          }
        }
      }),
    defaultValues,
    async onSubmit({rows, ...header}) {
      await createPurchase({
        ...header,
        kind: 'return',
        linkedPurchaseId: purchase.id,
        lines: createReturnLines(lines, rows),
      }).unwrap();
      onSaved();
    },
  });
  const {form} = submitForm;
  const typedRows = form.watch('rows');
  const returnLines = createReturnLines(lines, typedRows);

  function setRow(index: number, qty: string, serialNumbers: string[]): void {
    form.setValue(`rows.${index}.serialNumbers`, serialNumbers);
    form.setValue(`rows.${index}.qty`, qty, {
      shouldDirty: true,
      shouldValidate: true,
    });
  }

  function listSerialOptions(
    line: PurchaseDetailLine,
    index: number,
  ): ReturnableLine['serialOptions'] {
    const selected = typedRows[index]?.serialNumbers ?? [];
    return getReturnableSerialNumbers(line).map(serialNumber => ({
      serialNumber,
      isSelected: selected.includes(serialNumber),
      toggle() {
        const next = selected.includes(serialNumber)
          ? selected.filter(other => other !== serialNumber)
          : [...selected, serialNumber];
        setRow(index, String(next.length), next);
      },
    }));
  }

  return {
    ...submitForm,
    errorMessage: useFormErrorMessage(submitForm),
    lines: lines.map((line, index) => ({
      id: line.id,
      name: line.name,
      description: joinDetails([
        t('return.available', {
          qty: formatQty(getReturnableQty(line), line.stockUnit),
        }),
        describeBatch(line),
      ]),
      unit: line.stockUnit,
      serialOptions: listSerialOptions(line, index),
    })),
    countQuestion: useCountQuestion(form.watch(), returnLines, isBeforeCount =>
      form.setValue('isBeforeCount', isBeforeCount),
    ),
    paymentModeOptions: [
      {value: 'credit', label: t('return.credit')},
      ...useSettlementOptions(),
    ],
    totals: listTotals(
      calculatePurchaseReturn(purchase, returnLines, createId),
    ),
    selectEverything: () =>
      lines.forEach((line, index) =>
        setRow(index, getReturnableQty(line), getReturnableSerialNumbers(line)),
      ),
  };
}
