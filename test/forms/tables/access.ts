import { expect } from '../../e2e/support/fixtures';
import { isGone } from '../../e2e/support/steps';
import { freshEmail, PASSWORD } from '../../support/company';

export async function accessForms({ server, company, me }) {
  const ana = await company.addUser({ name: 'Ana Lima' });
  await company.addOutsider('admin');
  const rita = { 'Full name': 'Rita', 'E-mail': freshEmail(), CPF: '52998224725' };
  const policy = (page) => page.getByRole('switch', { name: /^Only admins open/ });
  const signInElsewhere = () =>
    server.anonymous.post('/auth/login', { email: me.email, password: PASSWORD });
  return {
    'invite an outsider': [
      ['/company', 'Invite an outsider', rita],
      'Send the invite',
      /^Invited$/,
    ],
    'invite them again': [[], 'Send again: Rita', 'is being sent'],
    'withdraw an invite': [['Withdraw: Rita'], 'Withdraw', isGone(/\bRita\b/)],
    'remove an admin': [['Remove: Otávio Nunes'], 'Remove', isGone('Otávio Nunes')],
    'access policy': [[], policy, (page) => expect(policy(page)).toBeChecked()],
    'make an API key': [['New key', { 'Name of the key': 'Folha' }], 'Create the key', /^prumo_/],
    'revoke it': [['/company', 'Revoke: Folha'], 'Revoke', isGone('Never used')],
    'unlink a login': [[`/employees/${ana.id}`, 'Unlink'], 'Unlink', 'Account unlinked'],
    'end a session': [['/profile', /^Disconnect: /], 'Disconnect', isGone('Last used')],
    'end the other sessions': [
      [signInElsewhere, '/profile', 'Disconnect the others'],
      'Disconnect',
      isGone('Last used'),
    ],
  };
}
