import { defineTexts } from './texts';

export const eventTexts = defineTexts('events', {
  intro: {
    pt: 'As marcações da equipe, com foto, lugar e o que houve de diferente em cada uma.',
    en: 'The team’s punches, with photo, place and whatever was unusual about each.',
  },
  everyone: { pt: 'Todas as pessoas', en: 'Everyone' },
  event: { pt: 'Ocorrência', en: 'Event' },
  allPunches: { pt: 'Todas as marcações', en: 'All punches' },
  anyEvent: { pt: 'Com alguma ocorrência', en: 'With any event' },
  withPhoto: { pt: 'Com foto', en: 'With a photo' },
  withoutPhoto: { pt: 'Sem foto', en: 'Without a photo' },
  dates: { pt: 'Período', en: 'Dates' },
  from: { pt: 'De', en: 'From' },
  to: { pt: 'Até', en: 'To' },
  apply: { pt: 'Aplicar', en: 'Apply' },
  lastDays_one: { pt: 'Hoje', en: 'Today' },
  lastDays_other: { pt: 'Últimos {{count}} dias', en: 'Last {{count}} days' },
  clearFilters: { pt: 'Limpar os filtros', en: 'Clear the filters' },
  empty: { pt: 'Nenhuma marcação encontrada', en: 'No punches found' },
  emptyHint: {
    pt: 'Tente outro período ou menos filtros.',
    en: 'Try other dates or fewer filters.',
  },

  detail: { pt: 'Detalhes da marcação', en: 'Punch details' },
  photoOf: { pt: 'Foto de {{name}} ao bater o ponto', en: 'Photo of {{name}} at the punch' },
  nsr: { pt: 'NSR', en: 'NSR' },
  method: { pt: 'Forma', en: 'Method' },
  receivedAt: { pt: 'Recebida em', en: 'Received' },
  address: { pt: 'Endereço', en: 'Address' },
  distance: { pt: 'Distância do local', en: 'Distance from the site' },
  accuracy: { pt: 'Precisão do GPS', en: 'GPS accuracy' },
  addedBecause: { pt: 'Motivo da inclusão', en: 'Why it was added' },
  annulledBecause: { pt: 'Motivo da anulação', en: 'Why it was annulled' },
  openDay: { pt: 'Ver o dia', en: 'See the day' },
  annul: { pt: 'Anular', en: 'Annul' },
  annulTitle: { pt: 'Anular esta marcação?', en: 'Annul this punch?' },
  annulText: {
    pt: 'A marcação de {{name}} em {{time}} deixa de contar nas horas. O registro original é mantido, e a anulação não pode ser desfeita.',
    en: 'The punch of {{name}} on {{time}} stops counting in the hours. The original record is kept, and annulling cannot be undone.',
  },
  accept: { pt: 'Aceitar a marcação', en: 'Accept the punch' },
  acceptText: {
    pt: 'O horário do celular diverge do horário do servidor. Esta marcação só conta nas horas depois de aceita.',
    en: 'The phone’s time disagrees with the server’s. This punch counts in the hours only once it is accepted.',
  },
});
