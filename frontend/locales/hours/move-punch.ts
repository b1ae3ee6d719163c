import { defineTexts } from '../texts';

export const movePunchTexts = defineTexts('move-punch', {
  open: { pt: 'Mover marcação', en: 'Move a punch' },
  title: { pt: 'Mover para outra jornada', en: 'Move to another workday' },
  punch: { pt: 'Marcação', en: 'Punch' },
  workday: { pt: 'Para a jornada', en: 'To the workday' },
  previous: { pt: 'Anterior', en: 'Before' },
  next: { pt: 'Seguinte', en: 'After' },
  withEarlier: {
    pt: 'Vai para {{date}}, com as marcações anteriores a ela. O horário não muda.',
    en: 'It goes to {{date}}, with any punches before it. Its time stays the same.',
  },
  withLater: {
    pt: 'Vai para {{date}}, com as marcações posteriores a ela. O horário não muda.',
    en: 'It goes to {{date}}, with any punches after it. Its time stays the same.',
  },
  reason: { pt: 'Motivo', en: 'Reason' },
  confirm: { pt: 'Mover', en: 'Move' },
  moved: {
    pt: 'Marcação movida para a jornada de {{date}}',
    en: 'Punch moved to the workday of {{date}}',
  },
});
