import type {ImportIssue, ImportPreview} from '@counterfoil/domain/importing';

export function usesDefaultTax(issues: ImportIssue[]): boolean {
  return issues.some(({code}) => code === 'defaultTaxUsed');
}

/** Removes the rate that the server assumed, for use until the owner chooses defaultTaxPercent. */
export function omitDefaultTax(preview: ImportPreview): ImportPreview {
  const assumedLabel = preview.issueGroups.find(({examples}) =>
    usesDefaultTax(examples),
  )?.examples[0]?.value;
  const namesAssumedRate = ({code, value}: ImportIssue): boolean =>
    (code === 'defaultTaxUsed' || code === 'taxRateCreated') &&
    value === assumedLabel;
  return {
    ...preview,
    issueGroups: preview.issueGroups.filter(
      ({examples}) => !examples.some(namesAssumedRate),
    ),
    rows: preview.rows.map(row =>
      usesDefaultTax(row.issues)
        ? {...row, values: {...row.values, taxPercent: null}}
        : row,
    ),
  };
}
