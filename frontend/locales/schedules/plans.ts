import { defineTexts } from '../texts';

export const planTexts = defineTexts('plans', {
  open: { pt: 'Alterar a jornada prevista', en: 'Change the planned hours' },
  kind: { pt: 'Tipo de alteração', en: 'Kind of change' },
  times: { pt: 'Horário', en: 'Times' },
  off: { pt: 'Folga', en: 'Day off' },
  swap: { pt: 'Troca', en: 'Swap' },
  'hint.times': {
    pt: 'Outro horário só nesta data. A escala não muda.',
    en: 'Other times for this date alone. The shift does not change.',
  },
  'hint.off': {
    pt: 'Nenhuma hora fica prevista, e nada sai do banco de horas.',
    en: 'No time is expected, and nothing is taken from the time bank.',
  },
  'hint.swap': {
    pt: 'Cada pessoa assume o horário, ou a folga, da outra.',
    en: 'Each person takes the other’s times, or day off.',
  },
  planned: { pt: 'Previsto', en: 'Planned' },
  byRoster: { pt: 'Pela escala do mês', en: 'By the roster' },
  byShift: { pt: 'Pela escala', en: 'By the shift' },
  swapWith: { pt: 'Trocar com', en: 'Swap with' },
  otherDate: { pt: 'Data da devolução', en: 'Date of the return' },
  otherDateHint: {
    pt: 'As duas pessoas trocam também nesta data.',
    en: 'The two people swap on this date too.',
  },
  restDayWork: { pt: 'Trabalho em dia de folga', en: 'Work on a day off' },
  'restDay.extra': { pt: 'É trabalho extra', en: 'It is extra work' },
  'restDayHint.extra': {
    pt: 'O dia continua sendo folga, e as horas têm o adicional desse dia.',
    en: 'The day stays a day off, and the hours earn its rate.',
  },
  'restDay.moved': { pt: 'A folga muda de dia', en: 'The day off moves' },
  'restDayHint.moved': {
    pt: 'Vira um dia comum, sem adicional, e outro dia vira folga.',
    en: 'It becomes an ordinary day, with no extra pay, and another day is off.',
  },
  dayOffMovedTo: { pt: 'Novo dia de folga', en: 'New day off' },
  extraDuty: { pt: 'Extra {{times}}', en: 'Extra {{times}}' },
  onCallDuty: { pt: 'sobreaviso {{times}}', en: 'on call {{times}}' },
  breaksLimits: { pt: 'Fora dos limites legais', en: 'Beyond the legal limits' },
  unchecked: {
    pt: 'Não foi possível conferir os limites legais agora.',
    en: 'The legal limits could not be checked just now.',
  },
  reason: { pt: 'Motivo', en: 'Reason' },
  changed: { pt: 'Jornada alterada', en: 'Plan changed' },
  swapped: { pt: 'Dia trocado', en: 'Day swapped' },
  restoreReason: { pt: 'Motivo para desfazer', en: 'Why it is undone' },
  restore: { pt: 'Voltar à escala', en: 'Go back to the shift' },
  restoreRoster: { pt: 'Voltar à escala do mês', en: 'Go back to the roster' },
  undoSwap: { pt: 'Desfazer a troca toda', en: 'Undo the whole swap' },
  restored: { pt: 'O dia voltou a seguir a escala', en: 'The day follows the schedule again' },
});
