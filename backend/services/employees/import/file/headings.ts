import {
  importFields,
  importHeadings,
  type ImportField,
} from '@prumo/core/contracts/employees/import';
import { folded } from '@prumo/core/folded';

/** What else HR and payroll systems call each field. Of two columns, the earlier name wins. */
const otherHeadings: Record<ImportField, string> = {
  name: `nome completo, nome do colaborador, nome do funcionário, nome do empregado,
    nome do trabalhador, full name, employee name, colaborador, funcionário, empregado, employee`,
  cpf: 'cpf do colaborador, cpf do funcionário, cpf do empregado, cpf mf, employee cpf, tax id',
  registration: `cód matrícula, código matrícula, matr, mat, matrícula do funcionário,
    matrícula do colaborador, matrícula do empregado, matrícula esocial, chapa, registro,
    código do colaborador, código do funcionário, código do empregado, cód colaborador,
    cód funcionário, cód func, cód empregado, employee id, employee code, re, código, cód,
    nº folha, código folha, cód folha`,
  hiredOn: `admitido em, adm, contratação, contratado em, hire, hiring, admission, start date`,
  team: 'nome da equipe, team name, time, setor, departamento, depto, department, lotação, área, seção',
  position:
    'nome do cargo, descrição do cargo, position title, job title, função, ocupação, job, title',
  shift: 'nome da escala, shift name, turno, jornada, horário, horário de trabalho, schedule',
  email: 'e-mail corporativo, work e-mail, endereço de e-mail, e-mail address, e-mail pessoal',
  pis: 'pis pasep, pis nis, pis pasep nit, nis, nit, pasep',
  role: 'perfil, acesso, nível de acesso, papel, access',
  trackedFrom: 'controle a partir de, início do ponto, início da apuração',
  openingBalance: `saldo inicial, saldo inicial do banco de horas, saldo do banco de horas,
    saldo do banco, banco de horas, saldo de horas, saldo, opening balance, bank balance, time bank, balance`,
  pin: 'pin do terminal, terminal pin',
  nfcTagId: 'nfc, tag nfc, tag, cartão nfc',
  terminatedOn: 'demissão, demitido em, rescisão, último dia, termination',
  agreement:
    'nome do acordo, acordo coletivo, convenção coletiva, convenção, cct, collective agreement',
  regime: 'regime de jornada, regime de trabalho',
  birthDate: 'nasc, nascto, nascido em, born on, dob',
  sex: 'gênero, gender',
  openingExpiry: `validade do saldo, vencimento do banco, vencimento do banco de horas,
    validade do banco, balance expiry`,
  openingPercent: 'percentual do saldo, adicional do banco, percentual do banco, balance percent',
  vacationDays: 'saldo inicial de férias, dias de férias a gozar, férias a gozar, vacation balance',
  status: 'situação atual, situação do funcionário, situação do colaborador, ativo, active',
  cnpj: 'cnpj da filial, cnpj da empresa, cnpj do estabelecimento',
};

const FILLERS = /\b(d[aeo]s?|data|dt|n[or]?|num|numero|of|date|number|min|minutos|minutes|h)\b/g;

/** `Dt. de Admissão (dd/mm/aaaa)*` and `ADMISSAO` have the same key. */
const keyOf = (heading: string) =>
  folded(heading.replace(/(?<=[a-z]{2})(?=[A-Z])/g, ' '))
    .replace(/\(.*\)|[^a-z0-9]/g, ' ')
    .replace(FILLERS, '')
    .replaceAll(' ', '');

const meanings = new Map(
  importFields.flatMap((field) => {
    const own = [field, ...Object.values(importHeadings[field])];
    return [
      ...otherHeadings[field].split(',').map((heading, index) => ({ heading, rank: index + 1 })),
      ...own.map((heading) => ({ heading, rank: 0 })),
    ].map(({ heading, rank }) => [keyOf(heading), { field, rank }] as const);
  }),
);

/** Here the word that is otherwise a filler tells a person's number from their name. */
const PERSON_NUMBER =
  /^(employee\W*(no|number|#)|(n|no|nr|num|numero)\W+(do )?(colaborador|funcionario|empregado))\W*$/;

export const meaningOf = (heading: string) =>
  meanings.get(keyOf(PERSON_NUMBER.test(folded(heading)) ? 'employee id' : heading));

/** The unit of plain numbers, when a balance's heading states it. */
export function balanceUnitOf(heading: string) {
  if (/(\b|_)min(utos|utes)?\b/i.test(heading)) return 'minutes';
  return /\((h|horas|hours)\)|decima/i.test(heading) ? 'hours' : undefined;
}
