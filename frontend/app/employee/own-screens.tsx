import { EmployeeHome } from '../../components/screens/punches/home/EmployeeHome';
import { UnknownAddressScreen } from '../../components/screens/UnknownAddressScreen';
import { useMember } from '../../hooks/useMember';
import type { ScreenDefinition } from '../screen-definition';
import { screenOnDemand } from '../screen-on-demand';

declare global {
  interface ScreenParams {
    Profile: { token?: string } | undefined;
    NotFound: undefined;
  }
}

const AdminHome = screenOnDemand('AdminHome');

const TeamStanding = screenOnDemand('TeamStanding', { isExtra: true });

const AccountantHome = screenOnDemand('AccountantHome');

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
    component: screenOnDemand('ProfileScreen'),
  },
  { name: 'NotFound', path: '*', component: UnknownAddressScreen },
];
