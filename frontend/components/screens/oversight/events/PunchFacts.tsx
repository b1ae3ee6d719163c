import type { Punch } from '@prumo/core/contracts/punches/punches';
import { Image } from 'react-native';
import { radii } from '../../../../constants/theme';
import { useAppTheme } from '../../../../hooks/useAppTheme';
import { useDistance } from '../../../../hooks/useDistance';
import { useFormat } from '../../../../hooks/useFormat';
import { useLayout } from '../../../../hooks/useLayout';
import { useTexts } from '../../../../hooks/useTexts';
import { punchEventTexts } from '../../../../locales/punches/punch-events';
import { eventTexts } from '../../../../locales/oversight/events';
import { LabelledValue } from '../../../common/Fact';
import { Grid } from '../../../layouts/Grid';
import { Stack } from '../../../layouts/Stack';
import { PinMap } from '../../../maps/PinMap';
import { pinsOf } from './pins';

/** The photo, the place and the record's particulars. */
export function PunchFacts({ punch }: { punch: Punch }) {
  const t = useTexts(eventTexts);
  const tMethod = useTexts(punchEventTexts);
  const format = useFormat();
  const distance = useDistance();
  const { colors } = useAppTheme();
  const { photoUrl, employeeName: name, site } = punch;
  const pins = pinsOf(punch, name);
  const height = useLayout().wide ? 220 : 170;
  const facts = [
    [punch.offSite ? 'nearestSite' : 'site', site?.name],
    ['address', punch.address],
    ['distance', punch.distanceM === null ? null : distance(punch.distanceM)],
    ['accuracy', punch.accuracyM === null ? null : distance(punch.accuracyM)],
    ['method', tMethod(`method.${punch.method}`)],
    ['receivedAt', format.dateTime(punch.receivedAt)],
    ['clockSerial', punch.clockSerial],
    ['nsr', (punch.nsr ?? punch.clockNsr)?.toString()],
  ] as const;

  return (
    <>
      {(photoUrl !== null || pins.length > 0) && (
        <Grid minColumnWidth={140}>
          {photoUrl !== null && (
            <Image
              aria-label={t('photoOf', { name })}
              source={{ uri: photoUrl }}
              resizeMode="contain"
              style={{ height, borderRadius: radii.card, backgroundColor: colors.surfaceVariant }}
            />
          )}
          {pins.length > 0 && <PinMap pins={pins} sites={site ? [site] : []} height={height} />}
        </Grid>
      )}
      <Stack gap={6}>
        {facts.map(([fact, value]) =>
          value ? <LabelledValue key={fact} label={t(fact)} value={value} /> : null,
        )}
      </Stack>
    </>
  );
}
