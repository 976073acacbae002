type OptionalText = string | false | null | undefined;

export interface LabeledValue {
  label: string;
  value: string;
  isTotal?: boolean;
}

export interface StatusBadge {
  label: string;
  tone: 'neutral' | 'success' | 'warning' | 'danger';
}

/** Omits the entries that have no value. */
export function listLabeledValues(
  entries: readonly {label: string; value: OptionalText}[],
): LabeledValue[] {
  return entries.flatMap(({label, value}) => (value ? [{label, value}] : []));
}

export function joinDetails(details: readonly (OptionalText | 0)[]): string {
  return details.filter(Boolean).join(' · ');
}
