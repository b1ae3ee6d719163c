import * as z from 'zod';
import { isSpeltPlainly, ratedKinds, unratedItems } from '../../rules/payroll/pay-items';

export const payItem = z
  .union([z.enum(unratedItems), z.templateLiteral([z.enum(ratedKinds), z.number()])])
  .refine(isSpeltPlainly);
