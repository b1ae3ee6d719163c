import { rangeText } from '@prumo/core/time/calendar';
import type { DateRange, LocalDate, Month } from '@prumo/core/time/units';
import { sql } from 'drizzle-orm';
import { isMembersSignature } from '../../../data/closings';
import { periodMembers, signatures } from '../../../models/closing';
import { notices } from '../../../models/notices';
import { signingLetter, type SigningCall } from '../../closing/letters';
import { fact, type NoticeKind } from './kind';

/** With `askedOn` among the facts, a reminder on a later day makes it unread again. */
export const monthToSign: NoticeKind<SigningCall & { sealId: string; askedOn: LocalDate }> = {
  topicOf: ({ sealId }) => `seal ${sealId}`,
  word(call, language) {
    const { subject, paragraphs, link } = signingLetter(language, call);
    return { tone: 'primary', title: subject, text: paragraphs.join(' '), link };
  },
  holds:
    () => sql`exists (select from ${periodMembers} left join ${signatures} on ${isMembersSignature}
    where ${periodMembers.sealId} = ${fact('sealId', 'uuid')} and ${signatures.id} is null)`,
  inboxOnly: true,
};

/** The reason for reopening stays out: it may tell of a colleague. */
export const signatureVoided: NoticeKind<DateRange & { month: Month; sealId: string }> = {
  topicOf: ({ month }) => `signature ${month}`,
  word(period, language) {
    const { label, ...words } = {
      pt: {
        title: 'Sua assinatura do espelho foi anulada',
        text: `O período ${rangeText(period)} foi reaberto. Quando ele for fechado de novo, confira suas horas e assine outra vez.`,
        label: 'Abrir meu espelho',
      },
      en: {
        title: 'Your mirror’s signature was voided',
        text: `The period ${rangeText(period)} was reopened. Once it is closed again, check your hours and sign once more.`,
        label: 'Open my mirror',
      },
    }[language];
    return { ...words, tone: 'warning', link: { label, path: `/mirror?month=${period.month}` } };
  },
  holds:
    () => sql`not exists (select from ${periodMembers} join ${signatures} on ${isMembersSignature}
    where ${periodMembers.employeeId} = ${notices.employeeId}
      and ${periodMembers.month} = ${fact('month', 'text')})`,
};
