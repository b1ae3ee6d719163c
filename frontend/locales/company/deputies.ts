import { defineTexts } from '../texts';

export const deputyTexts = defineTexts('deputies', {
  intro: {
    pt: 'Nas datas escolhidas, o substituto também responde pelas equipes do gestor. Ninguém altera as próprias horas.',
    en: 'On the chosen dates, the deputy also leads the manager’s teams. Nobody changes their own hours.',
  },
  add: { pt: 'Nomear substituto', en: 'Name a deputy' },
  emptyTitle: { pt: 'Nenhum substituto nomeado', en: 'No deputy is named' },
  empty: {
    pt: 'Antes das férias ou de uma viagem, nomeie alguém para as aprovações não pararem.',
    en: 'Before a vacation or a trip, name someone so that approvals do not stop.',
  },
  manager: { pt: 'No lugar de', en: 'In place of' },
  deputy: { pt: 'Substituto', en: 'Deputy' },
  deputyHint: {
    pt: 'Verá as horas, fotos e solicitações dessas equipes.',
    en: 'They will see those teams’ hours, photos and requests.',
  },
  from: { pt: 'Primeiro dia', en: 'First day' },
  to: { pt: 'Último dia', en: 'Last day' },
  name: { pt: 'Nomear', en: 'Name' },
  named: { pt: 'Substituto nomeado', en: 'Deputy named' },
  inPlaceOf: { pt: 'No lugar de {{name}}', en: 'In place of {{name}}' },
  acting: { pt: 'Em exercício', en: 'Acting now' },
  end: { pt: 'Encerrar', en: 'End' },
  endTitle: { pt: 'Encerrar a substituição de {{name}}?', en: 'End {{name}}’s turn as deputy?' },
  endText: {
    pt: 'O acesso a essas equipes termina agora. O que a pessoa aprovou continua valendo.',
    en: 'Their access to those teams ends now. What they approved stands.',
  },
});
