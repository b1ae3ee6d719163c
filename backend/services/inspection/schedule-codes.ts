import type { SettledDay } from '@prumo/core/rules/hours/settled-day';
import type { LocalTime, Minutes } from '@prumo/core/time/units';

export interface CodedSchedule {
  code: string;
  /** In and out, by turns. Empty for a day with no plan. */
  times: LocalTime[];
  plannedMin: Minutes;
}

/** Names the contractual schedules of one document H1, H2… as it meets them. */
export function createScheduleCodes() {
  const known = new Map<string, CodedSchedule>();
  return {
    codeOf({ times: day, plannedMin }: Pick<SettledDay, 'times' | 'plannedMin'>): string {
      const times = [day?.start, day?.breakStart, day?.breakEnd, day?.end].filter(
        (time) => time != null,
      );
      const key = [plannedMin, ...times].join();
      const schedule = known.get(key) ?? { code: `H${known.size + 1}`, times, plannedMin };
      known.set(key, schedule);
      return schedule.code;
    },
    list: () => [...known.values()],
  };
}
