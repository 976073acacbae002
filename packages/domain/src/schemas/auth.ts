import * as z from 'zod';
import {emailSchema} from '../validation';
import {memberSchema} from './member';
import {storeSchema} from './store';

/** A request with this header set to "cookie" gets and sends its refresh token as an HttpOnly cookie. */
export const TOKEN_TRANSPORT_HEADER = 'x-token-transport';
/** Identifies the calling installation, for the audit log and `Counter.lastSeenAt`. */
export const INSTALLATION_ID_HEADER = 'x-installation-id';

export const requestCodeSchema = z.object({email: emailSchema});
export const verifyCodeSchema = z.object({
  email: emailSchema,
  code: z.string().trim().max(32),
});
export const refreshRequestSchema = z.object({
  refreshToken: z.string().max(2048).optional(),
});

export const authResponseSchema = z.object({
  accessToken: z.string(),
  refreshToken: z.string().optional(),
  member: memberSchema.nullable(),
});
export type AuthResponse = z.infer<typeof authResponseSchema>;

export const createStoreResponseSchema = authResponseSchema.extend({
  store: storeSchema,
  member: memberSchema,
});
export type CreateStoreResponse = z.infer<typeof createStoreResponseSchema>;

export const errorResponseSchema = z.object({
  code: z.string(),
  message: z.string(),
});
