import { listVacationBalances, putVacationOpening } from '@prumo/core/contracts/vacations/balances';
import { askForVacation } from '@prumo/core/contracts/vacations/requests';
import { addDays, daysSinceMonday } from '@prumo/core/time/calendar';
import type { SampleChapter } from '../sample';

export const vacationsChapter: SampleChapter = {
  /** Two people are left without an opening figure, to show how that looks. */
  async beforePunches({ admin, firstDay }) {
    const { items } = await admin.call(listVacationBalances, { query: { alert: 'no_opening' } });
    for (const { employeeId: id } of items.slice(0, -2)) {
      await admin.call(putVacationOpening, {
        params: { id },
        body: { date: addDays(firstDay, -1), days: 30 },
      });
    }
  },
  async afterPunches({ people, today }) {
    const start = addDays(today, 56 - daysSinceMonday(today));
    await people.joao.client.call(askForVacation, {
      body: { start, end: addDays(start, 19), soldDays: 10 },
    });
  },
};
