import { defineTexts } from '../texts';

export const parameterTexts = defineTexts('parameters', {
  intro: {
    pt: 'As regras de cálculo e de marcação que valem para toda a empresa.',
    en: 'Company-wide rules for hours and punches.',
  },
  minutes: { pt: 'min', en: 'min' },
  months: { pt: 'meses', en: 'months' },

  tolerance: { pt: 'Tolerância', en: 'Tolerance' },
  toleranceMin: { pt: 'Por marcação', en: 'Per punch' },
  'hint.toleranceMin': {
    pt: 'Quanto cada marcação pode se afastar do horário sem gerar saldo.',
    en: 'How early or late a punch may be without changing the balance.',
  },
  dailyToleranceMin: { pt: 'Por dia', en: 'Per day' },
  'hint.dailyToleranceMin': {
    pt: 'O máximo da soma do dia. Passando de um dos limites, todos os minutos contam.',
    en: 'The limit on the day’s total. Past either limit, every minute counts.',
  },
  beyondTolerance: {
    pt: 'A CLT admite 5 min por marcação e 10 por dia. Confira se um acordo coletivo permite mais.',
    en: 'The labour code allows 5 min a punch and 10 a day. Check that a collective agreement allows more.',
  },

  bank: { pt: 'Banco de horas', en: 'Time bank' },
  bankEnabled: { pt: 'Usar banco de horas', en: 'Use a time bank' },
  'hint.bankEnabled': {
    pt: 'O saldo de cada dia vai para o banco. Desligado, extras e faltas vão para a folha.',
    en: 'Each day’s balance goes to the bank. When off, overtime and deficits go to payroll.',
  },
  bankExpiryMonths: { pt: 'Prazo para compensar', en: 'Time to make it up' },
  'hint.bankExpiryMonths': {
    pt: 'Depois dele, o crédito deve ser pago. A lei dá 6 meses no acordo individual escrito e 12 no coletivo.',
    en: 'After it, credit must be paid. The law gives 6 months under a written individual agreement, and 12 under a collective one.',
  },

  weeklyRest: { pt: 'Descanso semanal remunerado', en: 'Paid weekly rest' },
  restLostBy: { pt: 'O que desconta o DSR', en: 'What costs the weekly rest' },
  'hint.restLostBy': {
    pt: 'Vale só para horas injustificadas que são descontadas em folha. Pela Lei 605, faltas e atrasos.',
    en: 'Only unexcused time that is deducted from pay counts. Under Lei 605, both absence and lateness do.',
  },

  punching: { pt: 'Marcação pelo celular', en: 'Punching by phone' },
  photoRequired: { pt: 'Exigir foto', en: 'Require a photo' },
  'hint.photoRequired': {
    pt: 'Sem acesso à câmera, a pessoa não consegue bater o ponto.',
    en: 'Without access to the camera, the person cannot punch.',
  },
  geofenceRequired: { pt: 'Recusar marcações fora do local', en: 'Refuse off-site punches' },
  'hint.geofenceRequired': {
    pt: 'Bloquear marcações traz risco jurídico: a fiscalização pode ver nisso uma restrição ao registro do ponto. Desligado, elas são salvas e sinalizadas.',
    en: 'Blocking punches carries legal risk: an inspector may see it as restricting the time record. When off, they are saved and flagged.',
  },
  datedHint: {
    pt: 'Para a tolerância, o banco e a marcação. Os dias anteriores ficam como estão.',
    en: 'For tolerance, the bank and punching. Earlier days stay as they are.',
  },

  keeping: { pt: 'Fechamento e guarda', en: 'Closing and retention' },
  closingDay: { pt: 'Dia do fechamento', en: 'Closing day' },
  'hint.closingDay': {
    pt: 'Em branco, vale o mês civil. Com o dia 20, março vai de 21/02 a 20/03.',
    en: 'If left blank, periods are calendar months. With 20, March runs from 21/02 to 20/03.',
  },
  retentionMonths: { pt: 'Guardar fotos e locais por', en: 'Keep photos and locations for' },
  'hint.retentionMonths': {
    pt: 'Em branco, nada é apagado. As marcações ficam para sempre.',
    en: 'If left blank, nothing is erased. The punches themselves are kept for good.',
  },
  erasure_one: {
    pt: 'Fotos e localizações com mais de 1 mês serão apagadas, sem como recuperar.',
    en: 'Photos and locations over 1 month old will be erased, and cannot be recovered.',
  },
  erasure_other: {
    pt: 'Fotos e localizações com mais de {{count}} meses serão apagadas, sem como recuperar.',
    en: 'Photos and locations over {{count}} months old will be erased, and cannot be recovered.',
  },
});
