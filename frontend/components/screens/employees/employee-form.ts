import * as field from '@prumo/core/contracts/fields';
import { employeeFields, type Employee } from '@prumo/core/contracts/employees/employees';
import { backDatingReason } from '@prumo/core/contracts/hours/plan-rewrites';
import { sexes } from '@prumo/core/rules/employees/person';
import type { LocalDate } from '@prumo/core/time/units';
import * as z from 'zod';
import type { SchemaForm } from '../../../hooks/useSchemaForm';

export const employeeSchema = employeeFields.extend({
  sex: field.clearable(z.enum(sexes)),
  effectiveFrom: field.date,
  reason: backDatingReason,
});

type Typed = z.input<typeof employeeSchema>;

export interface SectionProps {
  form: SchemaForm<Typed, z.output<typeof employeeSchema>>;
  /** Undefined while the employee is new. */
  person: Employee | undefined;
}

export const formValuesOf = (person: Employee | undefined, today: LocalDate): Typed => ({
  name: '',
  cpf: '',
  registration: '',
  teamId: '',
  role: 'employee',
  regime: 'standard',
  siteIds: [],
  startingWeek: 1,
  hiredOn: '',
  ...person,
  pin: '',
  effectiveFrom: today,
  reason: '',
});

/** What to work out closed months under, when people are put under an agreement from a past date. */
export const lateAssignment = (
  { agreementId, effectiveFrom: from }: { agreementId?: string | null; effectiveFrom?: LocalDate },
  employeeIds: string[],
) =>
  agreementId !== undefined && from
    ? { from, agreementId: agreementId ?? undefined, employeeIds }
    : undefined;
