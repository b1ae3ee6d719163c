/** Unlike snapshots, these outlive a sign-out, as the queue does. */
export const terminalTables = `
  create table punch_counters (owner text primary key, value integer not null);
  create table pin_tries (holder_id text primary key, tries integer not null, last_at integer not null);
`;
