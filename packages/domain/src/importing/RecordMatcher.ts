import {isEquivalentCode} from './readItemCode';
import type {ParsedRow, RowReader} from './RowReader';

export interface StoredIdentity {
  id: string;
  name: string;
  /** Normalized as ParsedRow.keys are. */
  keys: string[];
}

type RowIdentity = Omit<ParsedRow<unknown>, 'values'>;

function listKeys({
  keys,
  secondaryKeys,
}: RowIdentity): (RowIdentity['keys'][number] & {source?: RowReader})[] {
  return secondaryKeys ? [...keys, ...secondaryKeys] : keys;
}

function getNameKey(name = ''): string {
  return name.toLowerCase().replace(/\s+/g, ' ');
}

/** Matches a file's rows to stored records by id, then key, then name. No two rows get one record or one key. */
export class RecordMatcher {
  private readonly storedById = new Map<string, StoredIdentity>();
  private readonly storedByKey = new Map<string, StoredIdentity>();
  private readonly storedByName = new Map<string, StoredIdentity[]>();
  private readonly rowNumbersById = new Map<string, number>();
  private readonly rowNumbersByKey = new Map<string, number>();
  private readonly keylessRowNumbersByName = new Map<string, number>();

  addStored(identity: StoredIdentity): void {
    this.storedById.set(identity.id, identity);
    identity.keys.forEach(key => this.storedByKey.set(key, identity));
    const nameKey = getNameKey(identity.name);
    const sameName = this.storedByName.get(nameKey) ?? [];
    sameName.push(identity);
    this.storedByName.set(nameKey, sameName);
  }

  /** Returns the stored record's id, or undefined for a new record. A conflict adds an error to reader. */
  findRecordId(row: RowIdentity, reader: RowReader): string | undefined {
    const identified = this.storedById.get(
      reader.getText('id')?.toLowerCase() ?? '',
    );
    const keyOwner = row.keys
      .map(({key}) => this.storedByKey.get(key))
      .find(Boolean);
    const record = identified ?? keyOwner ?? this.findByName(row, reader);

    for (const {field, key, source = reader} of listKeys(row).filter(
      ({key}) => !identified?.keys.includes(key),
    )) {
      const earlierRowNumber = this.rowNumbersByKey.get(key);
      if (earlierRowNumber) {
        return source.addIssue('duplicateKey', field, String(earlierRowNumber));
      }
      const owner = this.storedByKey.get(key);
      if (owner && owner !== record) {
        return source.addIssue('keyInUse', field, owner.name);
      }
    }
    const isKeyless = !identified && row.keys.length === 0;
    const earlierRowNumber = isKeyless
      ? this.keylessRowNumbersByName.get(getNameKey(row.name))
      : this.rowNumbersById.get(record?.id ?? '');
    return earlierRowNumber
      ? reader.addIssue('duplicateRow', 'name', String(earlierRowNumber))
      : record?.id;
  }

  claimRecord(id: string, row: RowIdentity, rowNumber: number): void {
    if (this.storedById.has(id)) {
      this.rowNumbersById.set(id, rowNumber);
    }
    listKeys(row).forEach(({key}) => this.rowNumbersByKey.set(key, rowNumber));
    if (row.keys.length === 0 && row.name) {
      this.keylessRowNumbersByName.set(getNameKey(row.name), rowNumber);
    }
  }

  private findByName(
    row: RowIdentity,
    reader: RowReader,
  ): StoredIdentity | undefined {
    const candidates = (
      this.storedByName.get(getNameKey(row.name)) ?? []
    ).filter(({id}) => !this.rowNumbersById.has(id));
    const keylessCandidate = candidates.find(({keys}) => keys.length === 0);
    if (row.keys.length > 0) {
      const hasEquivalentKey = ({keys}: StoredIdentity): boolean =>
        keys.some(storedKey =>
          row.keys.some(({key}) => isEquivalentCode(storedKey, key)),
        );
      return candidates.find(hasEquivalentKey) ?? keylessCandidate;
    }
    return (
      keylessCandidate ??
      (candidates.length > 1
        ? reader.addIssue('ambiguousName', 'name')
        : candidates[0])
    );
  }
}
