/** Renames a terminal's snapshots, gives the device an id, and names whoever made a queued punch. */
export const terminalPeople = `
  update snapshots set name = 'terminal-people' where name = 'roster';
  update snapshots set name = 'terminal-config' where name = 'station';

  create table device (id text not null);
  insert into device values (lower(hex(randomblob(16))));

  with people as materialized (
    select owner, person.value ->> 'id' as id, person.value ->> 'name' as name
    from snapshots, json_each(snapshots.json, '$.people') person
    where snapshots.name = 'terminal-people'
  )
  update outbox_items set payload = json_set(payload, '$.employeeName', people.name)
  from people where people.owner = outbox_items.owner and people.id = outbox_items.employee_id;
`;
