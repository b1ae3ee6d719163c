import * as z from 'zod';
import { recordOf } from '../../record-of';
import { totalledCounts, totalledFigures } from '../../rules/hours/totals';
import { punch } from '../punches/punches';
import { endpoint } from '../endpoint';
import * as field from '../fields';
import { hoursOwner } from './bank';
import { planRewrite } from './plan-rewrites';
import { rateTotals, settledDay } from './settled-day';

const dayWith = <Shown extends z.ZodType>(shown: Shown) =>
  settledDay.extend({
    /** In a closed period. */
    frozen: z.boolean(),
    /** Those that the figures come from. */
    punches: z.array(shown),
    /** Annulled, waiting for a manager to accept them, or left out of a closed day. */
    disregarded: z.array(shown),
  });

const mirrorDay = dayWith(
  punch.pick({ id: true, at: true, nsr: true, source: true, method: true, status: true }),
);
export type MirrorDay = z.infer<typeof mirrorDay>;

export const dayTotals = z.object({
  ...recordOf([...totalledFigures, ...totalledCounts], () => z.number()),
  rates: rateTotals,
});

const mirror = z.object({
  employee: hoursOwner,
  month: z.string(),
  from: z.string(),
  to: z.string(),
  today: z.string(),
  days: z.array(mirrorDay),
  /** Of the days that are over. */
  totals: dayTotals,
  /** The time bank's balance as the period before left it, and after this one's last day. */
  bankOpeningMin: z.number(),
  bankClosingMin: z.number(),
  /** What earlier months changed by after the period before was closed. It enters here. */
  bankRevisedMin: z.number(),
  /** What they changed by after this period was closed. It is not in its balances. */
  bankRevisedSinceMin: z.number(),
  /** Changes to the plans of its days that were made once they were over, oldest first. */
  planRewrites: z.array(planRewrite),
});
export type Mirror = z.infer<typeof mirror>;

export const getMirror = endpoint({
  method: 'GET',
  path: '/employees/:id/mirror',
  summary: 'Every day of a pay period, the current one unless `month` is given',
  access: 'hours:read',
  query: z.object({ month: field.month.optional() }),
  response: mirror,
});

const dayDetail = dayWith(punch).extend({
  employee: hoursOwner,
  /** The pay period that holds the day. */
  month: z.string(),
  shiftName: z.string().nullable(),
  agreementName: z.string().nullable(),
});
export type DayDetail = z.infer<typeof dayDetail>;

export const getDay = endpoint({
  method: 'GET',
  path: '/employees/:id/days/:date',
  summary: 'One workday, with its punches in full and the explanation of its balance',
  access: 'hours:read',
  params: z.object({ id: field.id, date: field.date }),
  response: dayDetail,
});
