import { button, expect } from '../../e2e/support/fixtures';
import { choose } from '../../e2e/support/steps';
import { openBranch } from '../../support/branches';

export async function branchForms({ company, me }) {
  const branch = await openBranch({ admin: me.client }, { nickname: 'Campinas' });
  const maria = await branch.addEmployee();
  return {
    transfer: [
      [`/employees/${maria.id}`, 'Transfer to a branch', choose('Team', 'Produção')],
      'Transfer',
      'Transferred to',
    ],
    'undo a transfer': [['Undo the transfer'], 'Undo', 'Transfer to a branch'],
    'switch branch': [
      ['/company'],
      `Open ${company.name}`,
      (page) => expect(button(page, 'My account')).toContainText(company.name),
    ],
  };
}
