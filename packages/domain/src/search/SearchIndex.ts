import {findLowerBound} from './findLowerBound';
import {
  createBestMatchTest,
  createSpanningPattern,
  listNamePrefixes,
  rankMatches,
} from './rankMatches';
import {tokenizeFullNasals, tokenizeText} from './tokenizeText';

/** Bounds the memory of the cached match lists, as a multiple of the row count. */
const MAX_CACHED_MATCHES_PER_ROW = 40;
const MAX_QUERY_LENGTH = 200;
const SPACE_BETWEEN_WORDS = /([^\d ]) (?=[^\d ])/g;

/** Follows a group's name in a sortKey. It sorts after the end of a name, and before any further token. */
const GROUP_MARKER = ' !';

interface NamedRow {
  id: string;
  name: string;
}

interface SearchDocument<Row> {
  row: Row;
  /** The name's tokens and then the keywords' tokens, each after a space. */
  text: string;
  /** Equals text, unless the row is in a group. */
  sortKey: string;
  /** Lets a scan skip most documents without reading text. */
  initialsMask: number;
  isRemoved: boolean;
}

export interface SearchIndexConfig<Row> {
  /** Returns the searchable text other than the name. */
  getKeywords(row: Row): string;
  /** Rows whose names start with one group name are listed together, by sortKey. */
  getGroup?(row: Row): {name: string; sortKey: string} | null;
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
  if (left.sortKey === right.sortKey) {
    return 0;
  }
  return left.sortKey < right.sortKey ? -1 : 1;
}

/** Sets one of 32 bits for the first character of each token. Different characters can share a bit. */
function createInitialsMask(tokens: readonly string[]): number {
  return tokens.reduce(
    (mask, token) => mask | (1 << (token.charCodeAt(0) % 32)),
    0,
  );
}

/** Returns the bits that the initialsMask of every match has. A term without the leading space can match inside a token. */
function createTermsMask(terms: readonly string[]): number {
  return createInitialsMask(
    terms.flatMap(term => (term.startsWith(' ') ? term.slice(1) : [])),
  );
}

/** Returns the documents that have every bit of mask, up to the first one for which isLast returns true. */
function filterByInitials<Row>(
  documents: readonly SearchDocument<Row>[],
  mask: number,
  isLast?: (document: SearchDocument<Row>) => boolean,
): SearchDocument<Row>[] {
  const matches = [];
  for (let index = 0; index < documents.length; index += 1) {
    const document = documents[index] as SearchDocument<Row>;
    if ((document.initialsMask & mask) === mask) {
      matches.push(document);
      if (isLast?.(document)) {
        break;
      }
    }
  }
  return matches;
}

/** Returns the first limit distinct rows of groups that isAccepted accepts. It reads no later group. */
function takeRows<Row>(
  groups: Iterable<readonly SearchDocument<Row>[]>,
  limit: number,
  isAccepted: (document: SearchDocument<Row>) => boolean,
): Row[] {
  const rows = new Set<Row>();
  for (const documents of groups) {
    for (const document of documents) {
      if (isAccepted(document) && rows.add(document.row).size >= limit) {
        return [...rows];
      }
    }
  }
  return [...rows];
}

/** Both lists must be sorted. The removed documents of left are omitted. */
function mergeDocuments<Row>(
  left: readonly SearchDocument<Row>[],
  right: readonly SearchDocument<Row>[],
): SearchDocument<Row>[] {
  const merged = [];
  let rightIndex = 0;
  let nextRight = right[0];
  for (const nextLeft of left) {
    while (nextRight && nextRight.sortKey < nextLeft.sortKey) {
      merged.push(nextRight);
      rightIndex += 1;
      nextRight = right[rightIndex];
    }
    if (!nextLeft.isRemoved) {
      merged.push(nextLeft);
    }
  }
  return merged.concat(right.slice(rightIndex));
}

/**
 * Finds the rows in which every word of a query starts a word. The start
 * of a name is found by binary search. For other queries, the matches of each
 * typed prefix are cached, so a keystroke filters only the previous one's.
 */
export class SearchIndex<Row extends NamedRow> {
  private readonly documentsById = new Map<string, SearchDocument<Row>>();
  private readonly matchesByTerm = new Map<string, SearchDocument<Row>[]>();
  /** Keeps the words of removed rows, which can only make a search slower. */
  private readonly knownWords = new Set<string>();
  private readonly prefixesByGroupName = new Map<string, string>();
  private cachedMatchCount = 0;
  private sortedDocuments: SearchDocument<Row>[] = [];
  private addedDocuments: SearchDocument<Row>[] = [];
  private hasChanges = false;

  constructor(private readonly config: SearchIndexConfig<Row>) {}

  setRow(row: Row): void {
    const nameTokens = tokenizeText(row.name);
    const keywordTokens = tokenizeText(this.config.getKeywords(row));
    keywordTokens.push(...tokenizeFullNasals(row.name));
    // Two spaces end the name, so that "Tea" sorts before "Tea Cup" whatever its keywords.
    const text = ['', nameTokens.join(' '), '', keywordTokens.join(' ')].join(
      ' ',
    );
    const group = this.config.getGroup?.(row);
    const sortKey = group
      ? [this.getGroupPrefix(group.name), group.sortKey].join(GROUP_MARKER)
      : text;
    const existing = this.documentsById.get(row.id);
    if (existing?.text === text && existing.sortKey === sortKey) {
      existing.row = row;
      return;
    }
    this.deleteRow(row.id);
    const tokens = nameTokens.concat(keywordTokens);
    for (const token of tokens) {
      this.knownWords.add(token);
    }
    const initialsMask = createInitialsMask(tokens);
    const added = {row, text, sortKey, initialsMask, isRemoved: false};
    this.documentsById.set(row.id, added);
    this.addedDocuments.push(added);
    this.hasChanges = true;
  }

