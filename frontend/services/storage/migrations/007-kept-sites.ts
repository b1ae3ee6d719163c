/** In the kept answer to `today`, each version of a shift gets a site of its own, so the fence works offline. */
export const keptDayWithSites = `
  update snapshots set json = json_set(json,
    '$.timesheet.siteIds', json('[{"effectiveFrom": "1900-01-01", "value": []}]'),
    '$.timesheet.sites', json((
      select json_group_object(shift.key || ' ' || version.key, json_object(
        'lat', version.value -> '$.value.siteLat', 'lng', version.value -> '$.value.siteLng',
        'radiusM', version.value -> '$.value.radiusM'))
      from json_each(snapshots.json, '$.timesheet.shifts') shift, json_each(shift.value) version
      where version.value ->> '$.value.siteLat' is not null)),
    '$.timesheet.shifts', json((
      select json_group_object(shift.key, json((
        select json_group_array(json_set(version.value, '$.value.siteIds', json(
          iif(version.value ->> '$.value.siteLat' is null, '[]', json_array(shift.key || ' ' || version.key)))))
        from json_each(shift.value) version)))
      from json_each(snapshots.json, '$.timesheet.shifts') shift)))
  where name like '/employees/%/today';
`;
