import crosshairs from '@iconify-icons/mdi/crosshairs-gps';
import mapMarkerAlert from '@iconify-icons/mdi/map-marker-alert-outline';
import mapMarkerCheck from '@iconify-icons/mdi/map-marker-check-outline';
import { isFenced, type PunchCircumstances } from '@prumo/core/rules/punches/admission';
import { isLowAccuracy, placeAmong } from '@prumo/core/rules/punches/geofence';
import { useDistance } from '../../../hooks/useDistance';
import { useTexts } from '../../../hooks/useTexts';
import { punchTexts } from '../../../locales/punches/punch';
import type { Position } from '../../../services/devices/location';
import { Avatar } from '../../common/Avatar';
import { Callout } from '../../common/Callout';
import { Card } from '../../common/Card';
import { Text } from '../../common/Text';
import { Row, Stack } from '../../layouts/Stack';
import { coordinatesText } from '../../maps/geometry';

interface Props {
  /** Undefined while it is being read, and null when the device gave none. */
  position: Position | null | undefined;
  address: string | null | undefined;
  rules: PunchCircumstances;
}

/** Where the person is, and what that will mean for the punch. */
export function PlaceFacts({ position, address, rules }: Props) {
  const t = useTexts(punchTexts);
  const distance = useDistance();
  if (position === null) return <Callout tone="warning" text={t('noPosition')} />;
  if (!position) return <Callout tone="neutral" icon={crosshairs} text={t('locating')} />;

  const { accuracyM } = position;
  const { site, distanceM, offSite } = placeAmong(rules.sites, position);
  const isBlocked = offSite && isFenced(rules);
  const consequence = isBlocked ? 'offSiteBlocked' : 'offSiteNoted';
  return (
    <>
      <Card style={{ padding: 12 }}>
        <Row gap={12}>
          <Avatar
            icon={offSite ? mapMarkerAlert : mapMarkerCheck}
            tone={offSite ? 'warning' : 'success'}
          />
          <Stack fill gap={0}>
            <Text variant="titleMedium">
              {distanceM === null
                ? t('located')
                : t(offSite ? 'offSite' : 'onSite', { distance: distance(distanceM) })}
            </Text>
            {site?.name && (
              <Text>
                {offSite && rules.sites.length > 1
                  ? t('nearestSite', { name: site.name })
                  : site.name}
              </Text>
            )}
            <Text tone="neutral">{address ?? coordinatesText(position)}</Text>
            {accuracyM !== null && (
              <Text variant="bodySmall" tone="neutral">
                {t('accuracy', { distance: distance(accuracyM) })}
              </Text>
            )}
          </Stack>
        </Row>
      </Card>
      {site && offSite && (
        <Callout tone="warning" text={t(consequence, { radius: distance(site.radiusM) })} />
      )}
      {isLowAccuracy(accuracyM) && (
        <Callout tone="warning" text={t(isBlocked ? 'lowAccuracyBlocked' : 'lowAccuracy')} />
      )}
    </>
  );
}
