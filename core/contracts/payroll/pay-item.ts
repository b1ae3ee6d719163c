import * as z from 'zod';
import { payItemsAmong, ratedKinds, unratedItems } from '../../rules/payroll/pay-items';

export const payItem = z
  .union([z.enum(unratedItems), z.templateLiteral([z.enum(ratedKinds), z.number()])])
  // One spelling for each rate, so that `overtime050` is not an item beside `overtime50`.
  .refine((name) => payItemsAmong([name]).length > 0);
