import { dayFirst } from '@prumo/core/time/calendar';
import type { LocalDate } from '@prumo/core/time/units';
import { sql } from 'drizzle-orm';
import { isClosedFor } from '../../../data/closings';
import { notices } from '../../../models/notices';
import { requests } from '../../../models/requests';
import { dayTreatments as asked } from '../../../models/treatment';
import { fact, type NoticeKind } from './kind';

interface Question {
  date: LocalDate;
  stepId: string;
  askerName: string;
  question: string;
  missedTime: boolean;
}

/** It stands until a request about the day answers it, or the month is closed. */
export const dayQuestioned: NoticeKind<Question> = {
  topicOf: ({ date }) => `question ${date}`,
  word({ date, askerName, question, missedTime }, language) {
    const { label, ...words } = {
      pt: {
        title: `O que aconteceu em ${dayFirst(date)}?`,
        text: `${askerName} está conferindo o seu ponto e tem uma pergunta sobre este dia. Responda com uma solicitação.`,
        label: 'Responder',
      },
      en: {
        title: `What happened on ${dayFirst(date)}?`,
        text: `${askerName} is checking your hours and has a question about this day. Answer with a request.`,
        label: 'Answer',
      },
    }[language];
    const path = `/requests/new?type=${missedTime ? 'absence' : 'correction'}&date=${date}`;
    return { ...words, tone: 'warning', comment: question, link: { label, path } };
  },
  holds: () => sql`exists (select from ${asked}
    where ${asked.stepId} = ${fact('stepId', 'uuid')} and ${asked.employeeId} = ${notices.employeeId}
      and ${asked.date} = ${fact('date', 'date')} and ${asked.undoneAt} is null
      and not ${isClosedFor(asked.employeeId, asked.date)}
      and not exists (select from ${requests} where ${requests.employeeId} = ${asked.employeeId}
        and ${asked.date} between ${requests.date} and ${requests.endDate}
        and ${requests.status} <> 'cancelled' and ${requests.createdAt} >= ${asked.createdAt}))`,
};
