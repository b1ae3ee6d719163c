import { getSetupCounts, setupLists, type SetupList } from '@prumo/core/contracts/company/setup';
import type { ReactNode } from 'react';
import { screenIcons } from '../../../../constants/screen-icons';
import { useApiQuery } from '../../../../hooks/api/useApi';
import { useAppTheme } from '../../../../hooks/useAppTheme';
import { useMember } from '../../../../hooks/useMember';
import { useScreens } from '../../../../hooks/useScreens';
import { useTexts } from '../../../../hooks/useTexts';
import { setupTexts } from '../../../../locales/company/setup';
import { screenTitles } from '../../../../locales/screen-titles';
import { Avatar } from '../../../common/Avatar';
import { Button } from '../../../common/Button';
import { Card } from '../../../common/Card';
import { Heading, Text } from '../../../common/Text';
import { Grid } from '../../../layouts/Grid';
import { Page } from '../../../layouts/Page';
import { Row } from '../../../layouts/Stack';
import { Loaded } from '../../../layouts/States';
import { RecordCard } from '../../../lists/RecordCard';

type Counts = Record<SetupList, number>;

const listScreens = {
  employees: 'Employees',
  teams: 'Teams',
  positions: 'Positions',
  shifts: 'Shifts',
  holidays: 'Holidays',
  vacations: 'Vacations',
  terminals: 'Terminals',
} as const;

/** What must exist before anyone can punch, in order. */
const steps = [
  { list: 'shifts', screen: 'ShiftEditor' },
  { list: 'teams', screen: 'TeamEditor' },
  { list: 'employees', screen: 'EmployeeEditor' },
] as const;

function NextStep({ counts }: { counts: Counts }) {
  const t = useTexts(setupTexts);
  const screens = useScreens();
  const { colors } = useAppTheme();
  const { branchName } = useMember();
  const index = steps.findIndex(({ list }) => counts[list] === 0);
  const step = steps[index];
  const key = step ? (`step.${listScreens[step.list]}` as const) : 'ready';
  return (
    <Card brand>
      <Text variant="labelLarge" color={colors.onBrandMuted}>
        {step ? t('nextStep', { step: index + 1, steps: steps.length }) : branchName}
      </Text>
      <Heading variant="headlineSmall" color={colors.onBrand}>
        {t(key)}
      </Heading>
      <Text variant="bodyLarge" color={colors.onBrand}>
        {t(`${key}.why`)}
      </Text>
      <Row wrap style={{ marginTop: 8 }}>
        <Button
          mode="tonal"
          label={t(`${key}.action`)}
          onPress={() => screens.navigate(step?.screen ?? 'Dashboard')}
        />
        {step && step.list !== 'shifts' && (
          <Button
            mode="tonal"
            label={t('import')}
            onPress={() => screens.navigate('EmployeeImport')}
          />
        )}
      </Row>
    </Card>
  );
}

export function AdminHome({ team }: { team: ReactNode }) {
  const t = useTexts(setupTexts);
  const titleOf = useTexts(screenTitles);
  const screens = useScreens();
  const query = useApiQuery(getSetupCounts, {});
  const cardsOf = (counts: Counts) => [
    ...setupLists.map((list) => ({
      screen: listScreens[list],
      text: t('count', { count: counts[list] }),
    })),
    { screen: 'Parameters' as const, text: t('parameters') },
  ];
  return (
    <Loaded query={query}>
      {(counts) => (
        <Page>
          <NextStep counts={counts} />
          {team}
          <Heading>{t('lists')}</Heading>
          <Grid minColumnWidth={280}>
            {cardsOf(counts).map(({ screen, text }) => (
              <RecordCard
                key={screen}
                title={titleOf(screen)}
                leading={<Avatar icon={screenIcons[screen]} />}
                onPress={() => screens.navigate(screen)}
              >
                <Text tone="neutral">{text}</Text>
              </RecordCard>
            ))}
          </Grid>
        </Page>
      )}
    </Loaded>
  );
}
