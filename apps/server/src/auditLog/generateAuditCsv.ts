import {
  formatAuditValue,
  formatIdentifier,
  type AuditEntry,
  type AuditValueFormat,
} from '@counterfoil/domain/audit';
import type {CsvCell} from '@counterfoil/domain/csv';
import {formatInTimeZone} from 'date-fns-tz/formatInTimeZone';
import {EXPORT_FETCH_SIZE, generateCsv} from '../exports/download';
import {listAuditEntries, type AuditQuery} from './repository';

const HEADER = [
  'Entry',
  'Time',
  'Edited on device at',
  'User',
  'Counter',
  'Device',
  'Record type',
  'Record',
  'Record ID',
  'Action',
  'Field',
  'Old value',
  'New value',
];

const VALUE_FORMAT: AuditValueFormat = {
  formatField: formatIdentifier,
  formatScalar: (_field, value) => String(value),
};

function listEntryRows(entry: AuditEntry, timeZone: string): CsvCell[][] {
  const formatTime = (time: string): string =>
    formatInTimeZone(time, timeZone, 'yyyy-MM-dd HH:mm:ss');
  const entryCells = [
    entry.id,
    formatTime(entry.at),
    entry.editedAt && formatTime(entry.editedAt),
    entry.userEmail,
    entry.counterLabel,
    entry.installationId,
    formatIdentifier(entry.entity),
    entry.entityName,
    entry.entityId,
    formatIdentifier(entry.action),
  ];
  const changeCells = entry.changes.map(({field, oldValue, newValue}) => [
    formatIdentifier(field),
    formatAuditValue(field, oldValue, VALUE_FORMAT),
    formatAuditValue(field, newValue, VALUE_FORMAT),
  ]);
  return (changeCells.length > 0 ? changeCells : [['', '', '']]).map(cells => [
    ...entryCells,
    ...cells,
  ]);
}

async function* generateRows(query: AuditQuery): AsyncGenerator<CsvCell[]> {
  let entries: AuditEntry[] = [];
  do {
    entries = await listAuditEntries(query, entries.at(-1), EXPORT_FETCH_SIZE);
    for (const entry of entries) {
      yield* listEntryRows(entry, query.store.timeZone);
    }
  } while (entries.length === EXPORT_FETCH_SIZE);
}

/** Writes one row for each changed field. Times are in the store's time zone. */
export function generateAuditCsv(query: AuditQuery): AsyncGenerator<string> {
  return generateCsv(HEADER, generateRows(query), cells => cells);
}
