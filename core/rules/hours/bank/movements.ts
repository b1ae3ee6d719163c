import { sumBy } from 'es-toolkit/math/sumBy';
import type { LocalDate, Minutes } from '../../../time/units';
import { percentsIn } from '../rates';
import type { OvertimePart } from '../settled-day';

/** A debt is cleared by taking it from pay, or by letting it go. */
export const debtOrigins = ['deduction', 'forgiveness'] as const;
/** What an admin can post. An `opening` balance is what a previous system handed over. */
export const postedOrigins = ['adjustment', 'opening', 'payout', ...debtOrigins] as const;
/** A `transfer` takes credit or debt out of one branch's bank, or brings it into another's. */
export const entryOrigins = [...postedOrigins, 'transfer'] as const;
export const bankOrigins = ['daily', ...entryOrigins] as const;
export type BankOrigin = (typeof bankOrigins)[number];

export const clearsDebt = (origin: BankOrigin): boolean =>
  debtOrigins.some((each) => each === origin);

/** Minutes of credit, with what they are worth if they come to be paid. */
export interface RatedCredit {
  minutes: Minutes;
  percent: number;
  /** The minutes of credit that each worked minute earned. */
  factor: number;
  /** Earned on a holiday or rest day, for which the law wants another day off or double pay. */
  restDay: boolean;
}

/** The credit that a day's overtime brings. */
export const creditsOf = (overtime: readonly OvertimePart[]): RatedCredit[] =>
  overtime
    .filter(({ bankMin }) => bankMin > 0)
    .map(({ bankMin: minutes, percent, factor, day }) => ({
      minutes,
      percent,
      factor,
      restDay: day === 'rest' || day === 'holiday',
    }));

/** One day's movement, or one posted entry. */
export interface BankMovement {
  date: LocalDate;
  origin: BankOrigin;
  /** What it does to the balance. */
  minutes: Minutes;
  /** The credit that it brings or, for a payout or a transfer out, that it takes. Each is positive. */
  rates: RatedCredit[];
  /** The first date on which its credit is due for payout. */
  expiresOn: LocalDate | null;
  /** It may set holiday and rest-day credit against missed time. */
  offsetsRestCredit: boolean;
}

/** What decides a movement's worth, beside its minutes. */
export type BankTerms = Pick<BankMovement, 'rates' | 'expiresOn' | 'offsetsRestCredit'>;

export interface MinutesAtRate {
  percent: number;
  minutes: Minutes;
}

/** What payroll pays for some credit: the minutes as worked, so that no premium is applied twice. */
export const payFor = (credits: readonly RatedCredit[]): MinutesAtRate[] =>
  percentsIn(credits).map((percent) => ({
    percent,
    minutes: Math.round(
      sumBy(credits, (credit) => (credit.percent === percent ? credit.minutes / credit.factor : 0)),
    ),
  }));
