import { crc16ccitt } from 'crc';

// A hardware clock's AFD, for the sample company, the tests and the benchmarks. Times are `2027-03-01 08:00`.

export type ClockLayout = '671' | '1510' | '595';

interface Header {
  cnpj: string;
  serial: string;
  madeAt: string;
}

interface Punch {
  nsr: number;
  time: string;
  /** A CPF or PIS, or all 12 places as the clock fills them. */
  worker: string;
}

const digits = (value: string | number, width: number) => String(value).padStart(width, '0');

const dayFirst = (time: string) => time.slice(0, 10).split('-').reverse().join('');

const momentIn = (layout: ClockLayout, time: string) =>
  layout === '671'
    ? `${time.replace(' ', 'T')}:00-0300`
    : dayFirst(time) + time.slice(11).replace(':', '');

function recordIn(layout: ClockLayout, ...fields: string[]) {
  const text = fields.join('');
  return layout === '1510'
    ? text
    : text + digits(crc16ccitt(Buffer.from(text, 'latin1')).toString(16), 4);
}

export function headerLine(layout: ClockLayout, { cnpj, serial, madeAt }: Header) {
  const [start, name] = [`00000000011${cnpj}`, 'PANIFICAÇÃO SÃO JOÃO LTDA'.padEnd(150)];
  const made = momentIn(layout, madeAt);
  if (layout !== '671') {
    return recordIn(
      layout,
      start,
      digits(0, 12),
      name,
      digits(serial, 17),
      '01012020',
      dayFirst(madeAt),
      made,
    );
  }
  const maker = `003111222333000181${'MODELO 1'.padEnd(30)}`;
  return recordIn(
    layout,
    start,
    ' '.repeat(14),
    name,
    digits(serial, 17),
    '2020-01-01',
    madeAt.slice(0, 10),
    made,
    maker,
  );
}

export const punchLine = (layout: ClockLayout, { nsr, time, worker }: Punch) =>
  recordIn(layout, digits(nsr, 9), '3', momentIn(layout, time), digits(worker, 12));

export const workerLine = (layout: ClockLayout, { nsr, time, worker }: Punch, name: string) =>
  recordIn(
    layout,
    digits(nsr, 9),
    '5',
    momentIn(layout, time),
    'I',
    digits(worker, 12),
    name.padEnd(52),
    layout === '1510' ? '' : '000011144477735',
  );

export const trailerLine = (layout: ClockLayout, punchCount: number) =>
  `999999999${digits(0, 9)}${digits(punchCount, 9)}${digits(0, { 1510: 18, 595: 27, 671: 36 }[layout])}9`;

export const fileOf = (lines: string[]) => Buffer.from([...lines, ''].join('\r\n'), 'latin1');
