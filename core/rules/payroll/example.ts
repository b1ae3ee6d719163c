import { calendarMonth } from '../../time/calendar';
import type { Month } from '../../time/units';
import type { PayrollLayout } from './layout';
import { byPayItem, payItems } from './pay-items';
import { usualPayDate, type PaidPerson } from './pay-run';
import type { PayrollSettings } from './settings';
import { writePayroll } from './write-payroll';

/** What a layout makes of one made-up person. Codes that the company has not set are made up too. */
export function writeExample(layout: PayrollLayout, settings: PayrollSettings, month: Month) {
  const person: PaidPerson = {
    employeeId: '',
    name: 'Maria da Silva',
    code: '7',
    cpf: '12345678909',
    pis: '12345678900',
    totals: { ...byPayItem(() => 0), overtime50: 630, absenceDays: 1 },
    dates: { absenceDays: [`${month}-15`], lostRest: [] },
  };
  const items = byPayItem((item) => ({
    code: settings.items[item].code ?? String(payItems.indexOf(item) + 1),
    sent: settings.items[item].sent,
  }));
  return writePayroll({
    layout,
    settings: { ...settings, companyCode: settings.companyCode ?? '1', items },
    run: {
      ...calendarMonth(month),
      month,
      payDate: usualPayDate(month),
      cnpj: '12345678000195',
      people: [person],
    },
  });
}
