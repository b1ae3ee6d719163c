import { listBranchClosings } from '@prumo/core/contracts/branches/branches';
import { screenIcons } from '../../../constants/screen-icons';
import { useMember } from '../../../hooks/useMember';
import { PageLink } from '../../navigation/PageLink';

/** Only for someone who has several companies. */
export function BranchClosingsButton({ month }: { month: string }) {
  const { profile, can } = useMember();
  if (profile.companies.length < 2 || !can(listBranchClosings.access)) return null;
  return <PageLink to="BranchClosings" params={{ month }} icon={screenIcons.Company} />;
}
