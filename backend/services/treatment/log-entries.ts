import type { ChangeAction } from '@prumo/core/contracts/change-log/change-log';
import type { PersonsDay } from '@prumo/core/contracts/treatment/treatment';

export const dayEntry = ({ employeeId, date }: PersonsDay, action: ChangeAction) =>
  ({ subject: 'day', action, employeeId, from: date, to: date }) as const;
