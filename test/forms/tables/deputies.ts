import { choose } from '../../e2e/support/steps';

export async function deputyForms({ company }) {
  await company.addManager();
  await company.addUser({ name: 'Bia Reis' });
  const turn = [
    choose('In place of', 'Marcos Tavares'),
    choose('Deputy', 'Bia Reis'),
    { 'Last day': '20042027' },
  ];
  return {
    'name a deputy': [['/deputies', 'Name a deputy', ...turn], 'Name', 'Acting now'],
    'end the turn': [['End: Bia Reis'], 'End', 'No deputy is named'],
  };
}
