import { companyDetails, freshEmail, PASSWORD } from '../../support/company';
import { field, signOut } from '../../e2e/support/fixtures';
import { authenticatorFrom } from '../../e2e/support/second-factor';
import { seeing } from '../../e2e/support/steps';

const companyFields = (name) => ({
  'Legal name': name,
  CNPJ: companyDetails().cnpj,
  'Workplace address': 'Rua A, 1',
});

export async function accountForms({ server, company, me }) {
  const { email } = await company.addEmployee({ email: freshEmail() });
  const withoutEmail = await company.addEmployee();
  const { code } = await company.admin.post(`/employees/${withoutEmail.id}/activation-code`);
  const { credential } = await company.admin.post('/terminals', { name: 'Portaria' });
  const openLink =
    (path, to = email) =>
    async (page) =>
      page.goto(`${path}?token=${await server.lastTokenOf(to)}`);
  const founder = freshEmail();
  let nextCode;
  const readKey = async (page) => (nextCode = await authenticatorFrom(page, server));
  const typeCode = (page) => field(page, 'Verification code').fill(nextCode());
  const newPassword = { 'New password': PASSWORD };
  return {
    'language of mail': [['/profile', 'Português', seeing('Idioma')], /^English/, 'Language'],
    'start two-step': [['/profile', 'Turn on', { Password: PASSWORD }], 'Continue', 'Copy the key'],
    'turn two-step on': [[readKey, typeCode], 'Turn on', /\d{5}-\d{5}/],
    'sign in with a code': [
      [
        'I have kept them',
        signOut,
        '/profile',
        { 'E-mail': me.email, Password: PASSWORD },
        'Sign in',
        typeCode,
      ],
      'Sign in',
      'Sign out',
    ],
    'turn two-step off': [
      ['Turn off', { Password: PASSWORD }, typeCode],
      'Turn off',
      'Verification turned off',
    ],
    'sign up': [
      [signOut, '/sign-up', { 'Your name': 'Rui', 'E-mail': founder, Password: PASSWORD }],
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
    'ask for e-mail proof': [['/profile'], 'Send the link', 'Link sent'],
    'prove an e-mail': [[openLink('/profile', founder)], 'Confirm now', 'E-mail confirmed'],
    'change password': [
      [{ 'Current password': PASSWORD, 'New password': `${PASSWORD}!` }],
      'Change the password',
      'Password changed',
    ],
    'accept an invite': [
      [signOut, openLink('/invite'), newPassword],
      'Accept the invite',
      'Sign out',
    ],
    'forgot password': [
      [signOut, '/forgot-password', { 'E-mail': email }],
      'Send the link',
      'the link will arrive',
    ],
    'reset password': [[openLink('/reset-password'), newPassword], 'Save and sign in', 'Sign out'],
    activate: [
      [
        signOut,
        `/activate?companyCode=${company.code}&code=${code}`,
        { CPF: withoutEmail.cpf, ...newPassword },
      ],
      'Activate and sign in',
      'Sign out',
    ],
    'sign in by CPF': [
      [signOut, 'CPF', { 'Company code': company.code, CPF: withoutEmail.cpf, Password: PASSWORD }],
      'Sign in',
      'Sign out',
    ],
    'enrol a terminal': [
      [signOut, '/enrol-terminal', { 'Terminal credential': credential }],
      'Enrol',
      'Portaria',
    ],
  };
}
