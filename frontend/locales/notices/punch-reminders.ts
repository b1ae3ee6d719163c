import { defineTexts } from '../texts';

export const punchReminderTexts = defineTexts('punchReminders', {
  channel: { pt: 'Lembretes de ponto', en: 'Reminders to punch' },
  title: { pt: 'Lembre-se de bater o ponto', en: 'Remember to punch' },
  start: { pt: 'Entrada às {{time}}.', en: 'You start at {{time}}.' },
  break_start: { pt: 'Intervalo às {{time}}.', en: 'Your break starts at {{time}}.' },
  break_end: { pt: 'Volta do intervalo às {{time}}.', en: 'Your break ends at {{time}}.' },
  end: { pt: 'Saída às {{time}}.', en: 'You finish at {{time}}.' },
});
