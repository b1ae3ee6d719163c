import { byPayItem, payItems, type PayItem } from './pay-items';

/** 630 minutes are `10.50`, `10.30` or `630.00`. */
export const hourFormats = ['decimal', 'hours_minutes', 'minutes'] as const;
export type HourFormat = (typeof hourFormats)[number];

/** How the customer's payroll system names and counts things. */
export interface PayrollSettings {
  companyCode: string | null;
  hourFormat: HourFormat;
  /** An item that is not `sent` is one that payroll works out for itself. */
  items: Record<PayItem, { code: string | null; sent: boolean }>;
  /** Night hours go as hours of 52 min 30 s, for a payroll that does not convert them. */
  reducedNightHours: boolean;
  /** Lei 605 art. 6 takes the week's paid rest for missing hours too; many agreements do not. */
  latenessLosesRest: boolean;
}

export const defaultPayrollSettings: PayrollSettings = {
  companyCode: null,
  hourFormat: 'decimal',
  items: byPayItem(() => ({ code: null, sent: true })),
  reducedNightHours: false,
  latenessLosesRest: true,
};

export const withoutLeadingZeros = (code: string) => code.replace(/^0+(?=\d)/, '');

/**
 * The items that are sent, those with one code together. Payroll systems keep one entry per code,
 * so a second line would replace the first.
 */
export function itemsByCode({ items }: Pick<PayrollSettings, 'items'>): [PayItem, ...PayItem[]][] {
  const groups = new Map<string, [PayItem, ...PayItem[]]>();
  for (const item of payItems.filter((each) => items[each].sent)) {
    const key = withoutLeadingZeros(items[item].code ?? `no code: ${item}`);
    const group = groups.get(key);
    groups.set(key, group ? [...group, item] : [item]);
  }
  return [...groups.values()];
}
