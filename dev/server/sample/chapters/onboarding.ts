import { generateCpf } from '@brazilian-utils/brazilian-utils/generate-cpf';
import { noteRefusal } from '@prumo/backend/data/refused-addresses';
import { issueLinkToken } from '@prumo/backend/services/auth/one-time-codes';
import { activate, issueActivationCode } from '@prumo/core/contracts/activation/activation';
import { createApiKey } from '@prumo/core/contracts/api-keys/api-keys';
import { acceptInvite, switchCompany } from '@prumo/core/contracts/auth/auth';
import { inviteAdmin } from '@prumo/core/contracts/company/admins';
import { createCompany } from '@prumo/core/contracts/company/companies';
import { importEmployees } from '@prumo/core/contracts/employees/import';
import { employeeEndpoints } from '@prumo/core/contracts/employees/employees';
import { siteEndpoints } from '@prumo/core/contracts/sites/sites';
import { formatCpf } from '@prumo/core/rules/tax-ids';
import { ApiClient, formWith } from '../../api-client';
import { emailOf, SAMPLE_PASSWORD, sampleCompany, sampleShifts } from '../cast';
import type { Sample, SampleChapter } from '../sample';

const NEWCOMER_CPF = '52998224725';
const ACCOUNTANT_EMAIL = emailOf('contador');

const { shop, bakery } = sampleShifts;

const branchStaff = [
  ['Renata Figueiredo', 'Loja', 'Gerente de loja', shop.name, '06:30'],
  ['Caio Nascimento', 'Loja', 'Atendente', shop.name, '-01:15'],
  ['Iolanda Peixoto', 'Loja', 'Atendente', shop.name, ''],
  ['Benedito Araújo', 'Produção', 'Padeiro', bakery.name, '12:00'],
  ['Lúcia Guimarães', 'Produção', 'Confeiteira', bakery.name, ''],
];

async function openBranch({ admin, company }: Sample) {
  const tokens = await admin.call(createCompany, {
    body: {
      ...sampleCompany,
      nickname: 'Ipê Amarelo Campinas',
      cnpj: '12ABC345000269',
      address: 'Rua Coronel Quirino, 1500, Cambuí, Campinas/SP',
      copyFrom: { companyId: company.id, holidays: true, agreements: true, payroll: true },
    },
  });
  const sheet = [
    'CPF;Matrícula;Admissão;Nome;Equipe;Cargo;Escala;Saldo',
    ...branchStaff.map((cells, index) =>
      [generateCpf(), 201 + index, '03/02/2025', ...cells].join(';'),
    ),
  ];
  await new ApiClient(admin.origin, tokens).post(importEmployees.path, formWith(sheet.join('\n')));
  // Signing in opens the company that was chosen last.
  await admin.call(switchCompany, { body: { companyId: company.id } });
}

async function addWarehouse({ admin, people }: Sample) {
  const { id } = await admin.call(siteEndpoints.create, {
    body: { name: 'Depósito da Lapa', lat: -23.5225, lng: -46.7031, radiusM: 120 },
  });
  await admin.call(employeeEndpoints.update, {
    params: { id: people.ana.employee.id },
    body: { siteIds: [id] },
  });
}

async function addAccountant({ admin, context }: Sample) {
  const invite = await admin.call(inviteAdmin, {
    body: {
      name: 'Otávio Mendonça',
      email: ACCOUNTANT_EMAIL,
      cpf: generateCpf(),
      role: 'accountant',
    },
  });
  await admin.call(createApiKey, { body: { name: 'Sistema de folha', role: 'accountant' } });
  const token = await issueLinkToken(context, 'admin_invite', invite.id);
  await admin.call(acceptInvite, { body: { token, password: SAMPLE_PASSWORD } });
}

async function hireWithoutEmail({ admin, company, people, today }: Sample) {
  const { teamId, shiftId } = people.ana.employee;
  const { id, cpf } = await admin.call(employeeEndpoints.create, {
    body: {
      name: 'Joana Batista',
      cpf: NEWCOMER_CPF,
      registration: '190',
      role: 'employee',
      hiredOn: today,
      teamId,
      shiftId,
    },
  });
  const { code } = await admin.call(issueActivationCode, { params: { id } });
  await admin.call(activate, {
    body: { companyCode: company.code, cpf, code, password: SAMPLE_PASSWORD },
  });
}

/** The development inbox takes every mail, so the next one to this person clears it. */
async function refuseOneAddress({ context, clock, people }: Sample) {
  const email = Object.values(people).at(-1)?.employee.email;
  if (email) await noteRefusal(context.db, email, new Date(clock.now()));
}

export const onboardingChapter: SampleChapter = {
  async afterPunches(sample) {
    await hireWithoutEmail(sample);
    await refuseOneAddress(sample);
    await addAccountant(sample);
    await addWarehouse(sample);
    await openBranch(sample);
  },
  logins: (_context, { code }) =>
    Promise.resolve([
      `Accountant     ${ACCOUNTANT_EMAIL}`,
      `No e-mail      company code ${code}, CPF ${formatCpf(NEWCOMER_CPF)}`,
    ]),
};
