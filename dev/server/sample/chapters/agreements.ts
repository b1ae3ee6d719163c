import { agreementEndpoints } from '@prumo/core/contracts/agreements/agreements';
import { moveManyEmployees } from '@prumo/core/contracts/employees/batches';
import { agreementPresets } from '@prumo/core/rules/agreements/presets';
import type { SampleChapter } from '../sample';

export const agreementsChapter: SampleChapter = {
  /** The bakery has a union of its own, whose overtime is paid in bands. */
  async beforePunches({ admin, people: { edson, cida, thiago }, firstDay }) {
    const { id: agreementId } = await admin.call(agreementEndpoints.create, {
      body: { name: 'Convenção dos padeiros', ...agreementPresets.tiered.rules, minBreakMin: 30 },
    });
    const employeeIds = [edson, cida, thiago].map(({ employee }) => employee.id);
    await admin.call(moveManyEmployees, {
      body: { employeeIds, agreementId, effectiveFrom: firstDay },
    });
  },
};
