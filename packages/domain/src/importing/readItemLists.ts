import {getCodeKey} from '../barcodes';
import {
  itemCodeSchema,
  labelSchema,
  unitSchema,
  type Pack,
  type PriceRule,
} from '../schemas';
import {priceSchema, qtySchema, stockLevelSchema} from '../validation';
import {listColumnGroups} from './columnGroups';
import type {ColumnMapping, ImportField} from './fields';
import {parseUnit} from './parseUnit';
import type {FileContext, ParsedRow, RowReader} from './RowReader';

/** In a pack, an absent price or code keeps the stored one. */
export interface ItemLists {
  extraCodes: string[];
  packs: Pack[];
  priceRules: PriceRule[];
}

export type ListColumns = Record<keyof ItemLists, ColumnMapping[]>;

export function matchListColumns(file: FileContext): ListColumns {
  return {
    extraCodes: listColumnGroups(file, ['extraCode']),
    packs: listColumnGroups(file, [
      'packUnit',
      'packQty',
      'packPrice',
      'packCode',
    ]),
    priceRules: listColumnGroups(file, [
      'rulePriceList',
      'ruleMinQty',
      'rulePrice',
    ]),
  };
}

/** Returns a reader for each of groups that has a value in this row. */
function listFilledGroups(
  reader: RowReader,
  groups: ColumnMapping[],
): RowReader[] {
  return groups.flatMap(mapping => {
    const group = reader.remapColumns(mapping);
    const fields = Object.keys(mapping) as ImportField[];
    return fields.some(field => group.getText(field)) ? group : [];
  });
}

function requireCells(group: RowReader, fields: ImportField[]): void {
  fields
    .filter(field => !group.getText(field))
    .forEach(field => group.addIssue('missingValue', field));
}

function readPack(group: RowReader, code: string | undefined): Pack | [] {
  requireCells(group, ['packUnit', 'packQty']);
  const unit = group.readText('packUnit', unitSchema);
  const size = group.validate(
    'packQty',
    group.readNumber('packQty'),
    qtySchema,
  );
  const price = group.readAmount('packPrice', priceSchema);
  return unit && size ? {unit: parseUnit(unit), size, price, code} : [];
}

function readPriceRule(group: RowReader): PriceRule | [] {
  requireCells(group, ['rulePrice']);
  const priceList = group.readText('rulePriceList', labelSchema);
  const minQty = group.validate(
    'ruleMinQty',
    group.readNumber('ruleMinQty') ?? '0',
    stockLevelSchema,
  );
  const price = group.readAmount('rulePrice', priceSchema);
  // Without a list and a quantity, the rule would silently replace the price for everyone.
  if (!group.getText('rulePriceList')) {
    requireCells(group, ['ruleMinQty']);
  }
  return price && minQty ? {priceList, minQty, price} : [];
}

export function readItemLists(
  reader: RowReader,
  columns: ListColumns,
): {lists?: ItemLists} & Pick<ParsedRow<unknown>, 'secondaryKeys'> {
  if (Object.values(columns).every(groups => groups.length === 0)) {
    return {};
  }
  const secondaryKeys: ParsedRow<unknown>['secondaryKeys'] = [];
  const readCode = (
    source: RowReader,
    field: ImportField,
  ): string | undefined => {
    const code = source.validate(
      field,
      source.readDigits(field, true),
      itemCodeSchema,
    );
    if (code) {
      secondaryKeys.push({field, key: getCodeKey(code), source});
    }
    return code;
  };
  const lists = {
    extraCodes: listFilledGroups(reader, columns.extraCodes).flatMap(
      group => readCode(group, 'extraCode') ?? [],
    ),
    packs: listFilledGroups(reader, columns.packs).flatMap(group =>
      readPack(group, readCode(group, 'packCode')),
    ),
    priceRules: listFilledGroups(reader, columns.priceRules).flatMap(
      readPriceRule,
    ),
  };
  return {lists, secondaryKeys};
}
