import { screenIcons } from '../../../../constants/screen-icons';
import { useNeighbours } from '../../../../hooks/hours/useMirror';
import { useParams } from '../../../../hooks/useScreens';
import { useTexts } from '../../../../hooks/useTexts';
import { mirrorTexts } from '../../../../locales/hours/mirror';
import { TeamFilter } from '../../../choices/TeamFilter';
import { PersonPicker } from '../../../hours/PersonPicker';
import { Page } from '../../../layouts/Page';
import { Loaded, PageMessage } from '../../../layouts/States';
import { PersonMirror } from './MirrorScreen';

/** It opens on the first person by name. */
export function TeamMirrorsScreen() {
  const t = useTexts(mirrorTexts);
  const first = useNeighbours();
  const employeeId = useParams<'TeamMirrors'>().employeeId ?? first.data?.nextId;
  if (employeeId) return <PersonMirror employeeId={employeeId} inTeam />;
  return (
    <Loaded query={first}>
      {() => (
        <Page>
          <PageMessage
            icon={screenIcons.TeamMirrors}
            title={t('nobody')}
            text={t('choosePersonHint')}
          >
            <TeamFilter />
            <PersonPicker />
          </PageMessage>
        </Page>
      )}
    </Loaded>
  );
}
