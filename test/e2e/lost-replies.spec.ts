import { foundCompany, PASSWORD } from '../support/company';
import { test } from './support/fixtures';
import { expectToActOnce } from './support/lost-replies';

// One form for each way of sending a change. All the others are in test/forms.
test('each kind of form acts once, pressed twice and with its reply lost', async ({
  page,
  server,
}) => {
  const company = await foundCompany(server);
  const editor = `/teams/edit/${(await company.addTeam()).id}`;
  const forms = {
    'sign in': [
      ['/teams/edit', { 'E-mail': company.adminEmail, Password: PASSWORD }],
      'Sign in',
      'Sign out',
    ],
    'new team': [[{ 'Team name': 'Loja' }], 'Save', 'Record created'],
    'edit a team': [[editor, { 'Team name': 'Caixa ' }], 'Save', 'Changes saved'],
    deactivate: [[editor, 'Deactivate'], 'Deactivate', 'Record deactivated'],
    reactivate: [[], 'Reactivate', 'Record reactivated'],
  };
  for (const [name, row] of Object.entries(forms))
    await test.step(name, () => expectToActOnce(page, row));
});
