import { screenIcons } from '../../constants/screen-icons';
import { useMember } from '../../hooks/useMember';
import { useParams, useScreens } from '../../hooks/useScreens';
import { useTexts } from '../../hooks/useTexts';
import { screenTitles } from '../../locales/screen-titles';
import { Button } from '../common/Button';

/** The way to a first roster, since the menu has none until then. */
export function RosterLink() {
  const { teamId } = useParams<'Dashboard'>();
  const screens = useScreens();
  const label = useTexts(screenTitles)('Roster');
  if (!useMember().can('hours:change')) return null;
  return (
    <Button
      mode="text"
      icon={screenIcons.Roster}
      label={label}
      onPress={() => screens.navigate('Roster', { teamId })}
    />
  );
}
