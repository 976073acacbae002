import * as z from 'zod';
import {createTextSchema, dateSchema} from '../validation';

export const auditFilterSchema = z
  .object({
    from: dateSchema,
    to: dateSchema,
    entity: createTextSchema(50),
    action: createTextSchema(50),
    search: createTextSchema(200).describe(
      "Part of the record's name, the user's email address or a value",
    ),
  })
  .partial();
export type AuditFilter = z.infer<typeof auditFilterSchema>;

/** In a "lostEdit" entry, oldValue is the value that was kept and newValue the one that was discarded. */
const auditChangeSchema = z.object({
  field: z.string(),
  oldValue: z.unknown(),
  newValue: z.unknown(),
});
export type AuditChange = z.infer<typeof auditChangeSchema>;

export const auditEntrySchema = z.object({
  id: z.int(),
  /** When the server stored the change. */
  at: z.string(),
  /** When an item or customer was edited on its device, which may have been offline. */
  editedAt: z.string().nullable(),
  userEmail: z.string(),
  installationId: z.string().nullable(),
  /** The counter that the device billed on, with the device's series code. */
  counterLabel: z.string().nullable(),
  entity: z.string(),
  entityId: z.string(),
  entityName: z.string(),
  action: z.string(),
  changes: z.array(auditChangeSchema),
});
export type AuditEntry = z.infer<typeof auditEntrySchema>;
