import check from '@iconify-icons/mdi/check';
import clockAlert from '@iconify-icons/mdi/clock-alert-outline';
import type { PayrollTotals } from '@prumo/core/contracts/payroll/payroll';
import { useState } from 'react';
import { FlatList } from 'react-native';
import { useFormat } from '../../../hooks/useFormat';
import { useScreens } from '../../../hooks/useScreens';
import { useTexts } from '../../../hooks/useTexts';
import { payrollTexts } from '../../../locales/payroll/payroll';
import { Button } from '../../common/Button';
import { Tag } from '../../common/Tag';
import { Heading, Text } from '../../common/Text';
import { Grid } from '../../layouts/Grid';
import { Row, Stack } from '../../layouts/Stack';
import { RecordCard } from '../../lists/RecordCard';
import { Dialog } from '../../modals/Dialog';

type Day = PayrollTotals['incompleteDays'][number];

const SHOWN_AT_FIRST = 4;

const keyOf = ({ employeeId, date }: Day) => employeeId + date;

export function IncompleteDays({ days }: { days: Day[] }) {
  const t = useTexts(payrollTexts);
  const format = useFormat();
  const screens = useScreens();
  const [showingAll, setShowingAll] = useState(false);
  const title = t('incomplete', { count: days.length });

  const cardOf = (day: Day) => (
    <RecordCard
      key={keyOf(day)}
      title={day.name}
      onPress={() => {
        setShowingAll(false);
        screens.navigate('Day', { employeeId: day.employeeId, date: day.date });
      }}
    >
      <Text tone="neutral">{format.shortDate(day.date)}</Text>
      {day.acceptedBy ? (
        <Tag icon={check} label={t('acceptedBy', { name: day.acceptedBy })} />
      ) : (
        <Tag tone="warning" icon={clockAlert} label={t('uncorrected')} />
      )}
    </RecordCard>
  );

  return (
    <Stack gap={8}>
      <Row>
        <Stack fill gap={0}>
          <Heading aria-level={3} variant="titleSmall">
            {title}
          </Heading>
          <Text variant="bodySmall" tone="neutral">
            {t('incompleteHint')}
          </Text>
        </Stack>
        {days.length > SHOWN_AT_FIRST && (
          <Button mode="text" label={t('seeAll')} onPress={() => setShowingAll(true)} />
        )}
      </Row>
      <Grid minColumnWidth={320} gap={8}>
        {days.slice(0, SHOWN_AT_FIRST).map(cardOf)}
      </Grid>
      {showingAll && (
        <Dialog bare title={title} onClose={() => setShowingAll(false)}>
          <FlatList
            data={days}
            keyExtractor={keyOf}
            renderItem={({ item }) => cardOf(item)}
            contentContainerStyle={{ gap: 8, paddingHorizontal: 20, paddingVertical: 4 }}
          />
        </Dialog>
      )}
    </Stack>
  );
}
