import * as z from 'zod';

/** Ledger records and seals that were written with only a CNPJ lack the other three. */
export const employerIds = z.object({
  /** Null when the employer is a person. */
  cnpj: z.string().nullable(),
  cpf: z.string().nullish(),
  caepf: z.string().nullish(),
  cno: z.string().nullish(),
});

/** As receipts, mirrors and inspection files name it. */
export const employer = z.object({ name: z.string(), ...employerIds.shape, address: z.string() });
export type Employer = z.infer<typeof employer>;
