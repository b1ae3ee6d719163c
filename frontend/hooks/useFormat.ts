import type { Instant, LocalDate, Month, Zone } from '@prumo/core/time/units';
import { addDays } from '@prumo/core/time/calendar';
import { localDateOf, localTimeOf } from '@prumo/core/time/zone';
import { format } from 'date-fns/format';
import { enGB } from 'date-fns/locale/en-GB';
import { ptBR } from 'date-fns/locale/pt-BR';
import { parseISO } from 'date-fns/parseISO';
import { createContext, useContext, useMemo } from 'react';
import { commonTexts } from '../locales/common';
import { useLanguage } from '../stores/preferences';
import { MemberContext } from './useMember';
import { useTexts } from './useTexts';

const locales = { pt: ptBR, en: enGB };
const A_SUNDAY = '2023-01-01';
const BRASILIA = '-03:00';

/** date-fns leaves the accent off its short Saturday. */
const accented = (text: string) => text.replace(/^sab\b/, 'sáb');

const capitalised = (text: string) => text.charAt(0).toUpperCase() + text.slice(1);

/** For the screens of a terminal, where nobody is signed in. */
export const ZoneContext = createContext<Zone>(BRASILIA);

/**
 * Dates and times in the reader's language and the company's zone, wherever the device is. A screen
 * outside the drawer gives the zone itself.
 */
export function useFormat(givenZone?: Zone) {
  const t = useTexts(commonTexts);
  const locale = locales[useLanguage()];
  const memberZone = useContext(MemberContext)?.utcOffset;
  const deviceZone = useContext(ZoneContext);
  const zone = givenZone ?? memberZone ?? deviceZone;

  return useMemo(() => {
    const writer = (pattern: string) => (date: LocalDate) =>
      capitalised(accented(format(parseISO(date), pattern, { locale })));
    const date = writer(t('format.date'));
    const dateOf = (at: Instant | string) => localDateOf(new Date(at).getTime(), zone);
    const time = (at: Instant | string) => localTimeOf(new Date(at).getTime(), zone);
    return {
      zone,
      date,
      dayAndMonth: writer(t('format.dayAndMonth')),
      shortDate: writer(t('format.shortDate')),
      longDate: writer(t('format.longDate')),
      month: (month: Month) => writer(t('format.month'))(`${month}-01`),
      /** 0 is Sunday. */
      weekday: (weekday: number) => writer(t('format.weekday'))(addDays(A_SUNDAY, weekday)),
      shortWeekday: (weekday: number) =>
        writer(t('format.shortWeekday'))(addDays(A_SUNDAY, weekday)),
      dateOf,
      time,
      dateTime: (at: Instant | string) => `${date(dateOf(at))} ${time(at)}`,
      number: (value: number, maximumFractionDigits = 0) =>
        value.toLocaleString(locale.code, { maximumFractionDigits }),
    };
  }, [t, locale, zone]);
}
