import { onDemand } from '../../components/layouts/onDemand';
import { EmployeeHome } from '../../components/screens/punches/home/EmployeeHome';
import { UnknownAddressScreen } from '../../components/screens/UnknownAddressScreen';
import { useMember } from '../../hooks/useMember';
import type { ScreenDefinition } from '../screen-definition';

declare global {
  interface ScreenParams {
    Profile: { token?: string } | undefined;
    NotFound: undefined;
  }
}

const AdminHome = onDemand(
  () => import('../../components/screens/company/setup/AdminHome'),
  'AdminHome',
);

const TeamStanding = onDemand(
  () => import('../../components/screens/oversight/dashboard/TeamStanding'),
  'TeamStanding',
  { isExtra: true },
);

const AccountantHome = onDemand(() => import('../../components/screens/payroll'), 'AccountantHome');

function Home() {
  const { employeeId, role, needsSecondFactor, can } = useMember();
  const team = can('team:watch') && <TeamStanding />;
  if (employeeId) return <EmployeeHome team={team} />;
  // The notice above the page is all that they can use.
  if (needsSecondFactor) return null;
  return role === 'accountant' ? <AccountantHome /> : <AdminHome team={team} />;
}

export const ownScreens: ScreenDefinition[] = [
  { name: 'Home', path: '', component: Home },
  {
    name: 'Profile',
    path: 'profile',
    parent: 'Home',
    component: onDemand(
      () => import('../../components/screens/auth/profile/ProfileScreen'),
      'ProfileScreen',
    ),
  },
  { name: 'NotFound', path: '*', component: UnknownAddressScreen },
];
