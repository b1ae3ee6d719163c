import type { Today } from '@prumo/core/contracts/hours/today';
import { isFenced, type PunchCircumstances } from '@prumo/core/rules/punches/admission';
import { placeAmong, type Coordinates } from '@prumo/core/rules/punches/geofence';
import { SECOND_MS, type Instant } from '@prumo/core/time/units';
import { localTimeWithSecondsOf } from '@prumo/core/time/zone';
import { useEffect } from 'react';
import { ScrollView } from 'react-native';
import { usePunch } from '../../../hooks/punches/usePunch';
import { useNow } from '../../../hooks/time/useNow';
import { useFormat } from '../../../hooks/useFormat';
import { useLayout } from '../../../hooks/useLayout';
import { useTexts } from '../../../hooks/useTexts';
import { punchTexts } from '../../../locales/punches/punch';
import { explainError, refusalIn } from '../../../services/api/explain-error';
import { deviceClock } from '../../../services/clock/device-clock';
import { Callout } from '../../common/Callout';
import { Text } from '../../common/Text';
import { usePageStyle } from '../../layouts/Page';
import { Stack } from '../../layouts/Stack';
import { CorrectionButton } from '../../sync/CorrectionButton';
import { StorageNotice } from '../../sync/StorageNotice';
import { PlaceFacts } from './PlaceFacts';
import { PreciseLocationPrompt } from './PreciseLocationPrompt';
import { PunchButton } from './PunchButton';
import { Viewfinder } from './Viewfinder';

function LiveClock() {
  const format = useFormat();
  const now = useNow(SECOND_MS);
  return (
    <Stack gap={0} align="center">
      <Text role="timer" bold maxFontSizeMultiplier={1.3} style={{ fontSize: 48, lineHeight: 56 }}>
        {localTimeWithSecondsOf(now, format.zone)}
      </Text>
      <Text variant="bodyLarge" tone="neutral" center>
        {format.longDate(format.dateOf(now))}
      </Text>
    </Stack>
  );
}

function Failure({ error, at }: { error: Error; at: Instant }) {
  const t = useTexts(punchTexts);
  const isRepeat = refusalIn(error)?.code === 'punch_already_recorded';
  return (
    <Callout
      tone="danger"
      title={explainError(error)}
      text={t(isRepeat ? 'waitAMinute' : 'notSaved')}
    >
      <CorrectionButton at={at} />
    </Callout>
  );
}

/** A refusal over the position goes once the person has walked in, or a fix has come. */
function stillHolds(
  error: Error,
  position: Coordinates | null | undefined,
  rules: PunchCircumstances,
) {
  const code = refusalIn(error)?.code;
  if (code === 'location_required') return !position;
  if (code !== 'outside_allowed_area' || !position) return true;
  return isFenced(rules) && placeAmong(rules.sites, position).offSite;
}

interface Props {
  today: Today | undefined;
  rules: PunchCircumstances;
  hasCamera: boolean;
  isPrecise: boolean;
}

export function PunchPanel({ today, rules, hasCamera, isPrecise }: Props) {
  const t = useTexts(punchTexts);
  const { wide } = useLayout();
  const page = usePageStyle('narrow');
  const { place, camera, punch, busy, failure } = usePunch(today);
  useEffect(() => void deviceClock.synchronise(), []);

  return (
    <>
      {/* On a phone the button stays at the bottom, under the thumb. */}
      <ScrollView
        tabIndex={0}
        style={{ flexGrow: wide ? 0 : 1 }}
        contentContainerStyle={[page, { gap: 12, paddingBottom: 4 }]}
      >
        <StorageNotice />
        {!isPrecise && <PreciseLocationPrompt />}
        <LiveClock />
        <Viewfinder
          camera={hasCamera ? camera : null}
          sites={rules.sites}
          position={place.position}
        />
        <PlaceFacts {...place} rules={rules} />
        <Text variant="bodySmall" tone="neutral" center>
          {t('privacyLine')}
        </Text>
      </ScrollView>
      <Stack style={[page, { flexGrow: 0, paddingTop: 12 }]}>
        {failure && stillHolds(failure.error, place.position, rules) && <Failure {...failure} />}
        <PunchButton label={t('record')} busy={busy} onPress={punch} />
      </Stack>
    </>
  );
}
