import type { MenuScreen } from '../../constants/screen-icons';
import type { useMember } from '../../hooks/useMember';

/** What a small firm's menu leaves out, each with the menu's page that opens it instead. */
export function leftOutOfMenu({
  isSmallFirm,
  employeeId,
  can,
}: ReturnType<typeof useMember>): Partial<Record<string, MenuScreen>> {
  if (!isSmallFirm) return {};
  return {
    MyVacations: 'Requests',
    Treatment: 'Closing',
    ...(employeeId && { TeamMirrors: 'Mirror' }),
    ...(!can('employees:write') && { Vacations: 'Approvals', Employees: 'Monitor' }),
  };
}
