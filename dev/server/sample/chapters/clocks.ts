import { clockEndpoints } from '@prumo/core/contracts/clocks/clocks';
import { importClockFile } from '@prumo/core/contracts/clocks/import';
import { addDays } from '@prumo/core/time/calendar';
import { formWith } from '../../api-client';
import { fileOf, headerLine, punchLine, trailerLine } from '../../clock-files';
import { sampleCompany } from '../cast';
import type { SampleChapter } from '../sample';

const SERIAL = '00004000010012345';

export const clocksChapter: SampleChapter = {
  /** The clock that the firm had before, with one of Ana's days from then. */
  async afterPunches({ admin, people, firstDay, today }) {
    const params = await admin.call(clockEndpoints.create, {
      body: { name: 'Fábrica', serial: SERIAL },
    });
    const punches = ['07:58', '12:01', '13:00', '17:04'].map((time, index) =>
      punchLine('671', {
        nsr: 4810 + index,
        time: `${addDays(firstDay, -5)} ${time}`,
        worker: people.ana.employee.cpf,
      }),
    );
    const header = headerLine('671', {
      cnpj: sampleCompany.cnpj,
      serial: SERIAL,
      madeAt: `${today} 00:00`,
    });
    const body = formWith(fileOf([header, ...punches, trailerLine('671', punches.length)]));
    await admin.call(importClockFile, { params, query: {}, body });
  },
};
