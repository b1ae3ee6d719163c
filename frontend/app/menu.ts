import type { MenuGroup } from '../components/navigation/DrawerMenu';
import { leftOutOfMenu } from '../components/navigation/small-firm';
import { screenIcons, type MenuScreen } from '../constants/screen-icons';
import type { useMember } from '../hooks/useMember';
import type { ScreenName } from '../hooks/useScreens';
import { memberScreens } from './member-screens';

type Member = ReturnType<typeof useMember>;

const ownHours: MenuScreen[] = [
  'Punch',
  'MySchedule',
  'Records',
  'Mirror',
  'Bank',
  'Requests',
  'MyVacations',
];

const ofRosters: MenuScreen[] = ['Roster', 'MySchedule'];

/** Few enough to need no groups. */
const accounting: MenuScreen[] = [
  'Home',
  'Payroll',
  'Reports',
  'TeamMirrors',
  'Bank',
  'Inspection',
  'Audit',
];

const definitionOf = (name: string | undefined) =>
  memberScreens.find((screen) => screen.name === name);

export function menuFor(member: Member): MenuGroup[] {
  const { employeeId, role, keepsRosters, can } = member;
  if (role === 'accountant') return [{ id: undefined, screens: accounting }];
  const unlisted = [...Object.keys(leftOutOfMenu(member)), ...(keepsRosters ? [] : ofRosters)];
  const group = (id: MenuGroup['id'], names: MenuScreen[]): MenuGroup => ({
    id,
    screens: names.filter((name) => {
      const access = definitionOf(name)?.access;
      return (!access || can(access)) && !unlisted.includes(name);
    }),
  });
  // An outside admin has no hours, but opens other people's.
  const othersHours: MenuScreen[] = employeeId || !can('employees:list') ? [] : ['Bank'];
  const leads = can('team:watch');
  return [
    group(undefined, ['Home', ...(leads || !employeeId ? [] : ownHours)]),
    group('personal', leads && employeeId ? ownHours : []),
    group('management', [
      'Dashboard',
      'Approvals',
      'Treatment',
      'TeamMirrors',
      'Monitor',
      'Events',
      'Roster',
      'Vacations',
      ...othersHours,
    ]),
    group('monthEnd', ['Closing', 'Reports', 'Payroll', 'Inspection']),
    group('records', ['Employees', 'Teams', 'Positions', 'Shifts', 'Holidays', 'Terminals']),
    group('company', ['Company', 'Parameters', 'Compliance', 'Audit', 'ChangeLog']),
  ].filter(({ screens }) => screens.length > 0);
}

/**
 * The menu item that is lit while a screen is open: its own, or its nearest parent's. Someone
 * else's hours are never under "My time".
 */
export function menuItemOf(
  name: string | undefined,
  whose: string | undefined,
  member: Member,
): ScreenName | undefined {
  const screen = definitionOf(name);
  if (!screen) return undefined;
  if (!(screen.name in screenIcons)) return menuItemOf(screen.parent, whose, member);
  const isPersonal = screen.name === 'Mirror' || (screen.name === 'Bank' && member.employeeId);
  const item = isPersonal && whose && whose !== member.employeeId ? 'TeamMirrors' : screen.name;
  return leftOutOfMenu(member)[item] ?? item;
}
