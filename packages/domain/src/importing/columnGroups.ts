import type {ColumnMapping, ImportField} from './fields';
import {HEADER_ALIASES, normalizeHeader} from './headerAliases';
import type {FileContext} from './RowReader';

/**
 * Returns the mapping of each numbered group of columns, such as "Pack 2 unit" and "Pack 2 price".
 * Group 1 is in the file's own mapping, which the owner can change. The others are matched by header.
 */
export function listColumnGroups(
  {headers, settings: {mapping}}: FileContext,
  fields: readonly ImportField[],
): ColumnMapping[] {
  const groupsByNumber = new Map<number, ColumnMapping>();
  function addColumn(
    groupNumber: number,
    field: ImportField,
    columnIndex: number,
  ): void {
    groupsByNumber.set(groupNumber, {
      [field]: columnIndex,
      ...groupsByNumber.get(groupNumber),
    });
  }

  const mappedIndexes = Object.values(mapping);
  headers.map(normalizeHeader).forEach((header, columnIndex) => {
    const mappedField = fields.find(field => mapping[field] === columnIndex);
    const field = fields.find(
      candidate => HEADER_ALIASES[candidate] === header.replace(/\d+/, '1'),
    );
    const groupNumber = Number(/\d+/.exec(header)?.[0]);
    if (mappedField) {
      addColumn(1, mappedField, columnIndex);
    } else if (
      field &&
      groupNumber > 1 &&
      !mappedIndexes.includes(columnIndex)
    ) {
      addColumn(groupNumber, field, columnIndex);
    }
  });
  return [...groupsByNumber]
    .sort(([left], [right]) => left - right)
    .map(([, group]) => group);
}
