import {
  IMPORT_OUTCOMES,
  isImportError,
  type ImportIssue,
  type ImportOutcome,
  type ImportSummary,
} from '@counterfoil/domain/importing';
import type {TFunction} from 'i18next';
import type {Formatters} from '../formatting';

type Translate = TFunction<'importing'>;

export interface OutcomeCount {
  outcome: ImportOutcome;
  label: string;
  value: string;
  tone: 'success' | 'accent' | 'neutral' | 'warning';
}

export interface IssueDescription {
  key: string;
  isError: boolean;
  /** How many rows have the issue, and whether they are skipped. */
  label: string;
  /** The first occurrences, each with its row number. */
  examples: string[];
  hint: string;
}

export interface SummaryDescription {
  counts: OutcomeCount[];
  /** Reasons for skipping come first. */
  issues: IssueDescription[];
}

const OUTCOME_TONES: Record<ImportOutcome, OutcomeCount['tone']> = {
  created: 'success',
  updated: 'accent',
  unchanged: 'neutral',
  skipped: 'warning',
};

export function describeIssue(
  {code, field, value = '', detail = ''}: ImportIssue,
  t: Translate,
): string {
  return t(`issues.${code}.text`, {
    field: field ? t(`fields.${field}`) : '',
    value,
    detail,
  });
}

export function describeIssueWithHint(
  issue: ImportIssue,
  t: Translate,
): string {
  return `${describeIssue(issue, t)} ${t(`issues.${issue.code}.hint`)}`;
}

export function describeSummary(
  {counts, issueGroups}: ImportSummary,
  t: Translate,
  {formatCount}: Formatters,
): SummaryDescription {
  const issues = issueGroups.flatMap(({key, rowCount, examples}) => {
    const [first] = examples;
    if (!first) {
      return [];
    }
    const isError = isImportError(first);
    return {
      key,
      isError,
      label: t(isError ? 'summary.skippedRows' : 'summary.rows', {
        count: rowCount,
        total: formatCount(rowCount),
      }),
      examples: (isError ? examples : [first]).map(example =>
        t('summary.example', {
          rowNumber: example.rowNumber,
          text: describeIssue(example, t),
        }),
      ),
      hint: t(`issues.${first.code}.hint`),
    };
  });
  return {
    counts: IMPORT_OUTCOMES.map(outcome => ({
      outcome,
      label: t(`outcomes.${outcome}`),
      value: formatCount(counts[outcome]),
      tone: counts[outcome] > 0 ? OUTCOME_TONES[outcome] : 'neutral',
    })),
    issues: issues.sort(
      (left, right) => Number(right.isError) - Number(left.isError),
    ),
  };
}
