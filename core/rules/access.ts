export const memberRoles = ['employee', 'manager', 'admin'] as const;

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
const terminals = { terminal: 'company' } as const;
const punchingDevices = { ...oneself, ...terminals, leaver: 'self' } as const;

/** Every route names one of these actions. A role that is not listed is denied. */
const accessTable = {
  'company-rules:read': byRank,
  'setup:read': leaders,
  'setup:write': admins,
  'company:manage': admins,
  'employees:list': leaders,
  'employees:read': byRank,
  'employees:write': admins,
  'own-data:use': oneself,
  'punches:create': punchingDevices,
  'files:upload': punchingDevices,
  'records:read': byRank,
  'hours:change': leaders,
  'bank:post': admins,
  'requests:file': byRank,
  'team:watch': leaders,
  'periods:read': byRank,
  'periods:close': leaders,
  'periods:reopen': admins,
  'periods:sign': oneself,
  'change-log:read': admins,
  'reports:read': leaders,
  'exports:team': leaders,
  'exports:company': admins,
  'terminals:manage': admins,
  'terminals:operate': terminals,
} satisfies Record<string, Grant>;

export type Action = keyof typeof accessTable;

export type RolesAllowed<A extends Action> = keyof (typeof accessTable)[A];

export function reachOf(role: Role, action: Action): Reach | undefined {
  const grant: Grant = accessTable[action];
  return grant[role];
}
