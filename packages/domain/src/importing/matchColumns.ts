import {
  getMappedCell,
  IMPORT_FIELDS,
  type ColumnMapping,
  type ImportKind,
} from './fields';
import {
  HEADER_ALIASES,
  isBareQuantityHeader,
  normalizeHeader,
} from './headerAliases';
import {splitQuantity} from './parseUnit';
import type {ImportIssue} from './schemas';

export const HEADER_SEARCH_ROW_COUNT = 30;
const MIN_MINOR_UNIT_SAMPLE_COUNT = 20;

type Table = readonly (readonly string[])[];

function matchesAlias(header: string, alias: string): boolean {
  return alias.endsWith('*')
    ? header.startsWith(alias.slice(0, -1))
    : header === alias;
}

function matchHeaders(
  kind: ImportKind,
  headers: readonly string[],
): ColumnMapping {
  const unusedHeaders = headers.map(normalizeHeader);
  const mapping: ColumnMapping = {};
  for (const field of IMPORT_FIELDS[kind]) {
    const columnIndex = HEADER_ALIASES[field]
      .split(' ')
      .map(alias =>
        unusedHeaders.findIndex(header => matchesAlias(header, alias)),
      )
      .find(index => index >= 0);
    if (columnIndex !== undefined) {
      mapping[field] = columnIndex;
      unusedHeaders[columnIndex] = '';
    }
  }
  return mapping;
}

export interface HeaderRow {
  rowIndex: number;
  matchCount: number;
  cellCount: number;
}

/** Orders candidates by recognized headers and then by filled cells, best first. */
export function compareHeaderRows(left: HeaderRow, right: HeaderRow): number {
  return right.matchCount - left.matchCount || right.cellCount - left.cellCount;
}

/** Finds the header below any title rows. */
export function findHeaderRow(kind: ImportKind, table: Table): HeaderRow {
  const candidates = table
    .slice(0, HEADER_SEARCH_ROW_COUNT)
    .map((cells, rowIndex) => ({
      rowIndex,
      matchCount: Object.keys(matchHeaders(kind, cells)).length,
      cellCount: cells.filter(Boolean).length,
    }));
  return (
    candidates.sort(compareHeaderRows)[0] ?? {
      rowIndex: 0,
      matchCount: 0,
      cellCount: 0,
    }
  );
}

function getFilledCells(rows: Table, columnIndex: number): string[] {
  return rows.map(cells => cells[columnIndex] ?? '').filter(Boolean);
}

function findPackSizeColumn(
  headers: readonly string[],
  rows: Table,
): number | undefined {
  const columnIndex = headers.findIndex(isBareQuantityHeader);
  const cells = getFilledCells(rows, columnIndex);
  const hasUnits =
    cells.filter(cell => splitQuantity(cell).unit).length > cells.length / 2;
  // Tally's stock summary lists "Particulars" and writes stock with its unit, as "25 kg".
  const isTallySummary = headers.some(
    header => normalizeHeader(header) === 'particulars',
  );
  return hasUnits && !isTallySummary ? columnIndex : undefined;
}

function refineItemMapping(
  matched: ColumnMapping,
  headers: readonly string[],
  rows: Table,
): ColumnMapping {
  const mapping = {...matched};
  const names = headers.map(normalizeHeader);
  const packSizeColumn = findPackSizeColumn(headers, rows);
  mapping.nameSuffix ??= packSizeColumn;
  if (mapping.stockQty === packSizeColumn) {
    mapping.stockQty = undefined;
  }
  // Beside a discounted price, the plain price is the MRP.
  if (
    /^(discounted|offer)/.test(getMappedCell(names, mapping, 'price')) &&
    names.includes('price')
  ) {
    mapping.mrp ??= names.indexOf('price');
  }
  mapping.price ??= mapping.mrp;
  const firstOptionNames = getFilledCells(
    rows,
    names.findIndex(name => /^option(1name|name1)$/.test(name)),
  );
  if (
    firstOptionNames.filter(name => /^colou?r$/i.test(name)).length >
    firstOptionNames.length / 2
  ) {
    [mapping.size, mapping.colour] = [mapping.colour, mapping.size];
  }
  return Object.fromEntries(
    Object.entries(mapping).filter(
      ([, columnIndex]) => columnIndex !== undefined,
    ),
  );
}

/** Suggests a column for each field. A column without any value is never matched. */
export function matchColumns(
  kind: ImportKind,
  headers: readonly string[],
  rows: Table,
): ColumnMapping {
  const filledHeaders = headers.map((header, index) =>
    rows.some(cells => cells[index]) ? header : '',
  );
  const mapping = matchHeaders(kind, filledHeaders);
  return kind === 'items'
    ? refineItemMapping(mapping, filledHeaders, rows)
    : mapping;
}

/** Lists the readings of whole columns that the owner should check. */
export function findColumnIssues(
  headers: readonly string[],
  rows: Table,
  mapping: ColumnMapping,
): ImportIssue[] {
  const issues: ImportIssue[] = [];
  const quantityColumn = headers.findIndex(isBareQuantityHeader);
  if (findPackSizeColumn(headers, rows) !== undefined) {
    issues.push({
      code: 'packSizeColumn',
      value: headers[quantityColumn],
      detail: getFilledCells(rows, quantityColumn)[0],
    });
  } else if (quantityColumn >= 0) {
    issues.push({
      code:
        mapping.stockQty === quantityColumn
          ? 'quantityReadAsStock'
          : 'quantityNotUsed',
      value: headers[quantityColumn],
    });
  }
  return issues;
}

export function mayUseMinorUnit(rows: Table, mapping: ColumnMapping): boolean {
  const prices = getFilledCells(rows, mapping.price ?? -1);
  return (
    prices.length >= MIN_MINOR_UNIT_SAMPLE_COUNT &&
    prices.every(price => /^(\d+0)?0$/.test(price))
  );
}
