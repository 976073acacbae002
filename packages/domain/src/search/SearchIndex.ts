import {tokenizeText} from './tokenizeText';

/** Bounds the memory of the cached match lists, as a multiple of the row count. */
const MAX_CACHED_MATCHES_PER_ROW = 40;
const MAX_QUERY_LENGTH = 200;

interface NamedRow {
  id: string;
  name: string;
}

interface SearchDocument<Row> {
  row: Row;
  /** The name's tokens and then the keywords' tokens, each after a space. It is also the sort key. */
  text: string;
}

export interface SearchIndexConfig<Row> {
  /** Returns the searchable text other than the name. */
  getKeywords(row: Row): string;
  /** Lets a number match inside a longer one, not only at its start. */
  matchesInsideNumbers?: boolean;
}

export interface SearchOptions<Row> {
  limit?: number;
  filter?: (row: Row) => boolean;
}

function compareDocuments<Row>(
  left: SearchDocument<Row>,
  right: SearchDocument<Row>,
): number {
  if (left.text === right.text) {
    return 0;
  }
  return left.text < right.text ? -1 : 1;
}

/** Returns the index of the first document whose text does not sort before text. */
function findLowerBound<Row>(
  documents: readonly SearchDocument<Row>[],
  text: string,
): number {
  let low = 0;
  let high = documents.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if ((documents[middle]?.text ?? '') < text) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return low;
}

/**
 * Finds the rows in which every word of a query starts a word. The matches of
 * each typed prefix are cached in name order, so a keystroke filters only the
 * previous keystroke's matches.
 */
export class SearchIndex<Row extends NamedRow> {
  private readonly documentsById = new Map<string, SearchDocument<Row>>();
  private readonly matchesByTerm = new Map<string, SearchDocument<Row>[]>();
  private cachedMatchCount = 0;
  private sortedDocuments: SearchDocument<Row>[] = [];
  private isSorted = true;

  constructor(private readonly config: SearchIndexConfig<Row>) {}

  setRow(row: Row): void {
    // Two spaces end the name, so that "Tea" sorts before "Tea Cup" whatever its keywords.
    const text = [
      '',
      ...tokenizeText(row.name),
      '',
      ...tokenizeText(this.config.getKeywords(row)),
    ].join(' ');
    const existing = this.documentsById.get(row.id);
    this.isSorted &&= existing?.text === text;
    if (existing) {
      existing.row = row;
      existing.text = text;
    } else {
      const added = {row, text};
      this.documentsById.set(row.id, added);
      this.sortedDocuments.push(added);
    }
  }

  deleteRow(id: string): void {
    this.documentsById.delete(id);
    this.sortedDocuments = this.sortedDocuments.filter(
      ({row}) => row.id !== id,
    );
    this.isSorted = false;
  }

  /** Returns matches in name order, those that start with the first word first. A blank query matches every row. */
  search(
    query: string,
    {limit = Infinity, filter}: SearchOptions<Row> = {},
  ): Row[] {
    const tokens = tokenizeText(query.slice(0, MAX_QUERY_LENGTH));
    if (tokens.length === 0 && query.trim() !== '') {
      return [];
    }
    this.refreshCache();
    const terms = tokens.map(token =>
      this.config.matchesInsideNumbers && /^\d/.test(token)
        ? token
        : ` ${token}`,
    );
    const candidates = terms
      .map(term => this.getMatches(term))
      .reduce(
        (shortest, matches) =>
          matches.length < shortest.length ? matches : shortest,
        this.sortedDocuments,
      );
    const namePrefix = ` ${tokens[0] ?? ''}`;
    const prefixStart = findLowerBound(candidates, namePrefix);
    const prefixEnd = findLowerBound(candidates, `${namePrefix}\uffff`);

    const rows: Row[] = [];
    const collectRows = (start: number, end: number): void => {
      for (let index = start; index < end && rows.length < limit; index += 1) {
        const {row, text} = candidates[index] as SearchDocument<Row>;
        if (
          terms.every(term => text.includes(term)) &&
          (filter?.(row) ?? true)
        ) {
          rows.push(row);
        }
      }
    };
    collectRows(prefixStart, prefixEnd);
    collectRows(0, prefixStart);
    collectRows(prefixEnd, candidates.length);
    return rows;
  }

  private refreshCache(): void {
    const maxMatchCount = this.documentsById.size * MAX_CACHED_MATCHES_PER_ROW;
    if (!this.isSorted || this.cachedMatchCount > maxMatchCount) {
      this.matchesByTerm.clear();
      this.cachedMatchCount = 0;
    }
    if (!this.isSorted) {
      this.sortedDocuments.sort(compareDocuments);
      this.isSorted = true;
    }
  }

  private getMatches(term: string): SearchDocument<Row>[] {
    if (term.trim() === '') {
      return this.sortedDocuments;
    }
    let matches = this.matchesByTerm.get(term);
    if (!matches) {
      matches = this.getMatches(term.slice(0, -1)).filter(({text}) =>
        text.includes(term),
      );
      this.matchesByTerm.set(term, matches);
      this.cachedMatchCount += matches.length + term.length;
    }
    return matches;
  }
}
