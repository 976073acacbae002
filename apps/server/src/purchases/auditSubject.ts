import type {Purchase} from '@counterfoil/domain/purchases';
import type {AuditEvent} from '../audit/recordAudit';

export function getAuditSubject({
  id,
  kind,
  supplier,
}: Purchase): Pick<AuditEvent, 'entity' | 'entityId' | 'entityName'> {
  return {
    entity: kind === 'return' ? 'purchaseReturn' : 'purchase',
    entityId: id,
    entityName: supplier,
  };
}
