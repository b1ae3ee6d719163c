import { EmploymentEndedScreen } from '../../components/screens/auth/EmploymentEndedScreen';
import { ForgotPasswordScreen } from '../../components/screens/auth/ForgotPasswordScreen';
import { InviteScreen } from '../../components/screens/auth/InviteScreen';
import { ResetPasswordScreen } from '../../components/screens/auth/ResetPasswordScreen';
import { SignInScreen } from '../../components/screens/auth/SignInScreen';
import { SignUpScreen } from '../../components/screens/auth/SignUpScreen';
import type { ScreenDefinition } from '../screen-definition';
import { screenOnDemand } from '../screen-on-demand';
import { activationScreens } from './activation-screens';
import { enrolmentScreens } from './enrolment-screens';
import { receiptCheckScreens } from './receipt-check-screens';

declare global {
  interface ScreenParams {
    SignIn: undefined;
    SignUp: undefined;
    ForgotPassword: undefined;
    ResetPassword: { token?: string };
    Invite: { token?: string };
    CompanySetup: undefined;
    EmploymentEnded: undefined;
  }
}

export const signedOutScreens: ScreenDefinition[] = [
  { name: 'SignIn', path: 'sign-in', component: SignInScreen },
  { name: 'SignUp', path: 'sign-up', component: SignUpScreen },
  { name: 'ForgotPassword', path: 'forgot-password', component: ForgotPasswordScreen },
  ...activationScreens,
  ...enrolmentScreens,
];

export const companySetupScreens: ScreenDefinition[] = [
  { name: 'CompanySetup', path: 'company-setup', component: screenOnDemand('CompanySetupScreen') },
];

export const leaverScreens: ScreenDefinition[] = [
  { name: 'EmploymentEnded', path: 'employment-ended', component: EmploymentEndedScreen },
];

/** Links from mail and paper, which open whether or not somebody is signed in. */
export const linkScreens: ScreenDefinition[] = [
  { name: 'Invite', path: 'invite', component: InviteScreen },
  { name: 'ResetPassword', path: 'reset-password', component: ResetPasswordScreen },
  ...receiptCheckScreens,
];
