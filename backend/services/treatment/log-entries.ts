import type { PersonsDay } from '@prumo/core/contracts/treatment/treatment';

export const dayEntry = ({ employeeId, date }: PersonsDay) =>
  ({ subject: 'day', employeeId, from: date, to: date }) as const;
