import { isCountedItem, payItemsAmong, type PayItem } from './pay-items';

/** 630 minutes are `10.50`, `10.30` or `630.00`. */
export const hourFormats = ['decimal', 'hours_minutes', 'minutes'] as const;
export type HourFormat = (typeof hourFormats)[number];

interface ItemSetting {
  code: string | null;
  /** An item that is not sent is one that payroll works out for itself. */
  sent: boolean;
}

/** How the customer's payroll system names and counts things. */
export interface PayrollSettings {
  companyCode: string | null;
  hourFormat: HourFormat;
  items: Partial<Record<PayItem, ItemSetting>>;
  /** Night hours go as hours of 52 min 30 s, for a payroll that does not convert them. */
  reducedNightHours: boolean;
}

export const defaultPayrollSettings: PayrollSettings = {
  companyCode: null,
  hourFormat: 'decimal',
  items: {},
  reducedNightHours: false,
};

type WithItems = Pick<PayrollSettings, 'items'>;

/** An item that nobody has set is sent, so that a new rate holds the file up until it has a code. */
export const settingOf = ({ items }: WithItems, item: PayItem): ItemSetting =>
  items[item] ?? { code: null, sent: true };

export const withoutLeadingZeros = (code: string) => code.replace(/^0+(?=\d)/, '');

/**
 * The items that are sent, those with one code together. Payroll systems keep one entry per code,
 * so a second line would replace the first.
 */
export function itemsByCode(
  settings: WithItems,
  items: readonly PayItem[],
  asWritten = (code: string) => code,
): [PayItem, ...PayItem[]][] {
  const groups = new Map<string, [PayItem, ...PayItem[]]>();
  for (const item of items.filter((each) => settingOf(settings, each).sent)) {
    const key = asWritten(settingOf(settings, item).code ?? `no code: ${item}`);
    const group = groups.get(key);
    groups.set(key, group ? [...group, item] : [item]);
  }
  return [...groups.values()];
}

/** The counts of days that share a code with hours in any layout, to which they cannot be added. */
export const countsCodedAsHours = (settings: WithItems): PayItem[] =>
  itemsByCode(settings, payItemsAmong(Object.keys(settings.items)), withoutLeadingZeros)
    .filter((group) => !group.every(isCountedItem))
    .flatMap((group) => group.find(isCountedItem) ?? []);
