import { describe, expect, it } from 'vitest';
import { localTimeOf } from '../../../time/zone';
import { withChanges } from '../settle-days';
import {
  at,
  guard,
  leave,
  MONDAY,
  punchesOn,
  shiftOf,
  standard,
  timesheetOf,
  zone,
} from '../timesheet.fixtures';
import { outlookAt } from './outlook';

const outlook = (now, punched, { shift = standard, ...more } = {}) =>
  outlookAt(
    timesheetOf(shift, { punches: punchesOn(MONDAY, punched), ...more }),
    at(now.length > 5 ? now : `${MONDAY} ${now}`),
  );
const clock = (instant) => instant && localTimeOf(instant, zone);

describe('the day so far', () => {
  it.each([
    ['07:30', '', 'not_started', 'start 08:00', null],
    ['09:00', '08:03', 'working', 'break_start 12:00', '17:00'],
    ['09:00', '08:20', 'working', 'break_start 12:00', '17:20'],
    ['09:00', '07:30', 'working', 'break_start 12:00', '16:30'],
    ['12:30', '08:00 12:10', 'on_break', 'break_end 13:10', '17:00'],
    ['11:00', '08:01 10:00 10:15', 'working', 'break_start 12:00', '17:16'],
    ['12:05', '08:01 10:00 10:15 12:01', 'on_break', 'break_end 13:01', '17:16'],
    ['13:30', '08:00 12:00', 'on_break', 'break_end 13:00', '17:30'],
    ['14:00', '08:00 12:00 12:40', 'working', 'end 17:00', '16:40'],
    ['14:00', '13:00', 'working', 'end 17:00', '21:00'],
    ['16:30', '08:00', 'working', 'end 17:00', '16:00'],
    ['17:10', '08:00 12:00 13:00 17:00', 'finished', 'start 08:00', null],
  ])(
    'at %s after "%s" is %s, expects %s, and balances at %s',
    (now, punched, state, next, leaveAt) => {
      const result = outlook(now, punched);
      expect(result.state).toBe(state);
      expect(`${result.nextPunch.kind} ${clock(result.nextPunch.at)}`).toBe(next);
      expect(clock(result.leaveAt)).toBe(leaveAt);
    },
  );

  it('counts the open pair up to now', () => {
    expect(outlook('15:00', '08:00 12:00 13:00')).toMatchObject({
      workedMin: 360,
      balanceMin: -120,
    });
  });

  it('stays on a night shift after midnight, with night hours converted', () => {
    const result = outlook('2027-03-02 03:00', '19:00 01:00 02:35', { shift: guard });
    expect(result.day.date).toBe(MONDAY);
    expect(clock(result.leaveAt)).toBe('07:40');
  });

  it('counts on a pre-assigned break without asking for its punches', () => {
    const result = outlook('09:00', '08:20', { shift: { ...standard, breakMode: 'preassigned' } });
    expect([result.nextPunch.kind, clock(result.leaveAt)]).toEqual(['end', '17:20']);
  });

  it.each(['medical', 'bank_time_off'])('ends early with the afternoon off (%s)', (reason) => {
    const absences = [leave(reason, '15:00', '17:00')];
    expect(clock(outlook('14:00', '08:20 12:00 13:00', { absences }).leaveAt)).toBe('15:20');
  });

  it('points to Monday on a Saturday', () => {
    expect(outlook('2027-03-06 10:00', '')).toMatchObject({
      state: 'off',
      nextPunch: { at: at('2027-03-08 08:00') },
    });
  });

  it('shows the plan to someone who has never punched', () => {
    expect(outlook('07:30', '', { trackedFrom: null }).day.expectedMin).toBe(480);
  });

  it('works from cached JSON with a fixed offset, counting a queued punch once', () => {
    const [arrival, lunch] = punchesOn(MONDAY, '08:00 12:00');
    const cached = JSON.stringify(timesheetOf(standard, { zone: '-03:00', punches: [arrival] }));
    const timesheet = withChanges(JSON.parse(cached), { addPunches: [arrival, lunch] });
    expect(outlookAt(timesheet, lunch.at)).toMatchObject({ state: 'on_break', workedMin: 240 });
  });
});

describe('nearing limits', () => {
  const limits = (...given) =>
    outlook(...given).limits.map(({ code, at, passed }) => [code, clock(at), passed]);

  it('gives half an hour’s notice of the second hour of overtime', () => {
    expect(limits('18:29', '08:00 12:00 13:00')).toEqual([]);
    expect(limits('18:30', '08:00 12:00 13:00')).toEqual([['overtime', '19:00', false]]);
  });

  it('warns before the rest until tomorrow’s shift gets too short', () => {
    expect(limits('20:45', '08:00 12:00 13:00')).toEqual([
      ['overtime', '19:00', true],
      ['short_rest', '21:00', false],
    ]);
  });

  it('warns before six hours without a break, unless the shift ends there', () => {
    expect(limits('13:40', '08:00')).toEqual([['short_break', '14:00', false]]);
    expect(limits('13:40', '08:00', { shift: shiftOf('08:00 14:00') })).toEqual([]);
  });
});
