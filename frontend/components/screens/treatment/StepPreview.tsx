import { MOST_DAYS_AT_ONCE, takeStep } from '@prumo/core/contracts/treatment/treatment';
import type { DayToTreat, Fix, StepReason } from '@prumo/core/contracts/treatment/treatment';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { usePreview } from '../../../hooks/previews/usePreview';
import { useTexts } from '../../../hooks/useTexts';
import { treatmentTexts } from '../../../locales/treatment/treatment';
import { chosenFixOf } from '../../../services/treatment/steps';
import { Callout } from '../../common/Callout';
import { Text } from '../../common/Text';
import { EffectPreview } from '../../previews/EffectPreview';

interface Props {
  days: DayToTreat[];
  fix: Fix;
  reason: StepReason;
}

export function StepPreview({ days, fix, reason }: Props) {
  const t = useTexts(treatmentTexts);
  const [id] = useState(randomUUID);
  const chosen = days.slice(0, MOST_DAYS_AT_ONCE).map((day) => chosenFixOf({ day, fix }));
  const preview = usePreview(takeStep, { body: { ...reason, id, days: chosen } });
  const refused = preview.data?.refused ?? [];
  const message = [...new Set(refused.map((refusal) => refusal.message))].join(' ');
  return (
    <>
      {chosen.length < days.length && (
        <Text tone="neutral">{t('partPreviewed', { count: chosen.length })}</Text>
      )}
      <Callout tone="warning" text={message && t('leftOut', { count: refused.length, message })} />
      <EffectPreview preview={preview} />
    </>
  );
}
