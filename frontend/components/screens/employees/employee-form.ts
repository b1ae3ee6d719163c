import * as field from '@prumo/core/contracts/fields';
import { employeeFields, type Employee } from '@prumo/core/contracts/employees/employees';
import type { LocalDate } from '@prumo/core/time/units';
import type * as z from 'zod';
import type { SchemaForm } from '../../../hooks/useSchemaForm';

export const employeeSchema = employeeFields.extend({ effectiveFrom: field.date });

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
  hiredOn: '',
  ...person,
  pin: '',
  effectiveFrom: today,
});
