import { company, open, signInAs } from './support/release';
import { memberScreens } from '@prumo/frontend/app/member-screens';
import { ErrorState } from '@prumo/frontend/components/layouts/States';
import { screen } from '@testing-library/react-native';

const { id, employeeId } = company.punch;

const paramsOf = {
  Receipt: { id },
  Mirror: { employeeId },
  Day: { employeeId, date: '2027-04-02' },
  Bank: { employeeId },
  PersonVacations: { employeeId },
  BankEntry: { employeeId },
  DashboardList: { list: 'absent' },
  ClockImport: { id: company.clock.id },
  Events: { punchId: id },
  Employee: { id: employeeId },
  EmployeeEditor: { id: employeeId },
  FinalStatement: { id: company.leaver.id },
};

/** A browser shows these, and a phone does not. */
const textsOutsideText = (node) =>
  typeof node === 'string'
    ? [node]
    : node.type === 'Text'
      ? []
      : (node.children ?? []).flatMap(textsOutsideText);

test.each([
  ['employee', memberScreens.filter(({ access }) => !access)],
  ['admin', memberScreens.filter(({ access }) => access)],
])('each of an %s’s screens renders, with no error and no warning', async (role, screens) => {
  const complaints = [jest.spyOn(console, 'error'), jest.spyOn(console, 'warn')];
  await signInAs(role);
  const faults = [];
  for (const { name } of screens) {
    await open(name, paramsOf[name]);
    const found = [
      ...screen.UNSAFE_queryAllByType(ErrorState).map(({ props }) => props.error),
      ...[screen.toJSON()].flat().flatMap(textsOutsideText),
      ...complaints.flatMap(({ mock }) => mock.calls.splice(0)),
    ];
    faults.push(...found.map((fault) => `${name}: ${fault}`));
  }
  expect(faults).toEqual([]);
});
