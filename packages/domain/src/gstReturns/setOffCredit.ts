import {
  divideMoney,
  getMaxDecimal,
  getMinDecimal,
  roundToUnit,
  subtractDecimals,
  toMoney,
  type Decimal,
} from '../money';
import type {Gstr3bRow, TaxAmounts} from './schemas';

type Taxes = Omit<TaxAmounts, 'taxableAmount'>;
type TaxKey = keyof Taxes;

function createTaxes(getAmount: (key: TaxKey) => Decimal): Taxes {
  return {
    igstAmount: toMoney(roundToUnit(getAmount('igstAmount'))),
    cgstAmount: toMoney(roundToUnit(getAmount('cgstAmount'))),
    sgstAmount: toMoney(roundToUnit(getAmount('sgstAmount'))),
  };
}

/**
 * Returns table 6.1 in whole rupees (section 170). IGST credit is used up first (Rule 88A), and
 * CGST and SGST credit never pay each other. Negative input credit adds to the liability.
 */
export function setOffCredit(
  outputTax: Taxes,
  inputCredit: Taxes,
): Gstr3bRow[] {
  const liability = createTaxes(key =>
    subtractDecimals(
      getMaxDecimal(outputTax[key], '0'),
      getMinDecimal(inputCredit[key], '0'),
    ),
  );
  const unpaid = {...liability};
  const credit = createTaxes(key => getMaxDecimal(inputCredit[key], '0'));

  function applyCredit(
    creditKey: TaxKey,
    taxKey: TaxKey,
    limit = credit[creditKey],
  ): Decimal {
    const amount = toMoney(getMinDecimal(limit, unpaid[taxKey]));
    credit[creditKey] = toMoney(subtractDecimals(credit[creditKey], amount));
    unpaid[taxKey] = toMoney(subtractDecimals(unpaid[taxKey], amount));
    return amount;
  }

  // The order of the applyCredit calls is the order of set-off.
  return [
    {line: 'liability', ...liability},
    {
      line: 'paidByIgst',
      igstAmount: applyCredit('igstAmount', 'igstAmount'),
      // CGST equals SGST in both liability and credit, so equal shares leave the least to pay in cash.
      cgstAmount: applyCredit(
        'igstAmount',
        'cgstAmount',
        toMoney(roundToUnit(divideMoney(credit.igstAmount, '2'))),
      ),
      sgstAmount: applyCredit('igstAmount', 'sgstAmount'),
    },
    {
      line: 'paidByCgst',
      cgstAmount: applyCredit('cgstAmount', 'cgstAmount'),
      igstAmount: applyCredit('cgstAmount', 'igstAmount'),
    },
    {
      line: 'paidBySgst',
      sgstAmount: applyCredit('sgstAmount', 'sgstAmount'),
      igstAmount: applyCredit('sgstAmount', 'igstAmount'),
    },
    {line: 'cash', ...unpaid},
    {line: 'unusedCredit', ...credit},
  ];
}
