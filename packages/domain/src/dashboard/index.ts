import * as z from 'zod';
import {REPORT_ROW_SCHEMAS} from '../reports';
import {counterSchema} from '../schemas';

const billTotalsSchema = z.object({
  billCount: z.int(),
  grandTotal: z.string(),
});

const dayTotalsSchema = billTotalsSchema.extend({averageBill: z.string()});
export type DayTotals = z.infer<typeof dayTotalsSchema>;

const daySalesSchema = dayTotalsSchema.extend({
  date: z.string(),
  /** The hours, 0 to 23 in the store's time zone, that have a completed bill. */
  hours: z.array(billTotalsSchema.extend({hour: z.int()})),
});
export type DaySales = z.infer<typeof daySalesSchema>;

export const dashboardSchema = z.object({
  /** False until the store's first bill arrives. */
  hasBills: z.boolean(),
  /** In the store's time zone. */
  currentHour: z.int(),
  today: daySalesSchema.extend({
    returnCount: z.int(),
    returnTotal: z.string(),
    netTotal: z.string(),
  }),
  /** The same weekday, seven days earlier. */
  lastWeek: daySalesSchema,
  /** That day's bills up to the present time of day. */
  lastWeekUntilNow: dayTotalsSchema,
  paymentModes: z.array(REPORT_ROW_SCHEMAS['payment-modes']),
  /** The counters that are active or have a bill today, with today's figures. */
  counters: z.array(counterSchema.extend(billTotalsSchema.shape)),
  topItems: z.array(REPORT_ROW_SCHEMAS['top-items']),
  stockAlerts: z.object({
    negativeCount: z.int(),
    /** The items from zero stock up to their reorder level. */
    lowCount: z.int(),
    /** The most urgent items, negative stock first. */
    rows: z.array(REPORT_ROW_SCHEMAS.stock),
  }),
});
export type Dashboard = z.infer<typeof dashboardSchema>;
