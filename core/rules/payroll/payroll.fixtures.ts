import { recordOf } from '../../record-of';
import { payItemsAt } from './pay-items';
import { describePayrollProblem } from './problems';
import { defaultPayrollSettings } from './settings';
import { writePayroll } from './write-payroll';

const CODES = { overtime50: '150', overtime100: '200', absenceDays: '40', lostRest: '42' };

export const person = (totals, details = {}) => ({
  employeeId: 'ana',
  name: 'Ana',
  code: '7',
  cpf: '52998224725',
  pis: null,
  dates: { absenceDays: [], lostRest: [] },
  ...details,
  totals,
});

/** January 2027 for company 3. A code of `false` leaves its item out. */
export function january(layout, people, { codes = {}, ...settings } = {}) {
  const codeOf = (item) => ({ ...CODES, ...codes })[item];
  const items = recordOf(payItemsAt([50, 100]), (item) => ({
    code: codeOf(item) || null,
    sent: codeOf(item) !== false,
  }));
  const { lines, problems } = writePayroll({
    layout,
    settings: { ...defaultPayrollSettings, companyCode: '3', items, ...settings },
    run: {
      month: '2027-01',
      from: '2026-12-21',
      to: '2027-01-20',
      payDate: '2027-02-05',
      cnpj: '12ABC34501DE35',
      people,
    },
  });
  return {
    lines: lines.map((cells) => cells.join(layout.separator)),
    problems: problems.map((problem) => describePayrollProblem(problem, 'en')),
  };
}

export const column = (field, details = {}) => ({
  field,
  width: null,
  fill: 'spaces_after',
  ...details,
});

export const delimited = (columns, details = {}) => ({
  linePer: 'item',
  separator: ';',
  decimalMark: ',',
  decimals: 2,
  firstLine: '',
  columns: columns.map((each) => (typeof each === 'string' ? column(each) : each)),
  dateColumns: [],
  ...details,
});
