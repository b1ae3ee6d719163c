import type { Language } from '../../contracts/language';
import { messageOf } from '../../contracts/messages/index';
import { payItemName, type PayItem } from './pay-items';

export const payrollProblemCodes = [
  'payroll_company_without_code',
  'payroll_item_without_code',
  'payroll_item_without_column',
  'payroll_person_without_pis',
  'payroll_value_too_wide',
  'payroll_code_not_numeric',
  'payroll_code_not_writable',
  'payroll_code_shared',
  'payroll_code_of_another',
] as const;

/** Why a file cannot be written. */
export interface PayrollProblem {
  code: (typeof payrollProblemCodes)[number];
  value?: string;
  width?: number;
  /** Whom or what it is about. With neither, the company. */
  people?: string[];
  items?: PayItem[];
  /** Whose code or PIS must change. */
  employeeId?: string;
}

const THE_COMPANY = { pt: 'Empresa', en: 'Company' };

export function problemValues(problem: PayrollProblem, language: Language) {
  const { value = '', width = 0, people = [], items = [] } = problem;
  const names = [...people, ...items.map((item) => payItemName(item, language))];
  return { value, width, subject: names.join(', ') || THE_COMPANY[language] };
}

export const describePayrollProblem = (problem: PayrollProblem, language: Language) =>
  messageOf(problem.code, language, problemValues(problem, language));
