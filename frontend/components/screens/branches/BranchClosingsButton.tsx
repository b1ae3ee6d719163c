import { listBranchClosings } from '@prumo/core/contracts/branches/branches';
import { screenIcons } from '../../../constants/screen-icons';
import { useMember } from '../../../hooks/useMember';
import { useScreens } from '../../../hooks/useScreens';
import { useTexts } from '../../../hooks/useTexts';
import { screenTitles } from '../../../locales/screen-titles';
import { Button } from '../../common/Button';

/** Only for someone who has several companies. */
export function BranchClosingsButton({ month }: { month: string }) {
  const titleOf = useTexts(screenTitles);
  const screens = useScreens();
  const { profile, can } = useMember();
  if (profile.companies.length < 2 || !can(listBranchClosings.access)) return null;
  return (
    <Button
      mode="text"
      icon={screenIcons.Company}
      label={titleOf('BranchClosings')}
      onPress={() => screens.navigate('BranchClosings', { month })}
    />
  );
}
