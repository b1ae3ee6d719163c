import type { Language } from '../language';
import { agreementMessages } from './agreements';
import { authMessages } from './auth';
import type { Catalogue } from './catalogue';
import { clockMessages } from './clocks';
import { closingMessages } from './closing';
import { generalMessages } from './general';
import { hoursMessages } from './hours';
import { inspectionMessages } from './inspection';
import { companyMessages } from './company';
import { employeeMessages } from './employees';
import { employeeImportMessages } from './employee-import';
import { activationMessages } from './activation';
import { branchMessages } from './branches';
import { siteMessages } from './sites';
import { fileMessages } from './files';
import { punchMessages } from './punches';
import { payrollMessages } from './payroll';
import { repeatMessages } from './repeats';
import { receiptMessages } from './receipts';
import { requestMessages } from './requests';
import { rosterMessages } from './rosters';
import { scheduleMessages } from './schedules';
import { terminalMessages } from './terminals';
import { timelineMessages } from './timelines';
import { vacationMessages } from './vacations';
import { treatmentMessages } from './treatment';
import { dayFirst } from '../../time/calendar';

const messages = {
  ...generalMessages,
  ...repeatMessages,
  ...authMessages,
  ...employeeMessages,
  ...employeeImportMessages,
  ...activationMessages,
  ...branchMessages,
  ...siteMessages,
  ...fileMessages,
  ...punchMessages,
  ...receiptMessages,
  ...hoursMessages,
  ...agreementMessages,
  ...scheduleMessages,
  ...vacationMessages,
  ...rosterMessages,
  ...terminalMessages,
  ...timelineMessages,
  ...clockMessages,
  ...requestMessages,
  ...treatmentMessages,
  ...closingMessages,
  ...inspectionMessages,
  ...payrollMessages,
  ...companyMessages,
};

export type MessageCode = keyof typeof messages;

export type MessageValues = Record<string, string | number>;

export const isMessageCode = (text: string): text is MessageCode => Object.hasOwn(messages, text);

export function statusOf(code: MessageCode): number {
  const message: Catalogue[string] = messages[code];
  return message.status ?? 422;
}

export function messageOf(code: MessageCode, language: Language, values: MessageValues = {}) {
  return messages[code][language].replace(/{(\w+)(:date)?}/g, (_, name: string, date?: string) => {
    const value = String(values[name] ?? '');
    return date ? dayFirst(value) : value;
  });
}
