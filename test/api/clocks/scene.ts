import { formWith } from '@prumo/dev/server/api-client';
import { fileOf, headerLine, punchLine } from '@prumo/dev/server/clock-files';
import { foundTeam } from '../../support/requests';

export const SERIAL = '00004000010012345';
export const ANA_PIS = '12034567899';

/** A team with a clock on its wall. */
export async function foundWithClock(server, shift) {
  const team = await foundTeam(server, shift);
  const { admin, ana, company } = team;
  await admin.patch(`/employees/${ana.id}`, { pis: ANA_PIS });
  const clock = await admin.post('/clocks', { name: 'Portaria', serial: SERIAL });
  let nsr = 0;
  return {
    ...team,
    clock,
    header: (layout = '595', header = {}) =>
      headerLine(layout, {
        cnpj: company.cnpj,
        serial: SERIAL,
        madeAt: '2027-04-05 09:00',
        ...header,
      }),
    punched: (date, times, worker = ANA_PIS, layout = '595') =>
      times
        .split(' ')
        .map((time) => punchLine(layout, { nsr: ++nsr, time: `${date} ${time}`, worker })),
    send: (file, query = '') =>
      admin.post(
        `/clocks/${clock.id}/import?${query}`,
        formWith(Array.isArray(file) ? fileOf(file) : file),
      ),
  };
}
