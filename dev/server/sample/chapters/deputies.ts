import { nameDeputy } from '@prumo/core/contracts/company/deputies';
import { addDays } from '@prumo/core/time/calendar';
import type { SampleChapter } from '../sample';

/** Still ahead, so that Ana's login shows an employee's screens. */
export const deputiesChapter: SampleChapter = {
  async afterPunches({ people: { marcos, ana }, today }) {
    const dates = { from: addDays(today, 90), to: addDays(today, 104) };
    await marcos.client.call(nameDeputy, { body: { deputyId: ana.employee.id, ...dates } });
  },
};
