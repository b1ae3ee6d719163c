import { defineTexts } from '../texts';

export const vacationBalanceTexts = defineTexts('vacationBalances', {
  intro: {
    pt: 'Os dias que cada pessoa tem a programar, e até quando. Depois do prazo, eles são pagos em dobro.',
    en: 'The days that each person has to book, and by when. Past the deadline, they are paid double.',
  },
  nobody: { pt: 'Ninguém nesta situação', en: 'Nobody here' },
  nobodyHint: {
    pt: 'Mude a busca ou os filtros para ver outras pessoas.',
    en: 'Change the search or the filters to see other people.',
  },
  daysLeft: { pt: 'Dias a programar', en: 'Days to book' },
  daysLeftOf_zero: { pt: 'Nenhum dia a programar', en: 'No days to book' },
  daysLeftOf_one: { pt: '1 dia a programar', en: '1 day to book' },
  daysLeftOf_other: { pt: '{{count}} dias a programar', en: '{{count}} days to book' },
  booked: { pt: 'Dias aprovados', en: 'Days approved' },
  deadline: { pt: 'Limite para gozo', en: 'Take by' },
  deadlineOn: { pt: 'Gozo até {{date}}', en: 'Take by {{date}}' },
  nextYear: { pt: 'Novos dias em', en: 'More days on' },
  nextYearOn: { pt: 'Novos dias em {{date}}', en: 'More days on {{date}}' },
  'alert.overdue': { pt: 'Vencidas', en: 'Overdue' },
  'alert.due_soon': { pt: 'A vencer', en: 'Due soon' },
  'alert.no_opening': { pt: 'Sem saldo inicial', en: 'No opening figure' },
  overdue_one: {
    pt: '1 dia está fora do prazo legal, e deve ser pago em dobro.',
    en: '1 day is past the legal deadline, and must be paid double.',
  },
  overdue_other: {
    pt: '{{count}} dias estão fora do prazo legal, e devem ser pagos em dobro.',
    en: '{{count}} days are past the legal deadline, and must be paid double.',
  },
  dueSoon: {
    pt: 'Para caber no prazo, as férias devem começar até {{startBy}}. Os dias depois de {{deadline}} são pagos em dobro.',
    en: 'To meet the deadline, the vacation must start by {{startBy}}. Days after {{deadline}} are paid double.',
  },
  tooLate: {
    pt: 'Os dias que faltam já não cabem no prazo. Os que ficarem para depois de {{deadline}} são pagos em dobro.',
    en: 'The days left do not all fit before the deadline. Those after {{deadline}} are paid double.',
  },
  noOpening: {
    pt: 'A empresa ainda não informou o saldo de férias anterior ao Prumo. Pode haver dias a gozar que não aparecem aqui.',
    en: 'The company has not entered the days left from before Prumo. There may be days to take that do not show here.',
  },

  year: { pt: 'Período aquisitivo', en: 'Earning year' },
  'state.earned': { pt: 'Completo', en: 'Earned' },
  'state.earning': { pt: 'Em aquisição', en: 'Being earned' },
  'state.unknown': { pt: 'Anterior ao Prumo', en: 'Before Prumo' },
  earned: { pt: 'Direito a {{count}} dias', en: 'Earns {{count}} days' },
  absences_one: { pt: '1 falta descontada', en: '1 deducted absence' },
  absences_other: { pt: '{{count}} faltas descontadas', en: '{{count}} deducted absences' },
  takenDays_one: { pt: '1 gozado', en: '1 taken' },
  takenDays_other: { pt: '{{count}} gozados', en: '{{count}} taken' },
  bookedDays_one: { pt: '1 aprovado', en: '1 approved' },
  bookedDays_other: { pt: '{{count}} aprovados', en: '{{count}} approved' },
  soldDays_one: { pt: '1 vendido', en: '1 sold' },
  soldDays_other: { pt: '{{count}} vendidos', en: '{{count}} sold' },

  setOpening: { pt: 'Informar saldo inicial', en: 'Enter opening figure' },
  changeOpening: { pt: 'Corrigir saldo', en: 'Correct the figure' },
  openingIs: {
    pt: 'Dias a gozar em {{date}}, pelo saldo inicial: {{days}}.',
    en: 'Days to take on {{date}}, by the opening figure: {{days}}.',
  },
  fromRecords: {
    pt: 'Calculado pela admissão e pelas férias registradas no Prumo.',
    en: 'Worked out from the hiring date and the vacations recorded in Prumo.',
  },
  openingTitle: { pt: 'Saldo inicial de férias', en: 'Opening vacation figure' },
  openingText: {
    pt: 'Quantos dias de períodos já completos {{name}} ainda tinha a gozar? O período em aquisição não entra, e as férias a partir dessa data saem do saldo.',
    en: 'How many days of completed years did {{name}} still have to take? Leave out the year under way. Vacations from that date on come off the figure.',
  },
  openingDays: { pt: 'Dias a gozar', en: 'Days to take' },
  openingDate: { pt: 'Na data de', en: 'As of' },
});
