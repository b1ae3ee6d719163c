/** Runs SQL as a database owner who has first switched off the triggers of the tables that it changes. */
export function tamper(server, statement) {
  const tables = [...statement.matchAll(/(?:update|delete from|insert into) (\w+)/g)];
  const switchTriggers = (way) =>
    tables.map(([, table]) => `alter table ${table} ${way} trigger user;`).join('');
  return server.sql(`${switchTriggers('disable')} ${statement}; ${switchTriggers('enable')}`);
}