  deleteRow(id: string): void {
    const existing = this.documentsById.get(id);
    if (existing) {
      existing.isRemoved = true;
      this.documentsById.delete(id);
      this.hasChanges = true;
    }
  }

  /** Sorts only the rows set since the last call, and merges them in. search calls it when needed. */
  applyChanges(): void {
    if (this.hasChanges) {
      this.sortedDocuments = mergeDocuments(
        this.sortedDocuments,
        this.addedDocuments
          .filter(added => !added.isRemoved)
          .sort(compareDocuments),
      );
      this.addedDocuments = [];
      this.hasChanges = false;
      this.clearCache();
    }
  }

  /** Returns matches in the order of rankMatches. A blank query matches every row, in name order. */
  search(
    query: string,
    {limit = Infinity, filter}: SearchOptions<Row> = {},
  ): Row[] {
    const tokens = tokenizeText(query.slice(0, MAX_QUERY_LENGTH));
    if (tokens.length === 0 && query.trim() !== '') {
      return [];
    }
    this.applyChanges();
    if (
      this.cachedMatchCount >
      this.documentsById.size * MAX_CACHED_MATCHES_PER_ROW
    ) {
      this.clearCache();
    }
    const rows = this.findRows(tokens, limit, filter);
    // "kit kat" finds "Kitkat".
    const joinedQuery = query.replace(SPACE_BETWEEN_WORDS, '$1');
    return rows.length === 0 && joinedQuery !== query
      ? this.search(joinedQuery, {limit, filter})
      : rows;
  }

  private getGroupPrefix(name: string): string {
    let prefix = this.prefixesByGroupName.get(name);
    if (prefix === undefined) {
      prefix = ` ${tokenizeText(name).join(' ')}`;
      this.prefixesByGroupName.set(name, prefix);
    }
    return prefix;
  }

  private findRows(
    tokens: string[],
    limit: number,
    filter: SearchOptions<Row>['filter'],
  ): Row[] {
    const terms = tokens.map(token =>
      this.config.matchesInsideNumbers && /^\d/.test(token)
        ? token
        : ` ${token}`,
    );
    const longestTerm = terms.reduce(
      (longest, term) => (term.length > longest.length ? term : longest),
      '',
    );
    const passesFilter = ({row}: SearchDocument<Row>): boolean =>
      filter?.(row) ?? true;
    if (terms.length === 0) {
      return takeRows([this.sortedDocuments], limit, passesFilter);
    }
    // Enough matches with the most whole words make ranking the others unnecessary.
    const termsMask = createTermsMask(terms);
    const isBestMatch = createBestMatchTest(terms, this.knownWords);
    const bestRows = new Set<Row>();
    const completesBestRows = (document: SearchDocument<Row>): boolean =>
      isBestMatch(document.text) &&
      passesFilter(document) &&
      bestRows.add(document.row).size >= limit;
    // The last group holds every match, so its candidates are the ones to rank.
    let candidates: SearchDocument<Row>[] = [];
    for (const documents of this.generateCandidates(tokens, longestTerm)) {
      candidates = filterByInitials(documents, termsMask, completesBestRows);
      if (bestRows.size >= limit) {
        return [...bestRows];
      }
    }
    return takeRows(rankMatches(candidates, terms), limit, passesFilter);
  }

  /** Yields the documents with each name prefix, in sortKey order, and then all that match term. */
  private *generateCandidates(
    tokens: string[],
    term: string,
  ): Generator<SearchDocument<Row>[]> {
    for (const prefix of new Set(listNamePrefixes(tokens))) {
      if (this.prefixesByGroupName.size > 0) {
        yield this.findGroupedDocuments(prefix);
      }
      yield this.sliceBySortKey(prefix);
    }
    yield this.getMatches(term);
  }

  /** Returns the documents whose text starts with prefix, in the groups whose name ends inside prefix. */
  private findGroupedDocuments(prefix: string): SearchDocument<Row>[] {
    let documents: SearchDocument<Row>[] = [];
    let end = prefix.indexOf(' ', 1);
    while (end > 0) {
      documents = documents.concat(
        this.sliceBySortKey(prefix.slice(0, end) + GROUP_MARKER),
      );
      end = prefix.indexOf(' ', end + 1);
    }
    return documents.filter(({text}) => text.startsWith(prefix));
  }

  private sliceBySortKey(prefix: string): SearchDocument<Row>[] {
    const documents = this.sortedDocuments;
    return documents.slice(
      findLowerBound(documents, 'sortKey', prefix),
      findLowerBound(documents, 'sortKey', `${prefix}\uffff`),
    );
  }

  private clearCache(): void {
    this.matchesByTerm.clear();
    this.cachedMatchCount = 0;
  }

  private getMatches(term: string): SearchDocument<Row>[] {
    if (term.trim() === '') {
      return this.sortedDocuments;
    }
    let matches = this.matchesByTerm.get(term);
    if (!matches) {
      const pattern = createSpanningPattern(term);
      matches = filterByInitials(
        this.getMatches(term.slice(0, -1)),
        createTermsMask([term]),
      ).filter(({text}) => pattern.test(text));
      this.matchesByTerm.set(term, matches);
      this.cachedMatchCount += matches.length + term.length;
    }
    return matches;
  }
}
