/** A shorter word would often span words by chance, as "go" does in "500 g Oats". */
const MIN_SPANNING_LENGTH = 4;
const SHORT_WORD = /^\D{1,2}$/;

/** Lets the letters of term span words, so that " cocacola" matches " coca cola". A token has no character that needs escaping. */
export function createSpanningPattern(term: string): RegExp {
  return new RegExp(term.replace(/[^ \d](?=.)/g, '$& ?'));
}

/** A short word after a number is a unit, so "g" is a whole word of "Parle G" and not of "Parle Monaco 200 g". */
function createWholeWordPattern(token: string): RegExp {
  const start = SHORT_WORD.test(token) ? '(?:^|\\D)' : '';
  return new RegExp(`${start} ${token}(?: |$)`);
}

/** A query of one short word is the start of a name, so its whole-word matches do not rank first. */
function listRankedWords(tokens: readonly string[]): readonly string[] {
  return SHORT_WORD.test(tokens.join(' ')) ? [] : tokens;
}

/** Returns the starts of a text that rank it higher, best first. */
export function listNamePrefixes(tokens: readonly string[]): string[] {
  return [` ${tokens.join(' ')}`, ` ${tokens[0] ?? ''}`];
}

/** Returns a test for the matches with the most whole words possible. knownWords must hold every word of every text. */
export function createBestMatchTest(
  terms: readonly string[],
  knownWords: ReadonlySet<string>,
): (text: string) => boolean {
  const wordPatterns = listRankedWords(terms.map(term => term.trim()))
    .filter(word => knownWords.has(word))
    .map(createWholeWordPattern);
  return text =>
    terms.every(term => text.includes(term)) &&
    wordPatterns.every(pattern => pattern.test(text));
}

/**
 * Groups the candidates whose text matches every term, best first: by the number of terms that are whole
 * words, then by whether text starts with all the terms or with the first. Those in which a term spans
 * words are last.
 */
export function rankMatches<Candidate extends {text: string}>(
  candidates: readonly Candidate[],
  terms: readonly string[],
): Candidate[][] {
  const tokens = terms.map(term => term.trim());
  const namePrefixes = [...listNamePrefixes(tokens), ''];
  const wordPatterns = listRankedWords(tokens).map(createWholeWordPattern);
  const spanningPatterns = tokens.some(
    ({length}) => length >= MIN_SPANNING_LENGTH,
  )
    ? terms.map(createSpanningPattern)
    : null;
  const groups: Candidate[][] = Array.from(
    {length: namePrefixes.length * (wordPatterns.length + 1)},
    () => [],
  );
  const spanningMatches: Candidate[] = [];

  for (const candidate of candidates) {
    const {text} = candidate;
    if (terms.every(term => text.includes(term))) {
      const partialWordCount = wordPatterns.reduce(
        (count, pattern) => (pattern.test(text) ? count : count + 1),
        0,
      );
      const rank =
        namePrefixes.length * partialWordCount +
        namePrefixes.findIndex(prefix => text.startsWith(prefix));
      groups[rank]?.push(candidate);
    } else if (spanningPatterns?.every(pattern => pattern.test(text))) {
      spanningMatches.push(candidate);
    }
  }
  return [...groups, spanningMatches];
}
