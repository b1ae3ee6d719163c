import { randomUUID } from 'node:crypto';
import { uploadFile } from '@prumo/core/contracts/files/files';
import type { CallInput } from '@prumo/core/contracts/endpoint';
import { getMirror } from '@prumo/core/contracts/hours/mirror';
import { closePeriods, listPeriods } from '@prumo/core/contracts/closing/periods';
import { signPeriod } from '@prumo/core/contracts/closing/signatures';
import { findUnsignedMonth, signAtTerminal } from '@prumo/core/contracts/closing/terminal-signing';
import { reasonEndpoints } from '@prumo/core/contracts/requests/reasons';
import { createRequest, reviewRequest, type Review } from '@prumo/core/contracts/requests/requests';
import { likelyMissingTimes } from '@prumo/core/rules/hours/corrections';
import { addDays, addMonths, monthOf, weekdayOf } from '@prumo/core/time/calendar';
import { localTimeOf } from '@prumo/core/time/zone';
import { formWith } from '../../api-client';
import { sampleCompany } from '../cast';
import { drawCertificate } from '../certificate';
import type { Sample, SampleChapter, SamplePerson } from '../sample';
import { SAMPLE_PIN } from '../staff';

type Draft = Omit<CallInput<typeof createRequest>['body'], 'id'>;

const zone = sampleCompany.timezone;

/** The finished days of the sample, latest first. */
async function daysOf({ admin, firstDay }: Sample, { employee }: SamplePerson) {
  const mirrors = await Promise.all(
    [0, 1, 2].map((months) =>
      admin.call(getMirror, {
        params: employee,
        query: { month: addMonths(monthOf(firstDay), months) },
      }),
    ),
  );
  return mirrors.flatMap(({ days }) => days.filter((day) => !day.provisional)).reverse();
}

/** The admin files for those who have no login. */
async function ask(sample: Sample, person: SamplePerson, draft: Draft, review?: Review) {
  const author = person.client === sample.terminal.client ? sample.admin : person.client;
  const body = { ...draft, id: randomUUID(), employeeId: person.employee.id };
  await author.call(createRequest, { body });
  if (review) await sample.people.marcos.client.call(reviewRequest, { params: body, body: review });
}

/** Ana's latest forgotten punch is left for a developer to fix. */
async function correctForgottenPunches(sample: Sample) {
  const { ana, joao, camila, rafael, edson } = sample.people;
  for (const person of [ana, joao, camila, rafael, edson]) {
    const incomplete = (await daysOf(sample, person)).filter((day) => day.incomplete);
    for (const [index, day] of incomplete.entries()) {
      const times = likelyMissingTimes(day, zone);
      const waits = index === 0 && monthOf(day.date) > monthOf(sample.firstDay);
      if (times.length === 0 || (waits && person === ana)) continue;
      const text = 'Saí para o almoço e esqueci de bater o ponto.';
      const draft = {
        type: 'correction',
        date: day.date,
        times,
        reasonCode: 'forgot_punch',
        text,
      } as const;
      await ask(sample, person, draft, waits ? undefined : { decision: 'approved' });
    }
  }
}

async function explainLateness(sample: Sample) {
  const { ana } = sample.people;
  const [latest, earlier, earliest] = (await daysOf(sample, ana)).filter(
    (day) => day.lateMin > 0 && !day.incomplete,
  );
  if (earliest) {
    const text = 'A linha 4 do metrô ficou parada por vinte minutos.';
    await ask(
      sample,
      ana,
      { type: 'justification', date: earliest.date, reasonCode: 'transport', text },
      { decision: 'approved' },
    );
  }
  if (earlier) {
    const text = 'Levei minha mãe ao posto de saúde antes do expediente.';
    const comment = 'Anexe a declaração de comparecimento e envie de novo, por favor.';
    await ask(
      sample,
      ana,
      {
        type: 'justification',
        date: earlier.date,
        times: ['08:00', '09:00'],
        reasonCode: 'family_care',
        text,
      },
      { decision: 'rejected', comment },
    );
  }
  if (latest?.marks[0] && monthOf(latest.date) > monthOf(sample.firstDay)) {
    const document = await ana.client.call(uploadFile, {
      query: { purpose: 'document' },
      body: formWith(await drawCertificate(ana.employee.name, latest.date)),
    });
    await ask(sample, ana, {
      type: 'justification',
      date: latest.date,
      times: ['08:00', localTimeOf(latest.marks[0].at, zone)],
      reasonCode: 'medical',
      text: 'Fiz exame de sangue logo cedo. A declaração do laboratório está anexada.',
      docFileId: document.id,
    });
  }
}

const askForTimeOff = (sample: Sample) => {
  const thursday = addDays(sample.today, 18 - weekdayOf(sample.today));
  return ask(sample, sample.people.camila, {
    type: 'absence',
    date: thursday,
    endDate: addDays(thursday, 1),
    reasonCode: 'bank_time_off',
    text: 'Gostaria de usar o banco de horas para fazer a minha mudança.',
  });
};

async function grantOwnReason(sample: Sample) {
  const { id } = await sample.admin.call(reasonEndpoints.create, {
    body: {
      name: 'Folga de aniversário',
      effect: 'excuse',
      payrollCode: '310',
      limitDays: 1,
      limitPer: 'year',
    },
  });
  const date = addDays(sample.today, 9 - weekdayOf(sample.today));
  const text = 'Faço aniversário nessa terça-feira.';
  await ask(
    sample,
    sample.people.joao,
    { type: 'absence', date, reasonCode: id, text },
    { decision: 'approved' },
  );
}

async function closeFirstMonth({ admin, firstDay, people }: Sample) {
  const month = monthOf(firstDay);
  await admin.call(closePeriods, { body: { month, acknowledged: true } });
  const objection = 'Fiquei até mais tarde no inventário e esse tempo não aparece no espelho.';
  for (const person of [people.marcos, people.joao, people.camila]) {
    const { client, employee } = person;
    const { items } = await client.call(listPeriods, { query: { month, employeeId: employee.id } });
    for (const period of items) {
      await client.call(signPeriod, {
        params: period,
        body: person === people.joao ? { objection } : {},
      });
    }
  }
}

async function signWithPin({ terminal, people }: Sample) {
  const holder = { employeeId: people.edson.employee.id, pin: SAMPLE_PIN };
  const { unsigned } = await terminal.client.call(findUnsignedMonth, { body: holder });
  if (unsigned)
    await terminal.client.call(signAtTerminal, { body: { ...unsigned.member, ...holder } });
}

export const requestsChapter: SampleChapter = {
  async afterPunches(sample) {
    await explainLateness(sample);
    await correctForgottenPunches(sample);
    await askForTimeOff(sample);
    await grantOwnReason(sample);
    await closeFirstMonth(sample);
    await signWithPin(sample);
  },
};
