import { terminals } from '@prumo/backend/models/terminals';
import { issueCredential } from '@prumo/backend/services/terminals/credentials';
import { sendHeartbeat } from '@prumo/core/contracts/terminals/device';
import { terminalEndpoints } from '@prumo/core/contracts/terminals/terminals';
import { HOUR_MS } from '@prumo/core/time/units';
import { and, eq } from 'drizzle-orm';
import { enrolTerminal } from '../../enrol';
import { sampleBadges } from '../badges';
import { cast } from '../cast';
import type { SampleChapter } from '../sample';
import { SAMPLE_PIN } from '../staff';

const SPARE_TERMINAL = { name: 'Recepção', adminPin: '246810' };

export const terminalsChapter: SampleChapter = {
  async afterPunches({ admin, terminal, clock }) {
    await admin.call(terminalEndpoints.create, { body: SPARE_TERMINAL });
    await terminal.client.call(sendHeartbeat, { body: { queueLength: 0, nsrCounter: 0 } });

    clock.moveTo(clock.now() - 3 * HOUR_MS);
    const { client } = await enrolTerminal(admin, 'Depósito');
    await client.call(sendHeartbeat, { body: { queueLength: 14, nsrCounter: 14 } });
  },

  /** A credential works once, so each start prints a new one. Enrolled browsers stay enrolled. */
  async logins(context, company) {
    const isSpare = and(
      eq(terminals.companyId, company.id),
      eq(terminals.name, SPARE_TERMINAL.name),
    );
    const [spare] = await context.db.select().from(terminals).where(and(isSpare, terminals.active));
    if (!spare) return [];
    const { credential } = await context.db.transaction((tx) =>
      issueCredential(context, tx, spare.id),
    );
    const badge = sampleBadges.find(({ name }) => name === cast.luana.name);
    return [
      `Terminal       ${credential} (works once), admin PIN ${SPARE_TERMINAL.adminPin}`,
      `On its keypad  registration ${badge?.registration}, PIN ${SAMPLE_PIN}`,
    ];
  },
};
