import { defineTexts } from '../texts';

/** The hour rules, as an agreement would word them. */
export const sentenceTexts = defineTexts('rule-sentences', {
  'band.bank': { pt: '{{band}}. Vai para o banco.', en: '{{band}}. Goes to the bank.' },
  'band.factor': {
    pt: '{{band}}. Vai para o banco, multiplicado por {{factor}}.',
    en: '{{band}}. Goes to the bank, multiplied by {{factor}}.',
  },
  'band.payroll': { pt: '{{band}}. Pago em folha.', en: '{{band}}. Paid through payroll.' },
  tolerance: {
    pt: 'Diferenças de até {{each}}\u00a0min por marcação e {{day}}\u00a0min no dia não geram saldo. Acima disso, todos os minutos contam.',
    en: 'Up to {{each}} min a punch and {{day}} min a day leave the balance alone. Past that, every minute counts.',
  },
  noBank: {
    pt: 'Não há banco de horas: extras e faltas vão para a folha.',
    en: 'There is no time bank: overtime and missed time go to payroll.',
  },
  bankMonths_one: {
    pt: 'O crédito não compensado em 1 mês deve ser pago.',
    en: 'Credit that is not used within 1 month must be paid.',
  },
  bankMonths_other: {
    pt: 'O crédito não compensado em {{count}} meses deve ser pago.',
    en: 'Credit that is not used within {{count}} months must be paid.',
  },
  bankDays_one: {
    pt: 'O crédito não compensado em 1 dia deve ser pago.',
    en: 'Credit that is not used within 1 day must be paid.',
  },
  bankDays_other: {
    pt: 'O crédito não compensado em {{count}} dias deve ser pago.',
    en: 'Credit that is not used within {{count}} days must be paid.',
  },
  bankCycle_one: {
    pt: 'Todo o crédito vence a cada mês, a contar de {{date}}.',
    en: 'All credit falls due every month, counting from {{date}}.',
  },
  bankCycle_other: {
    pt: 'Todo o crédito vence a cada {{count}} meses, a contar de {{date}}.',
    en: 'All credit falls due every {{count}} months, counting from {{date}}.',
  },
  bankFactor: {
    pt: 'Cada hora extra vale {{time}} no banco.',
    en: 'Each hour of overtime earns {{time}} in the bank.',
  },
  noCap: { pt: 'O saldo não tem teto.', en: 'The balance has no cap.' },
  cap: {
    pt: 'O que passar de {{time}} de saldo é pago.',
    en: 'Whatever takes the balance past {{time}} is paid.',
  },
  'debits.true.true': {
    pt: 'Faltas e atrasos saem do banco.',
    en: 'Absences and lateness come out of the bank.',
  },
  'debits.true.false': {
    pt: 'Faltas saem do banco, e atrasos são descontados em folha.',
    en: 'Absences come out of the bank, and lateness is deducted from pay.',
  },
  'debits.false.true': {
    pt: 'Atrasos saem do banco, e faltas são descontadas em folha.',
    en: 'Lateness comes out of the bank, and absences are deducted from pay.',
  },
  'debits.false.false': {
    pt: 'Faltas e atrasos são descontados em folha.',
    en: 'Absences and lateness are deducted from pay.',
  },
  'night.true': {
    pt: 'O horário noturno vai das {{start}} às {{end}}, e cada 52 min 30 s contam como uma hora.',
    en: 'The night runs from {{start}} to {{end}}, and each 52 min 30 s count as an hour.',
  },
  'night.false': {
    pt: 'O horário noturno vai das {{start}} às {{end}}, com horas de 60 minutos.',
    en: 'The night runs from {{start}} to {{end}}, in hours of 60 minutes.',
  },
  'nightRunsOn.never': {
    pt: 'O horário noturno não se prorroga: as horas seguintes são diurnas.',
    en: 'Hours after the night ends are never night hours.',
  },
  'nightRunsOn.mostly': {
    pt: 'Para quem trabalhou mais da metade do horário noturno, as horas seguintes também são noturnas.',
    en: 'After over half of the night is worked, the hours that follow are night hours too.',
  },
  'nightRunsOn.whole': {
    pt: 'Para quem cumpriu todo o horário noturno, as horas seguintes também são noturnas.',
    en: 'After the whole night is worked, the hours that follow are night hours too.',
  },
  breakLength: {
    pt: 'Jornadas de mais de 6 horas têm intervalo de {{min}} a {{max}} min.',
    en: 'A day of over 6 hours has a break of {{min}} to {{max}} min.',
  },
  'pausesAddUp.true': {
    pt: 'As pausas do dia somam como intervalo.',
    en: 'The day’s pauses add up as the break.',
  },
  'pausesAddUp.false': {
    pt: 'Só a pausa mais longa conta como intervalo.',
    en: 'Only the longest pause counts as the break.',
  },
  paidPause_zero: { pt: 'Nenhuma pausa é paga.', en: 'No pause is paid.' },
  paidPause_one: {
    pt: 'Pausas de até 1 min contam como trabalho.',
    en: 'Pauses of up to 1 min count as work.',
  },
  paidPause_other: {
    pt: 'Pausas de até {{count}} min contam como trabalho.',
    en: 'Pauses of up to {{count}} min count as work.',
  },
  'restLostBy.nothing': {
    pt: 'Faltas e atrasos não descontam o DSR.',
    en: 'Neither absence nor lateness costs the paid weekly rest.',
  },
  'restLostBy.absence': {
    pt: 'Só a falta injustificada de dia inteiro, descontada em folha, faz perder o DSR.',
    en: 'Only a whole unexcused day that is deducted from pay costs the paid weekly rest.',
  },
  'restLostBy.absence_or_lateness': {
    pt: 'Faltas e atrasos injustificados, descontados em folha, fazem perder o DSR.',
    en: 'Unexcused absence or lateness that is deducted from pay costs the paid weekly rest.',
  },
  'holidaySplits.true': {
    pt: 'O feriado vai de meia-noite a meia-noite, mesmo no meio de uma jornada.',
    en: 'A holiday runs from midnight to midnight, even in the middle of a shift.',
  },
  'holidaySplits.false': {
    pt: 'O feriado vale para toda a jornada que começa nele.',
    en: 'A holiday covers the whole workday that starts on it.',
  },
  sundays_one: {
    pt: 'Trabalhar dois domingos seguidos gera um alerta.',
    en: 'Working two Sundays in a row raises a warning.',
  },
  sundays_other: {
    pt: 'Trabalhar mais de {{count}} domingos seguidos gera um alerta.',
    en: 'Working more than {{count}} Sundays in a row raises a warning.',
  },
  'photo.true': { pt: 'Cada marcação leva uma foto.', en: 'Each punch takes a photo.' },
  'photo.false': { pt: 'A foto é opcional.', en: 'A photo is optional.' },
  'geofence.true': {
    pt: 'Fora do local de trabalho, a marcação é recusada.',
    en: 'Away from the workplace, a punch is refused.',
  },
  'geofence.false': {
    pt: 'Fora do local de trabalho, a marcação é salva e sinalizada.',
    en: 'Away from the workplace, a punch is saved and flagged.',
  },
});
