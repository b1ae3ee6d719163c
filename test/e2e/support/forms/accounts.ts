import { companyDetails, freshEmail, PASSWORD } from '../../../support/company';
import { field } from '../fixtures';
import { authenticatorFrom } from '../second-factor';

const companyFields = (name) => ({
  'Legal name': name,
  CNPJ: companyDetails().cnpj,
  'Workplace address': 'Rua A, 1',
});

export async function accountForms({ server, company }) {
  const { email } = await company.addEmployee({ email: freshEmail() });
  const withoutEmail = await company.addEmployee();
  const { code } = await company.admin.post(`/employees/${withoutEmail.id}/activation-code`);
  const { credential } = await company.admin.post('/terminals', { name: 'Portaria' });
  const openLink = (path) => async (page) =>
    page.goto(`${path}?token=${await server.lastTokenOf(email)}`);
  let nextCode;
  const readKey = async (page) => (nextCode = await authenticatorFrom(page, server));
  const typeCode = (page) => field(page, 'Verification code').fill(nextCode());
  const newPassword = { 'New password': PASSWORD };
  return {
    'start two-step': [['/profile', 'Turn on', { Password: PASSWORD }], 'Continue', 'Copy the key'],
    'turn two-step on': [[readKey, typeCode], 'Turn on', /\d{5}-\d{5}/],
    'turn two-step off': [
      ['I have kept them', 'Turn off', { Password: PASSWORD }, typeCode],
      'Turn off',
      'Verification turned off',
    ],
    'sign up': [
      ['Sign out', '/sign-up', { 'Your name': 'Rui', 'E-mail': freshEmail(), Password: PASSWORD }],
      'Create account',
      'Legal name',
    ],
    'company setup': [
      [{ ...companyFields('Padaria'), 'Your CPF': '52998224725' }],
      'Create the company',
      'Create a shift',
    ],
    'new branch': [
      ['/company/new-branch', companyFields('Filial')],
      'Create the branch',
      'Branch created',
    ],
    'change password': [
      ['/profile', { 'Current password': PASSWORD, 'New password': `${PASSWORD}!` }],
      'Change the password',
      'Password changed',
    ],
    'accept an invite': [
      ['Sign out', openLink('/invite'), newPassword],
      'Accept the invite',
      'Sign out',
    ],
    'forgot password': [
      ['Sign out', '/forgot-password', { 'E-mail': email }],
      'Send the link',
      'the link will arrive',
    ],
    'reset password': [[openLink('/reset-password'), newPassword], 'Save and sign in', 'Sign out'],
    'sign in': [['Sign out', { 'E-mail': email, Password: PASSWORD }], 'Sign in', 'Sign out'],
    activate: [
      [
        'Sign out',
        `/activate?companyCode=${company.code}&code=${code}`,
        { CPF: withoutEmail.cpf, ...newPassword },
      ],
      'Activate and sign in',
      'Sign out',
    ],
    'enrol a terminal': [
      ['Sign out', '/enrol-terminal', { 'Terminal credential': credential }],
      'Enrol',
      'Portaria',
    ],
  };
}
