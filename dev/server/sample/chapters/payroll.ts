import { randomUUID } from 'node:crypto';
import { createRequest, reviewRequest } from '@prumo/core/contracts/requests/requests';
import { changePayrollSettings, setEmployeeCode } from '@prumo/core/contracts/payroll/payroll';
import { payrollLayoutEndpoints } from '@prumo/core/contracts/payroll/layouts';
import { starterLayout } from '@prumo/core/rules/payroll/presets';
import { mapValues } from 'es-toolkit/object/mapValues';
import { missedDayOf } from '../punches';
import type { SampleChapter } from '../sample';

/** Bank payouts go under the overtime codes, as many payrolls have it. */
export const sampleItemCodes = {
  overtime50: '150',
  overtime100: '200',
  overtime60: '160',
  nightOvertime50: '151',
  nightOvertime60: '161',
  nightOvertime100: '201',
  night: '25',
  absenceDays: '40',
  lateness: '41',
  lostRest: '42',
  missingBreak: '71',
  missingRest: '66',
  onCall: '244',
  bankDeduction: '43',
  bankPayout60: '160',
  bankPayout50: '150',
  bankPayout100: '200',
};

export const payrollChapter: SampleChapter = {
  async beforePunches({ admin, people }) {
    await admin.call(changePayrollSettings, {
      body: {
        companyCode: '318',
        items: mapValues(sampleItemCodes, (code) => ({ code, sent: true })),
      },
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

  /** A missed day last month, unexcused, so that its payroll has an absence and a lost rest. */
  async afterPunches({ admin, people, firstDay }) {
    const request = await admin.call(createRequest, {
      body: {
        id: randomUUID(),
        employeeId: people.joao.employee.id,
        type: 'absence',
        date: missedDayOf(firstDay),
        reasonCode: 'unexcused',
        text: 'Não veio nem apresentou justificativa.',
      },
    });
    await admin.call(reviewRequest, { params: request, body: { decision: 'approved' } });
  },
};
