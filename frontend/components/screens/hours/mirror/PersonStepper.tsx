import chevronLeft from '@iconify-icons/mdi/chevron-left';
import chevronRight from '@iconify-icons/mdi/chevron-right';
import { View } from 'react-native';
import { useNeighbours } from '../../../../hooks/hours/useMirror';
import { useLayout } from '../../../../hooks/useLayout';
import { useParams, useScreens } from '../../../../hooks/useScreens';
import { useTexts } from '../../../../hooks/useTexts';
import { mirrorTexts } from '../../../../locales/hours/mirror';
import { FilterRow } from '../../../choices/FilterRow';
import { TeamFilter } from '../../../choices/TeamFilter';
import { IconButton } from '../../../common/Button';
import { PersonPicker } from '../../../hours/PersonPicker';
import { Row } from '../../../layouts/Stack';

const steps = [
  { to: 'previousId', icon: chevronLeft, label: 'previousPerson' },
  { to: 'nextId', icon: chevronRight, label: 'nextPerson' },
] as const;

/** The arrows come before the name, so that they stay under the pointer whatever its length. */
export function PersonStepper({ employeeId }: { employeeId: string }) {
  const t = useTexts(mirrorTexts);
  const screens = useScreens();
  const { month } = useParams<'Mirror'>();
  const { wide } = useLayout();
  const { data } = useNeighbours(employeeId);
  const turnToTeam = (teamId: string) =>
    screens.navigate('TeamMirrors', { month, teamId: teamId || undefined });
  return (
    <View style={wide ? { maxWidth: '100%' } : { width: '100%' }}>
      <FilterRow>
        <Row gap={0}>
          {steps.map(({ to, icon, label }) => (
            <IconButton
              key={to}
              repeats
              tone="primary"
              icon={icon}
              label={t(label)}
              disabled={data?.[to] === null}
              onPress={() => data?.[to] && screens.setParams({ employeeId: data[to] })}
            />
          ))}
        </Row>
        <PersonPicker employeeId={employeeId} />
        <TeamFilter onChange={turnToTeam} />
      </FilterRow>
    </View>
  );
}
