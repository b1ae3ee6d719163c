import { screenIcons } from '../../constants/screen-icons';
import { useMember } from '../../hooks/useMember';
import { useParams } from '../../hooks/useScreens';
import { PageLink } from '../navigation/PageLink';

/** The way to a first roster, since the menu has none until then. */
export function RosterLink() {
  const { teamId } = useParams<'Dashboard'>();
  if (!useMember().can('hours:change')) return null;
  return <PageLink to="Roster" params={{ teamId }} icon={screenIcons.Roster} />;
}
