import type {ImportSummary, RowResult} from './schemas';

const MAX_EXAMPLES_PER_GROUP = 3;

export function createEmptySummary(): ImportSummary {
  return {
    counts: {created: 0, updated: 0, unchanged: 0, skipped: 0},
    issueGroups: [],
  };
}

/** Adds results to summary, in place. */
export function addToSummary(
  summary: ImportSummary,
  results: readonly RowResult[],
): void {
  for (const {rowNumber, outcome, issues} of results) {
    summary.counts[outcome] += 1;
    for (const issue of issues) {
      const isNewTaxRate = issue.code === 'taxRateCreated';
      const key = [issue.code, isNewTaxRate ? issue.value : issue.field].join(
        ':',
      );
      let group = summary.issueGroups.find(candidate => candidate.key === key);
      // A preview stores nothing, so each of its chunks reports the same rate as new.
      if (group && isNewTaxRate) {
        continue;
      }
      if (!group) {
        group = {key, rowCount: 0, examples: []};
        summary.issueGroups.push(group);
      }
      group.rowCount += 1;
      if (group.examples.length < MAX_EXAMPLES_PER_GROUP) {
        group.examples.push({...issue, rowNumber});
      }
    }
  }
}
