/** Runs SQL as a database owner who has first switched off the ledger's triggers. */
export const tamper = (server, statement) =>
  server.sql(`alter table punches disable trigger user; alter table ledger_records disable trigger user;
    ${statement};
    alter table punches enable trigger user; alter table ledger_records enable trigger user`);
