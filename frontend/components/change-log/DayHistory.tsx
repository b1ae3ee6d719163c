import { listDayHistory } from '@prumo/core/contracts/change-log/change-log';
import { useApiQuery } from '../../hooks/api/useApi';
import { useTexts } from '../../hooks/useTexts';
import { changeTexts } from '../../locales/change-log/change-log';
import { Heading, Text } from '../common/Text';
import { Stack } from '../layouts/Stack';
import { Loaded } from '../layouts/States';
import { ChangeCard } from './ChangeCard';

export function DayHistory({ employeeId, date }: { employeeId: string; date: string }) {
  const t = useTexts(changeTexts);
  const history = useApiQuery(listDayHistory, {
    params: { id: employeeId },
    query: { date, limit: 500 },
  });
  return (
    <Stack gap={8}>
      <Heading>{t('dayHistory')}</Heading>
      <Loaded query={history}>
        {({ items }) =>
          items.length > 0 ? (
            items.map((entry) => <ChangeCard key={entry.id} entry={entry} ofDay />)
          ) : (
            <Text tone="neutral">{t('noDayHistory')}</Text>
          )
        }
      </Loaded>
    </Stack>
  );
}
