import type { Catalogue } from './catalogue';

export const vacationMessages = {
  vacation_overlap: {
    status: 409,
    pt: 'Já há férias programadas ou solicitadas de {from:date} a {to:date}.',
    en: 'This person already has a vacation from {from:date} to {to:date}.',
  },
  vacation_too_long: {
    pt: 'Um período de férias pode ter até {limit} dias. Confira as datas.',
    en: 'A vacation can last up to {limit} days. Check the dates.',
  },
  vacation_keeps_person: {
    pt: 'Para trocar a pessoa, cancele estas férias e cadastre outras.',
    en: 'To change the person, cancel this vacation and add another.',
  },
  vacation_not_ahead: {
    pt: 'Escolha uma data a partir de amanhã.',
    en: 'Choose a date from tomorrow on.',
  },
  vacation_needs_employee: {
    pt: 'Só quem é colaborador da empresa pode pedir férias.',
    en: 'Only an employee of the company can ask for a vacation.',
  },
  vacation_opening_ahead: {
    pt: 'Informe o saldo de hoje ou de uma data anterior.',
    en: 'Give the figure of today or of an earlier date.',
  },
  vacation_opening_too_large: {
    pt: 'Nessa data, os períodos completos somavam no máximo {limit} dias. O período em curso não entra.',
    en: 'On that date, completed years came to {limit} days at most. Leave out the year under way.',
  },
} satisfies Catalogue;
