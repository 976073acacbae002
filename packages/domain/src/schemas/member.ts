import * as z from 'zod';
import {emailSchema, idSchema} from '../validation';

export const ROLES = ['owner', 'biller', 'accountant'] as const;
export type Role = (typeof ROLES)[number];

export const inviteMemberSchema = z.object({
  email: emailSchema,
  role: z.enum(ROLES),
});
export type InviteMemberRequest = z.infer<typeof inviteMemberSchema>;

export const memberSchema = inviteMemberSchema.extend({
  id: idSchema,
  storeId: idSchema,
  userId: idSchema,
  active: z.boolean(),
});
export type Member = z.infer<typeof memberSchema>;
