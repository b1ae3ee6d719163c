import type { Catalogue } from './catalogue';

export const scheduleMessages = {
  no_work_days: {
    pt: 'Escolha pelo menos um dia de trabalho.',
    en: 'Choose at least one working day.',
  },
  empty_shift: {
    pt: 'A saída não pode ser no mesmo horário da entrada.',
    en: 'The end cannot be at the same time as the start.',
  },
  break_outside_shift: {
    pt: 'O intervalo deve ficar entre a entrada e a saída.',
    en: 'The break must fall between the start and the end.',
  },
  empty_break: {
    pt: 'O intervalo deve terminar depois de começar.',
    en: 'The break must end after it starts.',
  },
  empty_cycle: {
    pt: 'O ciclo precisa de pelo menos um dia de trabalho e um de folga.',
    en: 'A cycle needs at least one day of work and one of rest.',
  },
  times_for_rest_day: {
    pt: 'Só um dia de trabalho pode ter horário próprio, e apenas um.',
    en: 'Only a working day can have its own times, and only one set.',
  },
  days_overlap: {
    pt: 'Este horário se sobrepõe ao do dia vizinho.',
    en: 'These times overlap those of the neighbouring day.',
  },
  half_a_site: {
    pt: 'Informe a latitude e a longitude, ou deixe as duas em branco.',
    en: 'Give both latitude and longitude, or leave both empty.',
  },
  shift_in_use: {
    status: 409,
    pt: 'Ainda há pessoas nesta escala ({count}). Troque a escala delas antes de desativá-la.',
    en: 'People still work this shift ({count}). Change theirs before deactivating it.',
  },

  holiday_exists: {
    status: 409,
    pt: 'Este feriado já está cadastrado nesta data.',
    en: 'This holiday is already registered on this date.',
  },

  plan_without_shift: {
    pt: '{name} não tem escala em {date:date}. Defina uma no cadastro antes de alterar o dia.',
    en: '{name} has no shift on {date:date}. Give them one before changing the day.',
  },
  plan_on_vacation: {
    pt: '{name} está de férias em {date:date}.',
    en: '{name} is on vacation on {date:date}.',
  },
  plan_on_holiday: {
    pt: '{date:date} é feriado para {name}: não há horário previsto, e todo trabalho vira crédito.',
    en: '{date:date} is a holiday for {name}: no time is planned, and all work is credit.',
  },
  plan_lowers_credit: {
    status: 403,
    pt: 'O dia {date:date} já terminou, e esta alteração reduziria o crédito dele. Só um administrador pode fazê-la.',
    en: '{date:date} is over, and this change would lower its credit. Only an admin can make it.',
  },
  swap_with_self: { pt: 'Escolha outra pessoa.', en: 'Choose another person.' },
  not_a_workday: {
    pt: 'Escolha um dia de trabalho.',
    en: 'Choose a workday.',
  },
  not_a_day_off: {
    pt: 'Escolha um dia de folga.',
    en: 'Choose a day off.',
  },
  nothing_to_swap: {
    pt: 'As duas pessoas já têm o mesmo horário nesta data.',
    en: 'The two people already have the same plan on this date.',
  },
  plan_in_swap: {
    status: 409,
    pt: '{name} já tem uma troca em {date:date}. Desfaça-a primeiro.',
    en: '{name} already has a swap on {date:date}. Undo it first.',
  },
} satisfies Catalogue;
