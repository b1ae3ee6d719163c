import { changePayrollSettings, setEmployeeCode } from '@prumo/core/contracts/payroll';
import { payrollLayoutEndpoints } from '@prumo/core/contracts/payroll-layouts';
import { byPayItem, type PayItem } from '@prumo/core/rules/payroll/pay-items';
import { starterLayout } from '@prumo/core/rules/payroll/presets';
import type { SampleChapter } from '../sample';

/** Bank payouts go under the overtime codes, as many payrolls have it. */
const codes: Record<PayItem, string> = {
  overtime50: '150',
  overtime100: '200',
  night: '25',
  absenceDays: '40',
  lateness: '41',
  lostRest: '42',
  missingBreak: '71',
  bankPayout50: '150',
  bankPayout100: '200',
};

export const payrollChapter: SampleChapter = {
  async beforePunches({ admin, people }) {
    await admin.call(changePayrollSettings, {
      body: { companyCode: '318', items: byPayItem((item) => ({ code: codes[item], sent: true })) },
    });
    await admin.call(setEmployeeCode, {
      params: people.sebastiao.employee,
      body: { code: '9001' },
    });
    await admin.call(payrollLayoutEndpoints.create, {
      body: {
        name: 'Planilha da contabilidade',
        definition: { ...starterLayout, firstLine: 'codigo;nome;rubrica;quantidade' },
      },
    });
  },
};
