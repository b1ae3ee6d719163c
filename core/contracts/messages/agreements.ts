import type { Catalogue } from './catalogue';

export const agreementMessages = {
  too_many_decimals: {
    pt: 'Use no máximo duas casas decimais.',
    en: 'Use at most two decimal places.',
  },
  band_never_applies: {
    pt: 'Esta faixa nunca valeria: outra, mais abaixo, já cobre as mesmas horas. Mude a ordem ou o início.',
    en: 'This band would never apply: one below it already covers the same hours. Change its order or its start.',
  },
  bands_leave_hole: {
    pt: 'Dias de trabalho, dias livres, folgas semanais e feriados precisam de uma faixa que valha desde o primeiro minuto.',
    en: 'Working days, free days, weekly rest days and holidays each need a band that starts at the first minute.',
  },
  band_banks_without_bank: {
    pt: 'Este acordo não usa banco de horas. Envie a faixa para a folha.',
    en: 'This agreement has no time bank. Send the band to payroll.',
  },
  factor_without_bank: {
    pt: 'O fator só vale para horas que vão para o banco.',
    en: 'A factor applies only to hours that go to the bank.',
  },
  invalid_night_length: {
    pt: 'O horário noturno deve terminar depois de começar e durar até 12 horas.',
    en: 'The night must end after it starts, and last at most 12 hours.',
  },
  break_limits_cross: {
    pt: 'O intervalo mínimo não pode ser maior que o máximo.',
    en: 'The shortest break cannot be longer than the longest.',
  },
  tolerances_cross: {
    pt: 'A tolerância do dia não pode ser menor que a de uma marcação.',
    en: 'The day’s tolerance cannot be less than that of one punch.',
  },
  cycle_in_days: {
    pt: 'Um ciclo fixo é contado em meses. Retire o prazo em dias ou o início do ciclo.',
    en: 'A fixed cycle is counted in months. Remove the term in days or the cycle’s start.',
  },
  clashes_with_agreement: {
    pt: 'O acordo “{name}” herda esta regra e ficaria contraditório. Ajuste o acordo primeiro.',
    en: 'The agreement “{name}” inherits this rule and would contradict itself. Change the agreement first.',
  },
  agreement_in_use: {
    status: 409,
    pt: 'Há colaboradores neste acordo ({count}). Passe-os para outro antes de desativá-lo.',
    en: 'There are employees under this agreement ({count}). Move them before deactivating it.',
  },
} satisfies Catalogue;
