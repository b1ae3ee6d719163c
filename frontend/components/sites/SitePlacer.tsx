import crosshairs from '@iconify-icons/mdi/crosshairs-gps';
import { DEFAULT_RADIUS_M, siteFields } from '@prumo/core/contracts/sites/sites';
import type { Coordinates } from '@prumo/core/rules/punches/geofence';
import { useState, type ReactNode } from 'react';
import { useCurrentSite } from '../../hooks/sites/useCurrentSite';
import { useSites } from '../../hooks/sites/useSites';
import { useFormat } from '../../hooks/useFormat';
import { useMapboxToken } from '../../hooks/useMapboxToken';
import { useTexts } from '../../hooks/useTexts';
import { siteTexts } from '../../locales/sites/sites';
import { Button } from '../common/Button';
import { Callout } from '../common/Callout';
import { TextInput } from '../inputs/TextInput';
import { Grid } from '../layouts/Grid';
import { Row } from '../layouts/Stack';
import { coordinatesIn } from '../maps/geometry';
import { SiteMap } from './SiteMap';

interface Props {
  /** As far as it has been typed. */
  typed: Record<'lat' | 'lng' | 'radiusM', number | null | undefined>;
  /** Of the site that is being edited, which is no landmark for itself. */
  siteId?: string;
  onMove: (to: Coordinates) => void;
  /** The form's fields for the latitude, longitude and radius. */
  children: ReactNode;
  actions?: ReactNode;
}

const placed = siteFields
  .pick({ lat: true, lng: true })
  .extend({ radiusM: siteFields.shape.radiusM.catch(DEFAULT_RADIUS_M) });

/** To about ten centimetres. */
const rounded = (degrees: number) => Number(degrees.toFixed(6));

/** Every way of saying where a site is: standing in it, a map app's link, the map, and typing. */
export function SitePlacer({ typed, siteId, onMove, children, actions }: Props) {
  const t = useTexts(siteTexts);
  const format = useFormat();
  const others = useSites().filter(({ id }) => id !== siteId);
  const hasStreets = Boolean(useMapboxToken());
  const site = placed.safeParse(typed).data;
  const [pasted, setPasted] = useState('');
  const [jumps, setJumps] = useState(0);

  const moveTo = ({ lat, lng }: Coordinates) => onMove({ lat: rounded(lat), lng: rounded(lng) });

  /** The map starts again, close to the site. */
  function jumpTo(position: Coordinates) {
    moveTo(position);
    setJumps((count) => count + 1);
  }

  function paste(text: string) {
    setPasted(text);
    const position = coordinatesIn(text);
    if (position) jumpTo(position);
  }

  const here = useCurrentSite(jumpTo);
  const doubtM = here.data && rounded(here.data.lat) === site?.lat ? (here.data.accuracyM ?? 0) : 0;
  return (
    <>
      <Row wrap>
        <Button
          mode="tonal"
          icon={crosshairs}
          label={t('usePosition')}
          busy={here.isPending}
          onPress={here.mutate}
        />
        {actions}
      </Row>
      {here.isError && <Callout tone="danger" text={t('noPosition')} />}
      {site && doubtM > site.radiusM / 2 && (
        <Callout tone="warning" text={t('roughPosition', { metres: format.number(doubtM) })} />
      )}
      <TextInput
        label={t('paste')}
        hint={t('pasteHint')}
        error={pasted && !coordinatesIn(pasted) ? t('nothingPasted') : undefined}
        autoCapitalize="none"
        autoCorrect={false}
        value={pasted}
        onChange={paste}
      />
      <Grid minColumnWidth={130}>{children}</Grid>
      {(site !== undefined || others.length > 0 || hasStreets) && (
        <SiteMap key={jumps} site={site} others={others} onMove={moveTo} />
      )}
    </>
  );
}
