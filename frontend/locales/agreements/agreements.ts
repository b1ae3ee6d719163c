import { defineTexts } from '../texts';

export const agreementTexts = defineTexts('agreements', {
  intro: {
    pt: 'Regras próprias de uma categoria ou sindicato. O que um acordo não define segue os parâmetros.',
    en: 'Rules for one trade or union. Whatever an agreement leaves out follows the parameters.',
  },
  add: { pt: 'Novo acordo', en: 'New agreement' },
  empty: {
    pt: 'Todos seguem os parâmetros da empresa',
    en: 'Everyone follows the company’s parameters',
  },
  name: { pt: 'Nome do acordo', en: 'Agreement name' },
  ownRules: { pt: 'Regras próprias', en: 'Rules of its own' },
  people_one: { pt: '{{count}} pessoa', en: '{{count}} person' },
  people_other: { pt: '{{count}} pessoas', en: '{{count}} people' },
  changesOn: { pt: 'Muda em {{date}}', en: 'Changes on {{date}}' },
  covers_zero: {
    pt: 'Ainda não vale para ninguém. Em Colaboradores, selecione as pessoas e use Remanejar.',
    en: 'It covers nobody yet. In Employees, tick the people and choose Move.',
  },
  covers_one: { pt: 'Vale para 1 pessoa.', en: 'It covers 1 person.' },
  covers_other: { pt: 'Vale para {{count}} pessoas.', en: 'It covers {{count}} people.' },
  choosePeople: { pt: 'Incluir pessoas', en: 'Add people' },
  backPay: { pt: 'Retroativos', en: 'Back pay' },
  datedHint: {
    pt: 'Assinado com atraso? Use a data-base: antes de salvar, você vê as diferenças dos meses fechados.',
    en: 'Signed late? Give the date that it goes back to: you see the closed months’ differences before saving.',
  },

  preset: { pt: 'Modelo inicial', en: 'Start from' },
  noPreset: { pt: 'Parâmetros da empresa', en: 'Company parameters' },
  'preset.none': { pt: 'Muda só o que você editar.', en: 'Only what you edit differs.' },
  'preset.clt': {
    pt: 'As regras da lei, quaisquer que sejam os parâmetros.',
    en: 'The law’s rules, whatever the parameters say.',
  },
  'preset.rural_crops': {
    pt: 'Horário noturno das 21:00 às 05:00, sem hora reduzida.',
    en: 'A night of 21:00 to 05:00, with no reduced hour.',
  },
  'preset.rural_livestock': {
    pt: 'Horário noturno das 20:00 às 04:00, sem hora reduzida.',
    en: 'A night of 20:00 to 04:00, with no reduced hour.',
  },
  'preset.tiered': {
    pt: '60% nas duas primeiras horas e 100% depois, tudo pago.',
    en: '60% for the first two hours and 100% after, all paid.',
  },

  example: { pt: 'Dia de exemplo', en: 'Example day' },
  'example.kind': { pt: 'Situação', en: 'Situation' },
  'example.plan': {
    pt: 'Escala de segunda a sexta: {{times}}. Mude as marcações para testar.',
    en: 'A Monday to Friday shift: {{times}}. Change the punches to try it.',
  },
  'example.overtime': { pt: 'Dia com horas extras', en: 'A day with overtime' },
  'example.late': { pt: 'Chegada com atraso', en: 'A late arrival' },
  'example.night': { pt: 'Jornada noturna', en: 'A night shift' },
  'example.saturday': { pt: 'Trabalho no sábado', en: 'Work on a Saturday' },
  'example.sunday': { pt: 'Trabalho no domingo', en: 'Work on a Sunday' },
  'example.holiday': { pt: 'Trabalho em feriado', en: 'Work on a holiday' },
  'example.draft': { pt: 'Este acordo', en: 'This agreement' },
  'example.pending': {
    pt: 'Complete as marcações e as regras para ver o resultado.',
    en: 'Complete the punches and the rules to see the result.',
  },
});
