import { describe, expect, it } from 'vitest';
import { correctionInstants, likelyMissingTimes } from './corrections';
import {
  at,
  dayOf,
  guard,
  MONDAY,
  punchesOn,
  shiftOf,
  standard,
  timesheetOf,
  zone,
} from './timesheet.fixtures';

describe('a correction’s time', () => {
  it.each([
    [standard, '08:00 13:00 17:00', '12:00', '2027-03-01'],
    [standard, '12:00 13:00 17:00', '06:30', '2027-03-01'],
    [standard, '08:00 12:00 13:00', '01:10', '2027-03-02'],
    [guard, '19:00 01:00 02:00', '07:00', '2027-03-02'],
    [guard, '19:00 02:00 07:00', '01:00', '2027-03-02'],
    [guard, '', '19:00', '2027-03-01'],
    [shiftOf('00:00 06:00'), '06:00', '23:55', '2027-02-28'],
    [null, '12:00 13:00 17:00', '06:30', '2027-03-01'],
  ])('lands in its workday (%#)', (shift, punched, time, date) => {
    const timesheet = timesheetOf(shift, { punches: punchesOn(MONDAY, punched) });
    expect(correctionInstants(timesheet, MONDAY, [time])).toEqual([at(`${date} ${time}`)]);
  });

  it('runs on past midnight for a whole rest night', () => {
    const night = '19:00 01:00 02:00 07:00';
    expect(correctionInstants(timesheetOf(guard), '2027-03-02', night.split(' '))).toEqual(
      punchesOn('2027-03-02', night).map((punch) => punch.at),
    );
  });
});

describe('the likely missing time', () => {
  it.each([
    [standard, '08:02 13:01 17:00', ['12:00']],
    [standard, '08:00 12:10 13:05', ['17:00']],
    [standard, '12:00 13:00 17:40', ['08:00']],
    [standard, '08:00', ['12:00', '13:00', '17:00']],
    [standard, '08:00 08:02 12:00 13:00 17:00', []],
    [{ ...standard, breakMode: 'preassigned' }, '08:00', ['17:00']],
    [guard, '19:00 23:58 07:00', ['02:00']],
  ])('is the due time that no punch answers to (%#)', (shift, punched, missing) => {
    expect(likelyMissingTimes(dayOf(shift, punched), zone)).toEqual(missing);
  });
});
