import * as z from 'zod';
import { reasonEffects } from '../../rules/requests/reasons';

/** The company's own reason as it stood when a request was filed. Built-in reasons have none. */
export const companyReason = z.object({ name: z.string(), effect: z.enum(reasonEffects) });
