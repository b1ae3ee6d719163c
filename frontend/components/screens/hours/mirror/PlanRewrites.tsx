import type { Mirror } from '@prumo/core/contracts/hours/mirror';
import { describeRewrites } from '@prumo/core/rules/hours/plan/rewrite-text';
import { useFormat } from '../../../../hooks/useFormat';
import { useTexts } from '../../../../hooks/useTexts';
import { rewriteTexts } from '../../../../locales/hours/plan-rewrites';
import { useLanguage } from '../../../../stores/preferences';
import { Card } from '../../../common/Card';
import { Heading, Text } from '../../../common/Text';
import { Stack } from '../../../layouts/Stack';

/** The days whose plan was changed once they were over. */
export function PlanRewrites({ mirror }: { mirror: Mirror }) {
  const t = useTexts(rewriteTexts);
  const format = useFormat();
  const rewrites = describeRewrites(mirror.planRewrites, useLanguage());
  if (rewrites.length === 0) return null;
  return (
    <Card stripe="warning" style={{ gap: 12 }}>
      <Heading>{t('title')}</Heading>
      {rewrites.map(({ date, dates, before, after, why, authorName, at }) => (
        <Stack key={`${at} ${date} ${before}`} gap={2}>
          <Text bold>{dates.map(format.dayAndMonth).join(', ')}</Text>
          <Text>{t('change', { before, after })}</Text>
          <Text>{why}</Text>
          <Text variant="bodySmall" tone="neutral">
            {t('author', { name: authorName, at: format.dateTime(at) })}
          </Text>
        </Stack>
      ))}
    </Card>
  );
}
