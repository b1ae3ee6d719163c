import { defineTexts } from '../texts';

export const noticeTexts = defineTexts('notices', {
  intro: {
    pt: 'O que mudou no seu ponto e o que depende de você.',
    en: 'What changed in your hours, and what waits for you.',
  },
  markAllRead: { pt: 'Marcar como lidos', en: 'Mark all as read' },
  unread: { pt: 'Novo', en: 'New' },
  today: { pt: 'Hoje, {{time}}', en: 'Today, {{time}}' },
  emptyTitle: { pt: 'Nenhum aviso', en: 'No notices' },
  empty: {
    pt: 'Respostas às suas solicitações, mudanças de horário e espelhos para assinar aparecem aqui.',
    en: 'Answers to your requests, changes to your times and months to sign show up here.',
  },

  reminders: { pt: 'Lembretes', en: 'Reminders' },
  remindMe: { pt: 'Lembrar de bater o ponto', en: 'Remind me to punch' },
  remindMeHint: {
    pt: 'Neste celular, {{minutes}} minutos antes de cada horário seu. Nunca em folgas, feriados ou férias.',
    en: 'On this phone, {{minutes}} minutes before each of your times. Never on days off, holidays or vacations.',
  },
  phonesOnly: {
    pt: 'Os lembretes para bater o ponto são ativados no aplicativo do celular. O navegador não consegue agendá-los.',
    en: 'Reminders to punch are turned on in the phone app. A browser cannot schedule them.',
  },
  blocked: {
    pt: 'O celular está bloqueando as notificações do Prumo, e nenhum lembrete vai tocar.',
    en: 'The phone is blocking Prumo’s notifications, so no reminder will ring.',
  },
  exactAlarms: {
    pt: 'Para que toquem na hora certa, permita “Alarmes e lembretes” nos ajustes do aplicativo.',
    en: 'For them to ring on time, allow “Alarms & reminders” in the app’s settings.',
  },
  openSettings: { pt: 'Abrir ajustes', en: 'Open settings' },
});
