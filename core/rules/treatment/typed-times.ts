import type { LocalTime } from '../../time/units';

const TIME = /^([01]?\d|2[0-3])[:h.]?([0-5]\d)?$/;

/** Times as a clerk types them: `17`, `830`, `17h05` or `12:00 13:00`. Null unless each is one. */
export function readTypedTimes(text: string): LocalTime[] | null {
  const times = new Set<LocalTime>();
  for (const word of text.split(/[\s,;+]+/).filter(Boolean)) {
    const [, hour, minute = '00'] = TIME.exec(word) ?? [];
    if (!hour) return null;
    times.add(`${hour.padStart(2, '0')}:${minute}`);
  }
  return times.size > 0 ? [...times] : null;
}
