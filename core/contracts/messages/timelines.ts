import type { Catalogue } from './catalogue';

export const timelineMessages = {
  clashes_with_later_change: {
    status: 409,
    pt: 'Isto não combina com a mudança de {date:date}. Ajuste-a ou cancele-a primeiro.',
    en: 'This does not fit the change of {date:date}. Adjust or cancel that one first.',
  },
  already_scheduled: {
    status: 409,
    pt: 'Esta mudança já está agendada para {date:date}. Para adiá-la, use “Mudar a data” na linha do tempo.',
    en: 'This change is already set for {date:date}. To put it off, use “Change the date” on the timeline.',
  },
  date_without_change: {
    pt: 'Nada foi alterado além da data. Para mudar a data de uma mudança já salva, ou cancelá-la, use a linha do tempo.',
    en: 'Nothing was changed but the date. To re-date or cancel a change that is already saved, use the timeline.',
  },
  back_to_inactive: {
    status: 409,
    pt: 'A pessoa voltaria a uma equipe, escala ou acordo que foi desativado. Reative-o primeiro.',
    en: 'They would go back to a team, shift or agreement that has been deactivated. Reactivate it first.',
  },
} satisfies Catalogue;
