import {useRejectedRows} from '../outbox';

/** Returns why the server refused a document, or null when it did not. */
export function useRejectionMessage(documentId: string): string | null {
  const rejection = useRejectedRows().find(({rowId}) => rowId === documentId);
  return rejection
    ? `${rejection.title}: ${rejection.reason} ${rejection.advice}`
    : null;
}
