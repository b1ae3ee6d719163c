/** The kept answer to `today` gains the fields of agreements, so Home and the fence work offline. */
export const keptDayUnderAgreements = `
  update snapshots set json = json_set(json,
    '$.timesheet.parameters', json((
      select json_group_array(json_set(value, '$.value', json_patch('{
        "overtime": [
          {"days": ["work", "free"], "per": "day", "afterMin": 0, "percent": 50, "to": "bank"},
          {"days": ["rest", "holiday"], "per": "day", "afterMin": 0, "percent": 100, "to": "bank"}],
        "nightStart": "22:00", "nightEnd": "05:00", "nightReduced": true, "nightRunsOn": "mostly",
        "bankExpiryDays": null, "bankCycleStart": null, "bankFactor": 1, "bankCapMin": null,
        "bankTakesAbsences": true, "bankTakesLateness": true,
        "minBreakMin": 60, "maxBreakMin": 120, "pausesAddUp": false, "paidPauseMin": 0,
        "holidaySplitsAtMidnight": false, "restLostBy": "absence_or_lateness", "maxSundaysInARow": 3
      }', value -> 'value')))
      from json_each(snapshots.json, '$.timesheet.parameters'))),
    '$.timesheet.shifts', json((
      select json_group_object(shift.key, json((
        select json_group_array(json_set(version.value, '$.value.dailyMin', null))
        from json_each(shift.value) version)))
      from json_each(snapshots.json, '$.timesheet.shifts') shift)),
    '$.timesheet.planChanges', json((
      select json_group_object(key, json_object('times', json(value)))
      from json_each(snapshots.json, '$.timesheet.planChanges'))),
    '$.timesheet.agreementIds', json('[{"effectiveFrom": "1900-01-01", "value": null}]'),
    '$.timesheet.agreements', json('{}'),
    '$.timesheet.regimes', json('[{"effectiveFrom": "1900-01-01", "value": "standard"}]'),
    '$.timesheet.birthDate', null,
    '$.timesheet.sex', null,
    '$.timesheet.sundaysWorked', json('[]'),
    '$.timesheet.carried', null,
    '$.bank.debtMin', (json ->> '$.bank.payableMin') - (json ->> '$.bank.balanceMin'),
    '$.bank.due', json((
      select json_group_array(json_object('percent', cast(substr(key, 4) as integer), 'minutes', value))
      from json_each(snapshots.json, '$.bank') where key in ('due50Min', 'due100Min') and value > 0)))
  where name like '/employees/%/today';
`;
