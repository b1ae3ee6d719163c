import { deburr } from 'es-toolkit/string/deburr';
import { expect } from 'vitest';
import manifest from '../../package.json' with { type: 'json' };

// The only ways in which an answer may differ from the first release's. Each is an upgrade step in
// the changelog. Fields that were added need no entry.

const listOf = (at50, at100) =>
  [
    { percent: 50, ...at50 },
    { percent: 100, ...at100 },
  ].filter(({ percent, ...amounts }) => Object.values(amounts).some(Boolean));

/** Each is given every object of a released answer, innermost first, and returns today's. */
const objectChanges = [
  function ratesAreLists(released) {
    const {
      overtimeClass,
      minutes100,
      due50Min,
      due100Min,
      payable50Min,
      payable100Min,
      ...others
    } = released;
    const { overtime50Min, overtime100Min, payrollOvertime50Min, payrollOvertime100Min, ...today } =
      others;
    if (due50Min !== undefined) today.due = listOf({ minutes: due50Min }, { minutes: due100Min });
    if (payable50Min !== undefined)
      today.payable = listOf({ minutes: payable50Min }, { minutes: payable100Min });
    if (minutes100 !== undefined && (today.minutes > 0 || today.origin === 'payout')) {
      const [at50, at100] = [today.minutes - minutes100, minutes100].map(Math.abs);
      today.rates = listOf({ minutes: at50 }, { minutes: at100 }).reverse();
    }
    if (overtimeClass && today.expiresOn) today.percent = overtimeClass;
    if (payrollOvertime50Min === undefined) return today;

    today.payrollOvertimeMin = payrollOvertime50Min + payrollOvertime100Min;
    if (overtimeClass) {
      today.overtime = [today.bankMin, today.payrollOvertimeMin]
        .filter((minutes) => minutes > 0)
        .map((minutes) => ({ minutes, percent: overtimeClass }));
      return today;
    }
    const rates = listOf(
      { payrollDayMin: payrollOvertime50Min, ...(overtime50Min && { overtimeMin: overtime50Min }) },
      {
        payrollDayMin: payrollOvertime100Min,
        ...(overtime100Min && { overtimeMin: overtime100Min }),
      },
    );
    return {
      ...today,
      rates: expect.arrayContaining(rates.map((rate) => expect.objectContaining(rate))),
    };
  },
  function lostRestIsAParameter({ latenessLosesRest, ...today }) {
    return today;
  },
];

export const asAnsweredToday = (released) =>
  JSON.parse(JSON.stringify(released), (_, value) =>
    value?.constructor === Object
      ? objectChanges.reduce((object, change) => change(object), value)
      : value,
  );

/** The AEJ names the reason for a correction or an annulment, where the release gave what was typed. */
const withNamedReason = (line) =>
  line
    .replace('Saí correndo para a consulta do meu filho.', 'Esquecimento')
    .replace('Marcou duas vezes ao voltar da fisioterapia.', 'Marcação anulada pelo gestor');

/** `nrRep` has 17 digits, and `seqEntSaida` 3. */
const withPaddedNumbers = (line) =>
  line
    .replace(/(?<=^02\|1\|3\|)\d+/, (number) => number.padStart(17, '0'))
    .replace(/(?<=^05\|.*\|[ESD]\|)\d/, '00$&');

/** A no-show that the bank took, and a day of approved unpaid leave, are not unexcused absences. */
const NOT_UNEXCUSED = ['07|1|2|2027-03-04||', '07|1|2|2027-03-09||'];

/** This day off against the bank follows a holiday whose work was banked. */
const withDayInLieu = (line) =>
  line === '07|1|3|2027-03-10|480|2' ? ['07|1|4|2027-03-10||', line] : line;

export function asWrittenToday(path, lines) {
  if (path.startsWith('/exports/afd1510')) return lines.map(deburr);
  if (!path.startsWith('/exports/aej')) return lines;
  return lines
    .filter((line) => !NOT_UNEXCUSED.includes(line))
    .map((line) => line.replace(/^(99\|.*)\|23\|1$/, '$1|22|1'))
    .map((line) => line.replace('08|Prumo|1.0.0|', `08|Prumo|${manifest.version}|`))
    .flatMap(withDayInLieu)
    .map(withNamedReason)
    .map(withPaddedNumbers);
}
