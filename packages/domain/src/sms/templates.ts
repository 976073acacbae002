export const SMS_KINDS = ['bill', 'reminder', 'offer'] as const;
export type SmsKind = (typeof SMS_KINDS)[number];

export const MAX_VARIABLE_LENGTH = 30;

/** The names that an owner writes in braces, in place of each {#var#} of an approved template. */
export const TEMPLATE_VARIABLES = {
  bill: ['store', 'customer', 'billNo', 'date', 'amount'],
  reminder: ['store', 'customer', 'amount'],
  offer: ['store', 'offer'],
} as const satisfies Record<SmsKind, readonly string[]>;

export type TemplateValues<Kind extends SmsKind> = Record<
  (typeof TEMPLATE_VARIABLES)[Kind][number],
  string | string[]
>;

const VARIABLE = /\{([^{}]*)\}/g;

export function listTemplateVariables(template: string): string[] {
  return Array.from(template.matchAll(VARIABLE), ([, name = '']) => name);
}

/** A list supplies one entry to each occurrence of its variable. Values are cut to the length that DLT allows. */
export function fillTemplate<Kind extends SmsKind>(
  template: string,
  values: TemplateValues<Kind>,
): string {
  const valuesByName = new Map<string, string | string[]>(
    Object.entries(values),
  );
  const useCounts = new Map<string, number>();
  return template.replace(VARIABLE, (_variable, name: string) => {
    const value = valuesByName.get(name);
    const index = useCounts.get(name) ?? 0;
    useCounts.set(name, index + 1);
    const text = (Array.isArray(value) ? value[index] : value) ?? '';
    return [...text].slice(0, MAX_VARIABLE_LENGTH).join('');
  });
}
