import {calculateQtyForAmount} from '@counterfoil/domain/billing';
import {hasCapability} from '@counterfoil/domain/capabilities';
import {
  countMissingSerialNumbers,
  findLinePriceError,
  findLineQtyError,
  isDivisibleUnit,
  type CartLine,
  type PricedLine,
} from '@counterfoil/domain/cart';
import {isValidSerialNumber} from '@counterfoil/domain/scanning';
import {
  positiveAmountSchema,
  priceSchema,
  qtySchema,
} from '@counterfoil/domain/validation';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {useAppStore, type RootState} from '../../../store';
import {useCurrentStore} from '../../catalog';
import {useFormatters} from '../../formatting';
import {useSubmitForm, type SubmitForm} from '../../forms';
import {selectLinesOfCart} from '../state/cartSelectors';
import {lineReplaced, selectCart, type Cart} from '../state/cartSlice';
import {selectDiscountError} from '../state/checkoutSelectors';
import {useCartErrorMessage} from '../useCartErrorMessage';
import {
  applyLineFields,
  getLineFormValues,
  lineFieldsSchema,
  listLinePacks,
  splitSerialNumbers,
  type LineFormValues,
} from './lineFormSchema';

interface LineForm extends SubmitForm<LineFormValues, CartLine> {
  /** Empty unless the item can be sold in packs. */
  unitOptions: {value: string; label: string}[];
  canSellByAmount: boolean;
  unit: string;
  /** The price for the typed qty and unit when there is no override. */
  listPrice: string;
  mrpHint: string | undefined;
  appendSerialNumber(serialNumber: string): void;
}

interface FieldIssue {
  path: string[];
  message: string;
}

function selectCartWithLine(state: RootState, editedLine: CartLine): Cart {
  const cart = selectCart(state);
  return {
    ...cart,
    lines: cart.lines.map(line =>
      line.id === editedLine.id ? editedLine : line,
    ),
  };
}

function priceEditedLine(
  state: RootState,
  editedLine: CartLine,
): PricedLine | undefined {
  return selectLinesOfCart(state, selectCartWithLine(state, editedLine)).find(
    line => line.id === editedLine.id,
  );
}

function useFindLineIssue(): (line: PricedLine) => FieldIssue | null {
  const {t} = useTranslation('billing');
  const {getState} = useAppStore();
  const getCartErrorMessage = useCartErrorMessage();

  function findSerialNumberMessage(
    line: PricedLine,
    cart: Cart,
  ): string | null {
    const serialNumbers = cart.lines.flatMap(
      other => other.serialNumbers ?? [],
    );
    const serialNumber = serialNumbers.find(text => !isValidSerialNumber(text));
    if (serialNumber) {
      return t('line.invalidSerialNumber', {serialNumber});
    }
    if (new Set(serialNumbers).size < serialNumbers.length) {
      return t('scan.duplicateSerialNumber');
    }
    return countMissingSerialNumbers(line) < 0
      ? getCartErrorMessage({code: 'serialNumberCount', line})
      : null;
  }

  return line => {
    const qtyError = findLineQtyError(line);
    if (qtyError) {
      return {path: ['qty'], message: getCartErrorMessage(qtyError)};
    }
    const {discount, priceOverride} = line.cartLine;
    const cart = selectCartWithLine(getState(), line.cartLine);
    const serialNumberMessage = findSerialNumberMessage(line, cart);
    if (serialNumberMessage) {
      return {path: ['serialNumbers'], message: serialNumberMessage};
    }
    const error =
      findLinePriceError(line) ??
      (discount || priceOverride
        ? selectDiscountError(getState(), cart)
        : null);
    return (
      error && {
        path:
          discount && error.code !== 'priceAboveMrp'
            ? ['discount', 'value']
            : ['priceOverride'],
        message: getCartErrorMessage(error),
      }
    );
  };
}

function useUnitOptions(line: PricedLine): LineForm['unitOptions'] {
  const {item, packSize} = line;
  const {formatQty} = useFormatters();
  const hasPackUnits = hasCapability(useCurrentStore(), 'packUnits');
  if (!packSize && !(hasPackUnits && item.packs?.length)) {
    return [];
  }
  return [
    {value: '-1', label: formatQty('1', item.unit)},
    ...listLinePacks(line).map((pack, index) => ({
      value: String(index),
      label: `${formatQty('1', pack.unit)} (${formatQty(pack.size, item.unit)})`,
    })),
  ];
}

export function useLineForm(line: PricedLine, onSaved: () => void): LineForm {
  const {t} = useTranslation('billing');
  const {formatMoney} = useFormatters();
  const {dispatch, getState} = useAppStore();
  const findLineIssue = useFindLineIssue();
  const lineForm = useSubmitForm<LineFormValues, CartLine>({
    schema: lineFieldsSchema.transform((fields, context) => {
      const editedLine = applyLineFields(line, fields);
      const issue = findLineIssue(
        priceEditedLine(getState(), editedLine) ?? line,
      );
      if (issue) {
        context.addIssue({code: 'custom', ...issue});
      }
      return editedLine;
    }),
    defaultValues: getLineFormValues(line),
    onSubmit: async editedLine => {
      dispatch(lineReplaced(editedLine));
      onSaved();
    },
  });

  const {watch, getValues, setValue} = lineForm.form;
  // A keyboard scanner can add to the line while its form is open.
  useEffect(() => setValue('qty', line.qty), [line.qty, setValue]);

  const values = watch();
  const typedLine = applyLineFields(line, {
    qty: qtySchema.safeParse(values.qty).data ?? line.qty,
    packIndex: Number(values.packIndex),
    priceOverride: priceSchema.safeParse(values.priceOverride).data,
    discount: undefined,
  });
  const {listPrice, mrp, unit} = priceEditedLine(getState(), typedLine) ?? line;

  // Priced at the saved qty: with the typed one, a quantity break would feed back into the result.
  const amountPricing =
    priceEditedLine(getState(), {...typedLine, qty: line.qty}) ?? line;
  const amount = positiveAmountSchema.safeParse(values.amount).data;
  const qtyForAmount =
    amount && (calculateQtyForAmount(amountPricing, amount) ?? '0');
  useEffect(() => {
    if (qtyForAmount) {
      setValue('qty', qtyForAmount, {shouldDirty: true});
    }
  }, [qtyForAmount, setValue]);

  return {
    ...lineForm,
    unitOptions: useUnitOptions(line),
    canSellByAmount:
      line.requiredSerialCount === 0 && isDivisibleUnit(line.item.unit),
    unit,
    listPrice,
    mrpHint: mrp ? t('line.mrp', {amount: formatMoney(mrp)}) : undefined,
    appendSerialNumber: serialNumber =>
      setValue(
        'serialNumbers',
        [...splitSerialNumbers(getValues('serialNumbers')), serialNumber].join(
          ', ',
        ),
        {
          shouldDirty: true,
          shouldValidate: true,
        },
      ),
  };
}
