import type { Language } from '@prumo/core/contracts/language';
import type { ChangeEntry } from '@prumo/core/contracts/change-log/change-log';
import type { OvertimeBand } from '@prumo/core/rules/agreements/overtime-bands';
import type { BankTerms } from '@prumo/core/rules/hours/bank/movements';
import { percentText } from '@prumo/core/rules/hours/rates';
import { payItemName, payItemsAmong } from '@prumo/core/rules/payroll/pay-items';
import { effectNames } from '@prumo/core/rules/requests/reason-names';
import type { ReasonEffect } from '@prumo/core/rules/requests/reasons';
import type {
  Cycle,
  Rotation,
  ShiftDefinition,
} from '@prumo/core/rules/schedules/shift-definition';
import { formatDayTimes } from '@prumo/core/rules/schedules/shift-text';
import { rangeText } from '@prumo/core/time/calendar';
import { formatDuration } from '@prumo/core/time/minutes';
import type { useFormat } from '../../hooks/useFormat';
import { bandTexts } from '../../locales/agreements/bands';
import { commonTexts } from '../../locales/common';
import { bankTexts } from '../../locales/hours/bank';
import { reasonTexts } from '../../locales/requests/reasons';
import { changeFieldTexts } from '../../locales/change-log/change-fields';
import { changeTexts } from '../../locales/change-log/change-log';
import { requestTexts } from '../../locales/requests/requests';
import { i18n, type Texts } from '../../locales/texts';
import { inGroups } from '../closing/hash-text';
import { describeBand } from '../hours/describe-band';

type Format = Pick<ReturnType<typeof useFormat>, 'date' | 'dateTime' | 'shortWeekday'>;
type Writer = (value: never, format: Format, language: Language) => string | undefined;

const { t } = changeFieldTexts;

/** The log outlives releases, so a name in it may have no text today. */
const lookUp = ({ namespace: ns }: Texts<never>, key: string) =>
  i18n.exists(key, { ns }) ? i18n.t(key, { ns }) : undefined;

const asDate = (date: string, format: Format) => format.date(date);
const asMinutes = (count: number) => t('minutes', { count });
const asMonths = (count: number) => t('months', { count });

/** A shift starts at a time, and a vacation on a date. */
const asTimeOrDate = (text: string, format: Format) =>
  text.includes(':') ? text : format.date(text);

function asBankTerms(terms: BankTerms, format: Format, language: Language) {
  const parts = terms.rates.map(({ percent, restDay, factor }) => {
    const rate = percentText(percent, language) + (factor === 1 ? '' : ` ×${factor}`);
    return bankTexts.t(restDay ? 'restDayCreditAt' : 'creditAt', { rate });
  });
  if (terms.expiresOn && parts.length > 0)
    parts.push(t('expiresOn', { date: format.date(terms.expiresOn) }));
  if (terms.offsetsRestCredit) parts.push(bankTexts.t('restDay.debit'));
  return parts.join(', ') || t('empty');
}

