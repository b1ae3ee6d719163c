import fc from 'fast-check';
import { agreementFaults } from './faults';
import { bandDays, bandPeriods, overtimeDestinations } from './overtime-bands';
import { legalRules, nightExtensions, restLosses } from './parameters';

const oneOf = fc.constantFrom;

const band = fc.record({
  days: fc.subarray([...bandDays], { minLength: 1 }),
  per: oneOf(...bandPeriods),
  afterMin: oneOf(0, 1, 45, 120, 600),
  percent: oneOf(50, 60, 62.5, 100, 150),
  to: oneOf(...overtimeDestinations),
});

/** Any agreement that the API would take. */
export const anyAgreement = fc
  .record(
    {
      overtime: fc
        .array(band, { maxLength: 4 })
        .map((bands) => bands.sort((a, b) => a.afterMin - b.afterMin)),
      toleranceMin: oneOf(0, 5, 10),
      nightStart: oneOf('20:00', '21:00', '00:00'),
      nightEnd: oneOf('04:00', '06:00'),
      nightReduced: fc.boolean(),
      nightRunsOn: oneOf(...nightExtensions),
      bankEnabled: oneOf(true, true, false),
      bankCycleStart: oneOf(null, '2027-03-10'),
      bankFactor: oneOf(1, 1.1, 1.5, 2),
      bankCapMin: oneOf(null, 0, 100, 700),
      bankTakesAbsences: fc.boolean(),
      bankTakesLateness: fc.boolean(),
      minBreakMin: oneOf(30, 60),
      pausesAddUp: fc.boolean(),
      paidPauseMin: oneOf(0, 30),
      holidaySplitsAtMidnight: fc.boolean(),
      restLostBy: oneOf(...restLosses),
    },
    { requiredKeys: [] },
  )
  .filter((rules) => agreementFaults(rules, legalRules).length === 0);
