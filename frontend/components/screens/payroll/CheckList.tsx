import { getPayrollCheck, type PayrollCheck } from '@prumo/core/contracts/payroll/check';
import { useState, type ReactNode } from 'react';
import { FlatList } from 'react-native';
import { useApiQuery } from '../../../hooks/api/useApi';
import { useTexts } from '../../../hooks/useTexts';
import { payrollTexts } from '../../../locales/payroll/payroll';
import { Button } from '../../common/Button';
import { Heading, Text } from '../../common/Text';
import { Grid } from '../../layouts/Grid';
import { Row, Stack } from '../../layouts/Stack';
import { Loaded } from '../../layouts/States';
import { RecordCard } from '../../lists/RecordCard';
import { Dialog } from '../../modals/Dialog';

export const SHOWN_AT_FIRST = 4;

interface Props<Item> {
  title: string;
  hint: string;
  totals: PayrollCheck;
  itemsOf: (totals: PayrollCheck) => Item[];
  /** Of the whole list, since `totals` holds only its start. */
  count: number;
  keyOf: (item: Item) => string;
  onOpen: (item: Item) => void;
  children: (item: Item) => ReactNode;
}

/** Things about people to look at before sending the file: the first few, and all in a dialog. */
export function CheckList<Item extends { name: string }>(props: Props<Item>) {
  const { title, hint, totals, itemsOf, count, keyOf, onOpen, children } = props;
  const t = useTexts(payrollTexts);
  const [showingAll, setShowingAll] = useState(false);
  const query = { month: totals.month, teamId: totals.teamId };
  const whole = useApiQuery(getPayrollCheck, { query }, { enabled: showingAll });

  const cardOf = (item: Item) => (
    <RecordCard
      key={keyOf(item)}
      title={item.name}
      onPress={() => {
        setShowingAll(false);
        onOpen(item);
      }}
    >
      {children(item)}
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
            {hint}
          </Text>
        </Stack>
        {count > SHOWN_AT_FIRST && (
          <Button mode="text" label={t('seeAll')} onPress={() => setShowingAll(true)} />
        )}
      </Row>
      <Grid minColumnWidth={320} gap={8}>
        {itemsOf(totals).map(cardOf)}
      </Grid>
      {showingAll && (
        <Dialog bare title={title} onClose={() => setShowingAll(false)}>
          <Loaded query={whole}>
            {(data) => (
              <FlatList
                data={itemsOf(data)}
                keyExtractor={keyOf}
                renderItem={({ item }) => cardOf(item)}
                contentContainerStyle={{ gap: 8, paddingHorizontal: 20, paddingVertical: 4 }}
              />
            )}
          </Loaded>
        </Dialog>
      )}
    </Stack>
  );
}
