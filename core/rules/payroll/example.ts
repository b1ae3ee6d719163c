import { recordOf } from '../../record-of';
import { calendarMonth } from '../../time/calendar';
import type { Month } from '../../time/units';
import { ordinaryBand } from '../agreements/overtime-bands';
import type { PayrollLayout } from './layout';
import { payItemsAmong } from './pay-items';
import { usualPayDate, type PaidPerson } from './pay-run';
import { settingOf, type PayrollSettings } from './settings';
import { writePayroll } from './write-payroll';

/** What a layout makes of one made-up person. Codes that the company has not set are made up too. */
export function writeExample(layout: PayrollLayout, settings: PayrollSettings, month: Month) {
  const person: PaidPerson = {
    employeeId: '',
    name: 'Maria da Silva',
    code: '7',
    cpf: '12345678909',
    pis: '12345678900',
    totals: { [`overtime${ordinaryBand.percent}`]: 630, absenceDays: 1 },
    dates: { absenceDays: [`${month}-15`], lostRest: [] },
  };
  const payItems = payItemsAmong([
    ...Object.keys({ ...settings.items, ...person.totals }),
    ...layout.columns.flatMap(({ item }) => item ?? []),
  ]);
  const items = recordOf(payItems, (item) => ({
    code: settingOf(settings, item).code ?? String(payItems.indexOf(item) + 1),
    sent: settingOf(settings, item).sent,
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
