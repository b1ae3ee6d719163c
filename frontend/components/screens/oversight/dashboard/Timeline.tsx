import { listPresence, type MemberPresence } from '@prumo/core/contracts/oversight/oversight';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { TOUCH_TARGET } from '../../../../constants/theme';
import { useTeamList } from '../../../../hooks/oversight/useTeamList';
import { useAppTheme } from '../../../../hooks/useAppTheme';
import { useLayout } from '../../../../hooks/useLayout';
import { useScreens } from '../../../../hooks/useScreens';
import { useTexts } from '../../../../hooks/useTexts';
import { dashboardTexts } from '../../../../locales/oversight/dashboard';
import { Card } from '../../../common/Card';
import { Heading, Text } from '../../../common/Text';
import { Touchable } from '../../../common/Touchable';
import { Row, Stack } from '../../../layouts/Stack';
import { Loaded } from '../../../layouts/States';
import { MoreButton } from '../../../lists/MoreButton';
import { PresenceTag } from '../PresenceTag';
import { AxisLabels, axisOf, TimelineBar, TimelineLegend, type Axis } from './TimelineBar';

const PEOPLE_PER_PAGE = 20;

/** The label is beside the bar where there is room, and above it elsewhere. */
function Line({ label, children }: { label?: ReactNode; children: ReactNode }) {
  const { roomy } = useLayout();
  return (
    <Stack
      gap={4}
      style={[
        { paddingHorizontal: 16, paddingVertical: 8 },
        roomy && { flexDirection: 'row', alignItems: 'center', gap: 16 },
      ]}
    >
      <Row wrap justify="space-between" style={roomy && { width: '32%' }}>
        {label}
      </Row>
      <View style={roomy && { flex: 1 }}>{children}</View>
    </Stack>
  );
}

function PersonLine({ member, axis }: { member: MemberPresence; axis: Axis }) {
  const screens = useScreens();
  const borderColor = useAppTheme().colors.outlineVariant;
  const { employeeId, employeeName, date, state } = member;
  return (
    <Touchable
      onPress={() => screens.navigate('Day', { employeeId, date })}
      style={{ minHeight: TOUCH_TARGET, justifyContent: 'center', borderTopWidth: 1, borderColor }}
    >
      <Line
        label={
          <>
            <Text bold>{employeeName}</Text>
            <PresenceTag state={state} />
          </>
        }
      >
        <TimelineBar member={member} axis={axis} />
      </Line>
    </Touchable>
  );
}

/** Each person's plan and work today, on one axis with the present marked. */
export function Timeline({ asOf }: { asOf: string }) {
  const t = useTexts(dashboardTexts);
  const { roomy } = useLayout();
  const { list } = useTeamList(listPresence, { limit: PEOPLE_PER_PAGE });
  const axis = axisOf(list.data ?? [], Date.parse(asOf), roomy ? 5 : 2);
  return (
    <Stack gap={8}>
      <Row wrap gap={16}>
        <Heading style={{ flexGrow: 1 }}>{t('timeline')}</Heading>
        <Row wrap gap={16}>
          <TimelineLegend />
        </Row>
      </Row>
      <Loaded query={list}>
        {(members) => (
          <Card style={{ padding: 0, gap: 0, overflow: 'hidden' }}>
            <Line>
              <AxisLabels axis={axis} />
            </Line>
            {members.map((member) => (
              <PersonLine key={member.employeeId} member={member} axis={axis} />
            ))}
          </Card>
        )}
      </Loaded>
      <MoreButton list={list} label={t('morePeople')} />
    </Stack>
  );
}
