import { rangeText } from '@prumo/core/time/calendar';
import type { DateRange } from '@prumo/core/time/units';
import { sql } from 'drizzle-orm';
import { vacations } from '../../../models/vacations';
import { fact, type NoticeKind } from './kind';
import { decisionTones } from './requests';

interface VacationNews extends DateRange {
  vacationId: string;
  outcome: keyof typeof decisionTones;
  comment: string | null;
}

const wording = {
  pt: {
    approved: ['Férias aprovadas', 'Você não precisa bater o ponto nesses dias. Bom descanso!'],
    rejected: ['Solicitação de férias recusada', 'Você pode pedir outras datas.'],
    cancelled: ['Férias canceladas', 'Esses dias seguem a sua escala de trabalho.'],
    link: 'Ver minhas férias',
  },
  en: {
    approved: ['Vacation approved', 'You need not punch on those days. Enjoy the rest!'],
    rejected: ['Vacation request rejected', 'You can ask for other dates.'],
    cancelled: ['Vacation cancelled', 'Those days follow your usual shift.'],
    link: 'See my vacations',
  },
} as const;

export const vacationDecided: NoticeKind<VacationNews> = {
  topicOf: ({ vacationId }) => `vacation ${vacationId}`,
  word({ outcome, comment, ...dates }, language) {
    const [title, text] = wording[language][outcome];
    return {
      tone: decisionTones[outcome],
      title: `${title}: ${rangeText(dates)}`,
      text,
      comment,
      link: { label: wording[language].link, path: '/my-vacations' },
    };
  },
  // An admin can put a request back in the queue.
  holds: () => sql`not exists (select from ${vacations}
    where ${vacations.id} = ${fact('vacationId', 'uuid')} and ${vacations.active}
      and ${fact('outcome', 'text')} = 'rejected')`,
};
