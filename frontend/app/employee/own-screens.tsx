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

const AccountantHome = onDemand(() => import('../../components/screens/payroll'), 'AccountantHome');

function Home() {
  const { employeeId, role, needsSecondFactor } = useMember();
  if (employeeId) return <EmployeeHome />;
  // The notice above the page is all that they can use.
  if (needsSecondFactor) return null;
  return role === 'accountant' ? <AccountantHome /> : <AdminHome />;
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
