import type { Language } from '@prumo/core/contracts/language';
import type { Instant, LocalDate, Month, Zone } from '@prumo/core/time/units';
import { addDays } from '@prumo/core/time/calendar';
import { localDateOf, localTimeOf } from '@prumo/core/time/zone';
import { format } from 'date-fns/format';
import { enGB } from 'date-fns/locale/en-GB';
import { ptBR } from 'date-fns/locale/pt-BR';
import { parseISO } from 'date-fns/parseISO';
import { memoize } from 'es-toolkit/function/memoize';
import { createContext, useContext } from 'react';
import { commonTexts } from '../locales/common';
import { useLanguage } from '../stores/preferences';
import { MemberContext } from './useMember';

const locales = { pt: ptBR, en: enGB };
const A_SUNDAY = '2023-01-01';
const BRASILIA = '-03:00';

/** date-fns leaves the accent off its short Saturday. */
const accented = (text: string) => text.replace(/^sab\b/, 'sáb');

const capitalised = (text: string) => text.charAt(0).toUpperCase() + text.slice(1);

/** For the screens of a terminal, where nobody is signed in. */
export const ZoneContext = createContext<Zone>(BRASILIA);

function formatOf(language: Language, zone: Zone) {
  const t = commonTexts.in[language];
  const locale = locales[language];
  const writer = (pattern: string) => (date: LocalDate) =>
    capitalised(accented(format(parseISO(date), pattern, { locale })));
  const date = writer(t('format.date'));
  const dateOf = (at: Instant | string) => localDateOf(new Date(at).getTime(), zone);
  const time = (at: Instant | string) => localTimeOf(new Date(at).getTime(), zone);
  const numbersWith = memoize(
    (maximumFractionDigits: number) =>
      new Intl.NumberFormat(locale.code, { maximumFractionDigits }),
  );
  return {
    zone,
    date,
    dayAndMonth: writer(t('format.dayAndMonth')),
    shortDate: writer(t('format.shortDate')),
    longDate: writer(t('format.longDate')),
    month: (month: Month) => writer(t('format.month'))(`${month}-01`),
    /** 0 is Sunday. */
    weekday: (weekday: number) => writer(t('format.weekday'))(addDays(A_SUNDAY, weekday)),
    shortWeekday: (weekday: number) => writer(t('format.shortWeekday'))(addDays(A_SUNDAY, weekday)),
    dateOf,
    time,
    dateTime: (at: Instant | string) => `${date(dateOf(at))} ${time(at)}`,
    number: (value: number, fractionDigits = 0) => numbersWith(fractionDigits).format(value),
  };
}

const sharedFormat = memoize((language: Language) =>
  memoize((zone: Zone) => formatOf(language, zone)),
);

/**
 * Dates and times in the reader's language and the company's zone, wherever the device is. A screen
 * outside the drawer gives the zone itself.
 */
export function useFormat(givenZone?: Zone) {
  const language = useLanguage();
  const memberZone = useContext(MemberContext)?.utcOffset;
  const deviceZone = useContext(ZoneContext);
  const zone = givenZone ?? memberZone ?? deviceZone;
  return sharedFormat(language)(zone);
}
