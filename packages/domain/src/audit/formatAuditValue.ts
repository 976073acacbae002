/** Converts "reorderLevel" to "Reorder level". */
export function formatIdentifier(identifier: string): string {
  const words = identifier.replace(/[A-Z]/g, ' $&').toLowerCase();
  return words.charAt(0).toUpperCase() + words.slice(1);
}

export interface AuditValueFormat {
  formatField(field: string): string;
  formatScalar(field: string, value: unknown): string;
}

/** Formats a logged value, with its lists and nested records, as one line. An absent value gives "". */
export function formatAuditValue(
  field: string,
  value: unknown,
  format: AuditValueFormat,
): string {
  if (value == null) {
    return '';
  }
  if (Array.isArray(value)) {
    return value
      .map(element => formatAuditValue(field, element, format))
      .join('; ');
  }
  if (typeof value === 'object') {
    return Object.entries(value)
      .flatMap(([key, member]) => {
        const text = formatAuditValue(key, member, format);
        return text ? `${format.formatField(key)}: ${text}` : [];
      })
      .join(', ');
  }
  return format.formatScalar(field, value);
}
