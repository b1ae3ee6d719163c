import type { Profile } from '@prumo/core/contracts/auth/auth';
import { reachOf, type Action } from '@prumo/core/rules/access';
import { createContext, useContext } from 'react';

type Member = NonNullable<Profile['membership']> & { profile: Profile };

export const MemberContext = createContext<Member | null>(null);

/** Who is signed in, on any screen behind the drawer. */
export function useMember() {
  const member = useContext(MemberContext);
  if (!member) throw new Error('This screen needs a signed-in member');
  const company = member.profile.companies.find(({ id }) => id === member.companyId);
  return {
    ...member,
    branchName: company?.nickname ?? member.companyName,
    can: (action: Action) => reachOf(member.role, action) !== undefined,
  };
}