const writers: Record<string, Writer> = {
  date: asDate,
  endDate: asDate,
  workday: asDate,
  birthDate: asDate,
  bankCycleStart: asDate,
  hiredOn: asDate,
  trackedFrom: asDate,
  terminatedOn: asDate,
  vacationOpeningOn: asDate,
  start: asTimeOrDate,
  end: asTimeOrDate,
  signedAt: (at: string, format) => format.dateTime(at),
  toleranceMin: asMinutes,
  dailyToleranceMin: asMinutes,
  minBreakMin: asMinutes,
  maxBreakMin: asMinutes,
  paidPauseMin: asMinutes,
  bankCapMin: formatDuration,
  dailyMin: formatDuration,
  overtime: (band: OvertimeBand, _, language) =>
    `${describeBand(band, language)} (${bandTexts.t(`to.${band.to}`)}${band.bankFactor ? ` ×${band.bankFactor}` : ''})`,
  bankTerms: asBankTerms,
  bankExpiryMonths: asMonths,
  retentionMonths: asMonths,
  radiusM: (count: number) => t('metres', { count }),
  mirrorHash: inGroups,
  role: (role: string) => lookUp(commonTexts, `role.${role}`),
  requestType: (type: string) => lookUp(requestTexts, `type.${type}`),
  reasonCode: (code: string) => lookUp(reasonTexts, code),
  effect: (effect: ReasonEffect, _, language) => effectNames[effect][language],
  weekDays: (weekday: number, format) => format.shortWeekday(weekday),
  weekdayTimes: (times: ShiftDefinition['weekdayTimes'][number], format) =>
    `${format.shortWeekday(times.weekday)} ${formatDayTimes(times)}`,
  rotation: ({ startsOn, daysOff }: Rotation, format) =>
    `${daysOff.map((days) => days.map(format.shortWeekday).join(', ')).join(' / ')} (${format.date(startsOn)})`,
  cycle: ({ workDays, restDays, startsOn, holidaysAreOrdinary }: Cycle, format) =>
    t('cycle', { workDays, restDays, date: format.date(startsOn) }) +
    (holidaysAreOrdinary ? `, ${t('holidaysIncluded')}` : ''),
};

export function writeValue(
  field: string,
  value: unknown,
  format: Format,
  language: Language,
): string {
  if (Array.isArray(value))
    return value.map((item) => writeValue(field, item, format, language)).join(', ') || t('empty');
  if (value == null) return lookUp(changeFieldTexts, `${field}.null`) ?? t('empty');
  if (value === false && payItemsAmong([field]).length > 0) return t('notSent');
  if (typeof value === 'boolean') return commonTexts.t(value ? 'yes' : 'no');
  const plain = typeof value === 'string' ? value : JSON.stringify(value);
  return (
    writers[field]?.(value as never, format, language) ??
    lookUp(changeFieldTexts, `${field}.${plain}`) ??
    plain
  );
}

export function labelOf(field: string, language: Language) {
  const [payItem] = payItemsAmong([field]);
  return payItem
    ? payItemName(payItem, language)
    : (lookUp(changeFieldTexts, `field.${field}`) ?? t('unknown'));
}

/** PostgreSQL keeps a change's fields in an order of its own, so they take that of their texts. */
export function inReadingOrder<Line extends { field: string }>(lines: Line[], language: Language) {
  const keys = Object.keys(i18n.getResourceBundle(language, changeFieldTexts.namespace) as object);
  return [...lines].sort(
    (a, b) => keys.indexOf(`field.${a.field}`) - keys.indexOf(`field.${b.field}`),
  );
}

function daysOf({ from, to }: ChangeEntry, format: Format) {
  if (from && to) return rangeText({ from, to }, format.date);
  if (from) return changeTexts.t('onwards', { date: format.date(from) });
  return to && changeTexts.t('upTo', { date: format.date(to) });
}

/** An entry of the log in plain words. `deed` follows the author's name. */
export function describeChange(entry: ChangeEntry, format: Format, language: Language) {
  const { subject, action, subjectName, employeeId, employeeName } = entry;
  const object = subject === 'period' && employeeId ? 'month' : subject;
  const deed =
    lookUp(changeTexts, `deed.${subject}.${action}`) ??
    `${changeTexts.t(`action.${action}`)} ${changeTexts.t(`object.${object}`)}`;
  const isNamed = subjectName && (!employeeId || subject === 'employee' || subject === 'punch');
  const lines = Object.entries(entry.changes).map(([field, change]) => ({ field, ...change }));
  return {
    deed: isNamed ? `${deed} ${subjectName}` : deed,
    person: subject === 'employee' || employeeName === entry.authorName ? null : employeeName,
    days: daysOf(entry, format),
    fields: inReadingOrder(lines, language).map(({ field, ...change }) => {
      const to = writeValue(field, change.to, format, language);
      const replaces = change.from != null || action === 'changed';
      const value = replaces ? `${writeValue(field, change.from, format, language)} → ${to}` : to;
      return { field, label: labelOf(field, language), value };
    }),
  };
}
