import { randomUUID } from 'node:crypto';
import { terminals } from '@prumo/backend/models/terminals';
import { issueCredential } from '@prumo/backend/services/terminals/credentials';
import { createPunch, listPunches } from '@prumo/core/contracts/punches/punches';
import { sendHeartbeat } from '@prumo/core/contracts/terminals/device';
import { reissueCredential, terminalEndpoints } from '@prumo/core/contracts/terminals/terminals';
import { HOUR_MS } from '@prumo/core/time/units';
import { and, eq } from 'drizzle-orm';
import { enrolTerminal } from '../../enrol';
import { sampleBadges } from '../badges';
import { cast } from '../cast';
import type { SampleChapter } from '../sample';
import { SAMPLE_PIN } from '../staff';

const SPARE_TERMINAL = { name: 'Recepção', adminPin: '246810' };

export const terminalsChapter: SampleChapter = {
  async afterPunches({ admin, terminal, clock, people, firstDay }) {
    await admin.call(terminalEndpoints.create, { body: SPARE_TERMINAL });
    await terminal.client.call(sendHeartbeat, { body: { queueLength: 0, nsrCounter: 0 } });

    clock.moveTo(clock.now() - 3 * HOUR_MS);
    const { client } = await enrolTerminal(admin, 'Depósito');
    await client.call(sendHeartbeat, { body: { queueLength: 14, nsrCounter: 14 } });

    const dock = await enrolTerminal(admin, 'Doca');
    const query = { employeeId: people.luana.employee.id, month: firstDay.slice(0, 7), limit: 1 };
    for (const { employeeId, at } of (await admin.call(listPunches, { query })).items) {
      const repeat = { id: randomUUID(), employeeId, at, method: 'qr' };
      await dock.client.attempt('POST', createPunch.path, repeat);
    }
    await dock.client.call(sendHeartbeat, { body: { queueLength: 3, nsrCounter: 4 } });
    await admin.call(reissueCredential, { params: { id: dock.id } });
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
