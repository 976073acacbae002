export function getDocumentLink(row: {
  id: string;
  isCreditNote: boolean;
}): string {
  return `/${row.isCreditNote ? 'returns' : 'bills'}/${row.id}`;
}
