import * as z from 'zod';
import {SMS_STATES} from '../schemas';

export const smsResultSchema = z.object({
  /** "queued" while an earlier request is still waiting for the gateway. */
  smsState: z.enum(SMS_STATES),
  /** True when this request sent nothing, because an earlier one did. */
  isRepeat: z.boolean(),
});
export type SmsResult = z.infer<typeof smsResultSchema>;
