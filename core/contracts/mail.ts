import * as z from 'zod';

/** The last mail to someone, if the mail server refused it for good. */
export const refusedMail = z.object({ address: z.string(), at: z.string() });
export type RefusedMail = z.infer<typeof refusedMail>;
