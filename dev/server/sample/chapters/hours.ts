import type { CallInput } from '@prumo/core/contracts/endpoint';
import { postBankEntry } from '@prumo/core/contracts/hours/bank';
import { addDays } from '@prumo/core/time/calendar';
import type { CastKey } from '../cast';
import type { Sample, SampleChapter } from '../sample';

const post = (
  { admin, people }: Sample,
  key: CastKey,
  body: CallInput<typeof postBankEntry>['body'],
) => admin.call(postBankEntry, { params: { id: people[key].employee.id }, body });

export const hoursChapter: SampleChapter = {
  /** Opening balances, of which some have fallen due and some are about to. */
  async beforePunches(sample) {
    const { firstDay, today } = sample;
    const openings = [
      ['ana', 95, firstDay],
      ['ana', 1260, addDays(today, 18)],
      ['edson', 720, firstDay],
      ['camila', 1500, addDays(today, 25)],
      ['helena', 960, null],
      ['joao', -150, null],
    ] as const;
    for (const [key, minutes, expiresOn] of openings) {
      await post(sample, key, {
        origin: 'opening',
        minutes,
        expiresOn,
        reason: 'Saldo do sistema anterior',
      });
    }
  },

  async afterPunches(sample) {
    await post(sample, 'edson', {
      origin: 'payout',
      minutes: -480,
      reason: 'Horas vencidas, pagas na folha deste mês',
    });
    await post(sample, 'ana', {
      origin: 'adjustment',
      minutes: 90,
      reason: 'Treinamento da brigada fora do horário',
    });
  },
};
