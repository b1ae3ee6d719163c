import {
  publishRoster,
  type Roster,
  type RosterPerson,
} from '@prumo/core/contracts/rosters/rosters';
import { dayAndMonth } from '@prumo/core/time/calendar';
import { useApiMutation, useRefreshAll } from '../../../../hooks/api/useApi';
import { useTexts } from '../../../../hooks/useTexts';
import { rosterTexts } from '../../../../locales/rosters/roster';
import { notify } from '../../../../stores/notices';
import { Text } from '../../../common/Text';
import { Stack } from '../../../layouts/Stack';
import { ConfirmDialog } from '../../../modals/ConfirmDialog';
import { Findings } from '../Findings';

function PersonChanges({ name, days }: RosterPerson) {
  const t = useTexts(rosterTexts);
  const parts = [
    ['newDaysOff', days.filter(({ kind }) => kind !== 'work')],
    ['newWork', days.filter(({ kind, plan }) => kind === 'work' && !plan.extra)],
    ['newExtra', days.filter(({ plan }) => plan.extra)],
  ] as const;
  const texts = parts.flatMap(([key, some]) =>
    some.length > 0 ? t(key, { days: some.map(({ date }) => dayAndMonth(date)).join(', ') }) : [],
  );
  return (
    <Stack gap={0}>
      <Text bold>{name}</Text>
      <Text tone="neutral">{texts.join(' · ')}</Text>
    </Stack>
  );
}

export function PublishDialog({ roster, onClose }: { roster: Roster; onClose: () => void }) {
  const t = useTexts(rosterTexts);
  const { mutateAsync } = useApiMutation(publishRoster);
  const onError = useRefreshAll();
  const { teamId, month, version } = roster;
  const changed = roster.people
    .map((person) => ({ ...person, days: person.days.filter((day) => day.published) }))
    .filter(({ days }) => days.length > 0);
  async function publish() {
    await mutateAsync({ params: { teamId, month }, body: { version } }, { onError });
    notify(t('published'));
  }
  return (
    <ConfirmDialog
      title={t('publishTitle')}
      text={t('publishText', { count: changed.length })}
      confirmLabel={t('publish')}
      onConfirm={publish}
      onClose={onClose}
    >
      <Findings roster={roster} />
      {changed.map((person) => (
        <PersonChanges key={person.employeeId} {...person} />
      ))}
    </ConfirmDialog>
  );
}
