import { outboxTables } from './001-outbox';
import { snapshotTable } from './002-snapshots';
import { terminalTables } from './003-terminal';
import { dropOutboxCounts } from './004-plain-counts';
import { terminalPeople } from './005-terminal-people';
import { keptDayUnderAgreements } from './006-kept-day';
import { keptDayWithSites } from './007-kept-sites';

/** A device remembers how many of these it has run. Add at the end, and never change one. */
export const migrations: readonly string[] = [
  outboxTables,
  snapshotTable,
  terminalTables,
  dropOutboxCounts,
  terminalPeople,
  keptDayUnderAgreements,
  keptDayWithSites,
];
