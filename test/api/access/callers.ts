import { isOpenToKeys, reachOf } from '@prumo/core/rules/access';

// Who may make a call. In each case the records belong to `self`, an employee of `ownManager`.

export const admins = ['admin'];
export const theirLeaders = ['ownManager', 'admin'];
export const selfAndLeaders = ['self', ...theirLeaders];

// For calls that name no record, where another company's admin acts on their own company.
export const anyAdmin = ['admin', 'otherCompany'];
export const anyLeader = ['ownManager', 'otherManager', ...anyAdmin];
export const anyPerson = ['self', 'colleague', ...anyLeader];
export const everyone = [...anyPerson, 'terminal', 'nobody'];

export const unnamedCallers = ['accountant', 'accountantKey', 'adminKey'];

/** No case names these three. They reach what the admin does, as far as the access table lets them. */
export function withAccountantAndKeys({ access }, { allowed, notByKey }) {
  if (access === 'public' || !allowed.includes('admin')) return allowed;
  if (access === 'signed-in') return [...allowed, 'accountant'];
  const accountant = reachOf('accountant', access);
  const adminKey = isOpenToKeys(access) && !notByKey;
  const verdicts = { accountant, adminKey, accountantKey: accountant && adminKey };
  return [...allowed, ...Object.keys(verdicts).filter((caller) => verdicts[caller])];
}
