import { dayFirst } from '@prumo/core/time/calendar';
import type { LocalDate, LocalTime } from '@prumo/core/time/units';
import { sql } from 'drizzle-orm';
import { notices } from '../../../models/notices';
import { dayColumns, daysIn } from '../../hours/settled-days';
import { awaitsCorrection } from '../../punches/reminders';
import { fact, type NoticeKind } from './kind';

export const dayIncomplete: NoticeKind<{ date: LocalDate; missingTime: LocalTime | null }> = {
  topicOf: ({ date }) => `day ${date}`,
  word({ date, missingTime: time }, language) {
    const { label, ...words } = {
      pt: {
        title: `Faltou uma marcação em ${dayFirst(date)}`,
        text: `${time ? `Parece que você esqueceu a marcação de ${time}. ` : ''}O dia fica sem saldo até ser corrigido.`,
        label: 'Solicitar a correção',
      },
      en: {
        title: `A punch is missing on ${dayFirst(date)}`,
        text: `${time ? `It looks like you forgot ${time}. ` : ''}The day is incomplete, and has no balance until it is corrected.`,
        label: 'Ask for the correction',
      },
    }[language];
    const path = `/requests/new?type=correction&date=${date}${time ? `&forgot=${encodeURIComponent(time)}` : ''}`;
    return { ...words, tone: 'warning', link: { label, path } };
  },
  holds: (db) => sql`exists (select from ${daysIn(db)}
    where ${dayColumns.employeeId} = ${notices.employeeId}
      and ${dayColumns.date} = ${fact('date', 'date')} and ${awaitsCorrection})`,
};
