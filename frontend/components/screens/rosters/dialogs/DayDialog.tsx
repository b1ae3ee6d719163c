import type { Roster, RosterGroup } from '@prumo/core/contracts/rosters/rosters';
import type { LocalDate } from '@prumo/core/time/units';
import { partition } from 'es-toolkit/array/partition';
import { useDayText, useGroupTitle } from '../../../../hooks/rosters/useDayText';
import { useFormat } from '../../../../hooks/useFormat';
import { useTexts } from '../../../../hooks/useTexts';
import { rosterTexts } from '../../../../locales/rosters/roster';
import { Callout } from '../../../common/Callout';
import { LabelledValue } from '../../../common/Fact';
import { Tag } from '../../../common/Tag';
import { Text } from '../../../common/Text';
import { Row, Stack } from '../../../layouts/Stack';
import { Dialog } from '../../../modals/Dialog';
import { CoverButton } from '../../../rosters/CoverButton';

interface Props {
  roster: Roster;
  date: LocalDate;
  onClose: () => void;
}

function GroupDay({ roster, date, group, onClose }: Props & { group: RosterGroup }) {
  const t = useTexts(rosterTexts);
  const dayText = useDayText();
  const title = useGroupTitle(roster)(group);
  const { planned = 0, needed = 0, shortage } = group.days.find((day) => day.date === date) ?? {};
  const people = roster.people
    .filter(({ groupId }) => groupId === group.positionId)
    .flatMap(({ days, ...person }) =>
      days.flatMap((day) => (day.date === date ? { ...person, day } : [])),
    );
  const [due, off] = partition(
    people,
    ({ day }) => day.kind === 'work' || Boolean(day.plan.onCall),
  );
  return (
    <Stack gap={6}>
      <Row wrap justify="space-between">
        <Text variant="titleSmall" tone="primary">
          {title}
        </Text>
        {needed > 0 && (
          <Tag
            tone={planned < needed ? 'danger' : 'success'}
            label={t('headcount', { planned, needed })}
          />
        )}
      </Row>
      {shortage && (
        <Callout tone="warning" text={t(`cause.${shortage.cause}`, shortage)}>
          {people.some(({ day }) => day.published) ? (
            <Text tone="neutral">{t('coverNeedsPublishing')}</Text>
          ) : (
            <CoverButton
              onLeave={onClose}
              gap={{ date, teamId: roster.teamId, positionId: group.positionId ?? undefined }}
            />
          )}
        </Callout>
      )}
      {due.map(({ employeeId, name, day }) => (
        <LabelledValue key={employeeId} label={name} value={dayText(day)} />
      ))}
      {off.length > 0 && (
        <Text variant="bodySmall" tone="neutral">
          {t('offToday', { names: off.map(({ name }) => name).join(', ') })}
        </Text>
      )}
    </Stack>
  );
}

/** Who works on one day. */
export function DayDialog(props: Props) {
  const { roster, date, onClose } = props;
  return (
    <Dialog title={useFormat().longDate(date)} onClose={onClose}>
      <Callout text={roster.holidays[date]} />
      {roster.groups.map((group) => (
        <GroupDay key={group.positionId} {...props} group={group} />
      ))}
    </Dialog>
  );
}
