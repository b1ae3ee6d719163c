import * as z from 'zod';
import * as field from '../fields';
import { problem } from '../refusal';

/** What the payroll system calls a company, a person, a pay item or a kind of leave. */
export const payrollCode = field.clearable(
  z
    .string()
    .trim()
    .max(20)
    .regex(/^[A-Za-z0-9][\w./-]*$/, problem('invalid_payroll_code')),
);
