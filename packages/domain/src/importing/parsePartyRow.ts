import {findIndianState, isIndianStore, isValidGstin} from '../india';
import {negateDecimal, type Decimal} from '../money';
import {normalizePhone} from '../phone';
import {
  addressSchema,
  labelSchema,
  taxIdSchema,
  type CustomerInput,
  type Store,
} from '../schemas';
import type {SupplierProfile} from '../suppliers';
import {amountSchema, nameSchema, signedAmountSchema} from '../validation';
import {omitUndefined, type ParsedRow, type RowReader} from './RowReader';

type StoreCurrency = Pick<Store, 'currency'>;
type PartyFields = Partial<
  Pick<CustomerInput, 'name' | 'phone' | 'address' | 'taxId' | 'stateCode'>
>;

export interface CustomerRowValues {
  fields: Partial<CustomerInput>;
  openingBalance?: Decimal;
}

function readPhone(
  reader: RowReader,
  store: StoreCurrency,
): string | undefined {
  const text = reader.readDigits('phone');
  return (
    text &&
    (normalizePhone(text, store) ?? reader.addIssue('invalidValue', 'phone'))
  );
}

function readTaxId(
  reader: RowReader,
  store: StoreCurrency,
): string | undefined {
  const taxId = reader.readText('taxId', taxIdSchema);
  return taxId && isIndianStore(store) && !isValidGstin(taxId)
    ? reader.addIssue('invalidValue', 'taxId')
    : taxId;
}

/** Reads "Kerala", "32" or "32-Kerala". Only GST needs the state. */
function readStateCode(
  reader: RowReader,
  store: StoreCurrency,
): string | undefined {
  const text = reader.getText('state');
  if (!text || !isIndianStore(store)) {
    return undefined;
  }
  return (
    findIndianState(/^\d{1,2}\b/.exec(text)?.[0].padStart(2, '0') ?? text)
      ?.code ?? reader.addIssue('invalidValue', 'state')
  );
}

/** Tally marks a balance Dr or Cr. negativeSide is the mark of an advance. */
function readBalance(
  reader: RowReader,
  negativeSide: 'dr' | 'cr',
): Decimal | undefined {
  const text = reader.getText('openingBalance');
  const [, amountText = text, side] =
    /^(.*\d) ?(dr|cr)\.?$/i.exec(text ?? '') ?? [];
  const amount = reader.readAmount(
    'openingBalance',
    signedAmountSchema,
    amountText,
  );
  return amount && side?.toLowerCase() === negativeSide
    ? negateDecimal(amount)
    : amount;
}

function readPartyFields(reader: RowReader, store: StoreCurrency): PartyFields {
  const name = [reader.getText('name'), reader.getText('nameSuffix')]
    .filter(Boolean)
    .join(' ');
  return {
    name: reader.validate('name', name || undefined, nameSchema),
    phone: readPhone(reader, store),
    address: reader.readText('address', addressSchema),
    taxId: readTaxId(reader, store),
    stateCode: readStateCode(reader, store),
  };
}

export function parseCustomerRow(
  reader: RowReader,
  store: StoreCurrency,
): ParsedRow<CustomerRowValues> {
  const fields = omitUndefined({
    ...readPartyFields(reader, store),
    creditLimit: reader.readAmount('creditLimit', amountSchema),
    optInOffers: reader.readBoolean('optInOffers'),
    priceList: reader.readText('priceList', labelSchema),
  });
  return {
    name: fields.name,
    keys: fields.phone ? [{field: 'phone', key: fields.phone}] : [],
    values: {fields, openingBalance: readBalance(reader, 'cr')},
  };
}

export function parseSupplierRow(
  reader: RowReader,
  store: StoreCurrency,
): ParsedRow<Partial<SupplierProfile>> {
  const values = omitUndefined({
    ...readPartyFields(reader, store),
    openingBalance: readBalance(reader, 'dr'),
  });
  return {
    name: values.name,
    keys: values.name ? [{field: 'name', key: values.name.toLowerCase()}] : [],
    values,
  };
}
