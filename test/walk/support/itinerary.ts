import { fillAddresses } from '@prumo/dev/server/stops';

export { stopsOf } from '@prumo/dev/server/stops';

const dates = {
  pastDate: '2027-03-04',
  recentDate: '2027-04-02',
  lastMonth: '2027-03',
  thisMonth: '2027-04',
  nextMonth: '2027-05',
};

/** An address is visited only where the company has its record. */
export const addressesOf = (stops, ids) =>
  fillAddresses(stops, { ...dates, ...ids }).filter(([, address]) => !address.includes('{'));

const look = (width, locale, colorScheme, textScale = 1) => ({
  width,
  locale,
  colorScheme,
  textScale,
});

/** For the screens outside the drawer, which each take all of them. */
export const looks = [
  look(360, 'pt-BR', 'light'),
  look(768, 'en-GB', 'dark'),
  look(1366, 'pt-BR', 'light', 2),
];

/** For the many dialogs and steps inside screens: the least room there can be, and a desktop. */
export const extremeLooks = [look(360, 'pt-BR', 'light', 2), look(1366, 'en-GB', 'dark')];

export const tours = [
  { role: 'admin', company: 'busy', ...look(360, 'pt-BR', 'light') },
  { role: 'admin', company: 'busy', ...look(768, 'en-GB', 'light') },
  { role: 'founder', company: 'busy', ...look(1366, 'pt-BR', 'dark', 2) },
  { role: 'founder', company: 'empty', ...look(360, 'en-GB', 'light', 2) },
  { role: 'admin', company: 'empty', ...look(360, 'pt-BR', 'dark') },
  { role: 'manager', company: 'busy', ...look(1366, 'en-GB', 'light') },
  { role: 'accountant', company: 'busy', ...look(360, 'pt-BR', 'light') },
  { role: 'employee', company: 'busy', ...look(360, 'en-GB', 'dark', 2) },
  { role: 'employee', company: 'empty', ...look(1366, 'en-GB', 'light') },
];
