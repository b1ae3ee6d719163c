export const employeeRoles = ['employee', 'manager', 'admin'] as const;

export type EmployeeRole = (typeof employeeRoles)[number];

/** Of someone whom the company does not employ, and of an API key. */
export const outsideRoles = ['accountant', 'admin'] as const;

export const memberRoles = [...employeeRoles, 'accountant'] as const;

export type MemberRole = (typeof memberRoles)[number];

/** A `leaver` is a device that was signed in when its owner's employment ended. */
export type Role = MemberRole | 'terminal' | 'leaver';

/** Whose records an action covers: one's own, those and one's teams' today, or everyone's. */
export type Reach = 'self' | 'team' | 'company';

type Grant = Partial<Record<Role, Reach>>;

const admins = { admin: 'company' } as const;
const leaders = { ...admins, manager: 'team' } as const;
const byRank = { ...leaders, employee: 'self' } as const;
const oneself = { employee: 'self', manager: 'self', admin: 'self' } as const;
const accountants = { accountant: 'company' } as const;
const terminals = { terminal: 'company' } as const;
const punchingDevices = { ...oneself, ...terminals, leaver: 'self' } as const;

/** Every route names one of these actions. A role that is not listed is denied. */
const accessTable = {
  'company-rules:read': { ...byRank, ...accountants },
  'setup:read': leaders,
  'setup:write': admins,
  'company:manage': admins,
  /** Whatever lets someone in: invites, activation codes, keys and terminal credentials. */
  'access:grant': admins,
  'deputies:name': leaders,
  'employees:list': { ...leaders, ...accountants },
  'employees:read': { ...byRank, ...accountants },
  'employees:write': admins,
  'own-data:use': { ...oneself, accountant: 'self' },
  'punches:create': punchingDevices,
  'files:upload': punchingDevices,
  'hours:read': { ...byRank, ...accountants },
  /** What lies behind the hours: photos, positions, documents and people's own words. */
  'records:read': byRank,
  'hours:change': leaders,
  /** It is carried out later, in the name of the member who offered it. */
  'covers:offer': leaders,
  'bank:post': admins,
  'requests:file': byRank,
  'team:watch': leaders,
  'periods:read': { ...byRank, ...accountants },
  'periods:close': leaders,
  'periods:reopen': admins,
  'periods:sign': oneself,
  'change-log:read': admins,
  'reports:read': { ...leaders, ...accountants },
  'exports:team': { ...leaders, ...accountants },
  'exports:company': { ...admins, ...accountants },
  'terminals:manage': admins,
  'terminals:operate': terminals,
} satisfies Record<string, Grant>;

export type Action = keyof typeof accessTable;

export type RolesAllowed<A extends Action> = keyof (typeof accessTable)[A];

export function reachOf(role: Role, action: Action): Reach | undefined {
  const grant: Grant = accessTable[action];
  return grant[role];
}

const inPerson: Action[] = [
  'access:grant',
  'deputies:name',
  'covers:offer',
  'own-data:use',
  'punches:create',
  'periods:sign',
];

/** An API key is nobody's employment, and makes no way in that would outlive it. */
export const isOpenToKeys = (action: Action) => !inPerson.includes(action);
