import download from '@iconify-icons/mdi/download-outline';
import {
  exportDifferences,
  type Difference,
  type LateRules,
  type PersonDifferences,
} from '@prumo/core/contracts/agreements/differences';
import { differenceName, OLDER_VERSION_NOTE } from '@prumo/core/rules/agreements/late-rules';
import { isCountedItem } from '@prumo/core/rules/payroll/pay-items';
import { groupBy } from 'es-toolkit/array/groupBy';
import { useDownload } from '../../hooks/api/useDownload';
import { useFormat } from '../../hooks/useFormat';
import { useTexts } from '../../hooks/useTexts';
import { differenceTexts } from '../../locales/agreements/differences';
import { explainError } from '../../services/api/explain-error';
import { useLanguage } from '../../stores/preferences';
import { Button } from '../common/Button';
import { Callout } from '../common/Callout';
import { Card } from '../common/Card';
import { Text } from '../common/Text';
import { Grid } from '../layouts/Grid';
import { Row, Stack } from '../layouts/Stack';
import { Change } from '../previews/PersonChanges';

function DifferenceLines({ month, differences }: { month?: string; differences: Difference[] }) {
  const language = useLanguage();
  const format = useFormat();
  return (
    <Stack gap={2}>
      {month ? (
        <Text variant="labelLarge" tone="primary">
          {format.month(month)}
        </Text>
      ) : null}
      {differences.map(({ item, closed, agreed }) => (
        <Change
          key={item}
          label={differenceName(item, language)}
          by={agreed - closed}
          as={isCountedItem(item) ? 'count' : 'hours'}
        />
      ))}
      {differences.some(({ olderVersion }) => olderVersion) && (
        <Text variant="bodySmall" tone="neutral">
          {OLDER_VERSION_NOTE[language]}
        </Text>
      )}
    </Stack>
  );
}

export const DifferencesCard = ({
  person,
  byMonth = true,
}: {
  person: PersonDifferences;
  byMonth?: boolean;
}) => (
  <Card style={{ gap: 8 }}>
    <Text variant="titleMedium">{person.name}</Text>
    <Grid minColumnWidth={280} gap={16}>
      {Object.entries(groupBy(person.differences, ({ month }) => month)).map(([month, own]) => (
        <DifferenceLines key={month} month={byMonth ? month : undefined} differences={own} />
      ))}
    </Grid>
  </Card>
);

export function DifferenceDownloads({ rules }: { rules: LateRules }) {
  const t = useTexts(differenceTexts);
  const file = useDownload(exportDifferences, { showsError: true });
  return (
    <>
      <Row wrap>
        {(['xlsx', 'csv'] as const).map((format) => (
          <Button
            key={format}
            mode="tonal"
            icon={download}
            label={t(format)}
            busy={file.busy}
            accessibilityLabel={t('download', { format: t(format) })}
            onPress={() => file.start({ body: { ...rules, format } })}
          />
        ))}
      </Row>
      <Callout tone="danger" text={file.error && explainError(file.error)} />
    </>
  );
}
