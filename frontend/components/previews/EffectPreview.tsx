import type { HoursEffect } from '@prumo/core/contracts/previews/effect';
import { radii } from '../../constants/theme';
import { useAppTheme } from '../../hooks/useAppTheme';
import { useTexts } from '../../hooks/useTexts';
import { commonTexts } from '../../locales/common';
import { effectTexts } from '../../locales/previews/effect';
import { isFinalRefusal } from '../../services/api/errors';
import { explainError } from '../../services/api/explain-error';
import { Button } from '../common/Button';
import { Callout } from '../common/Callout';
import { Text } from '../common/Text';
import { Stack } from '../layouts/Stack';
import { Loading, type Query } from '../layouts/States';
import { ChangedDays } from './ChangedDays';
import { PersonChanges } from './PersonChanges';
import { useShowMore } from '../lists/useShowMore';

interface Props {
  /** Over the days as they would become, such as "If approved". */
  afterTitle?: string;
}

/** Who gains or loses what. Those whose bank loses most come first. */
export function EffectOnHours({ effect, afterTitle }: Props & { effect: HoursEffect }) {
  const t = useTexts(effectTexts);
  const borderColor = useAppTheme().colors.outlineVariant;
  const { days } = effect;
  const people = [...effect.people].sort(
    (a, b) => a.bankMin - b.bankMin || a.balanceMin - b.balanceMin,
  );
  const { shown, moreButton } = useShowMore(people);
  if (people.length + days.length === 0) return <Callout tone="neutral" text={t('nothing')} />;

  const daysShown = days.length > 0;
  const hasHead = daysShown || people.length > 1;
  return (
    <Stack gap={0} style={{ borderWidth: 1, borderColor, borderRadius: radii.field }}>
      <ChangedDays days={days} afterTitle={afterTitle} />
      {people.length > 1 && (
        <Text variant="titleSmall" style={{ padding: 10 }}>
          {t('people', { count: people.length })}
        </Text>
      )}
      {shown.map((person) => (
        <Stack
          key={person.employeeId}
          gap={2}
          style={{ padding: 10, borderTopWidth: hasHead ? 1 : 0, borderColor }}
        >
          {!daysShown && <Text variant="labelLarge">{person.name}</Text>}
          <PersonChanges person={person} daysShown={daysShown} />
          {days.some(({ after }) => after.provisional) && (
            <Text variant="bodySmall" tone="neutral">
              {t('notOver')}
            </Text>
          )}
        </Stack>
      ))}
      {moreButton}
    </Stack>
  );
}

/** The result of `usePreview`: the effect, or why saving would be refused. */
export function EffectPreview({
  preview,
  ...props
}: Props & { preview: Query<{ effect: HoursEffect }> }) {
  const t = useTexts(effectTexts);
  const common = useTexts(commonTexts);
  const { data, error } = preview;
  if (isFinalRefusal(error)) return <Callout tone="warning" text={explainError(error)} />;
  if (data) return <EffectOnHours effect={data.effect} {...props} />;
  if (!error) return <Loading />;
  return (
    <Callout tone="warning" text={t('failed')}>
      <Button mode="text" label={common('retry')} onPress={() => void preview.refetch()} />
    </Callout>
  );
}
