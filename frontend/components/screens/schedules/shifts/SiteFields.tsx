import type { Coordinates } from '@prumo/core/rules/punches/geofence';
import { useWatch } from 'react-hook-form';
import { useSites } from '../../../../hooks/sites/useSites';
import { useScreens } from '../../../../hooks/useScreens';
import { useTexts } from '../../../../hooks/useTexts';
import { siteTexts } from '../../../../locales/sites/sites';
import { Button } from '../../../common/Button';
import { Text } from '../../../common/Text';
import { NumberField, RecordsField } from '../../../forms/fields';
import { FormSection } from '../../../layouts/FormSection';
import { Row } from '../../../layouts/Stack';
import { PinMap } from '../../../maps/PinMap';
import { SitePlacer } from '../../../sites/SitePlacer';
import type { ShiftForm } from './shift-form';

/** A shift's first site can be placed right here, so that a single shop never meets the list of sites. */
function NewSite({ form }: { form: ShiftForm }) {
  const t = useTexts(siteTexts);
  const [lat, lng, radiusM] = useWatch({
    control: form.control,
    name: ['siteLat', 'siteLng', 'radiusM'],
  });

  function moveTo(site: Coordinates | null) {
    form.setValue('siteLat', site && site.lat, { shouldDirty: true });
    form.setValue('siteLng', site && site.lng, { shouldDirty: true });
    form.clearErrors(['siteLat', 'siteLng']);
  }

  const remove = <Button mode="text" label={t('remove')} onPress={() => moveTo(null)} />;
  return (
    <SitePlacer
      typed={{ lat, lng, radiusM }}
      onMove={moveTo}
      actions={(lat ?? lng) != null && remove}
    >
      <NumberField form={form} name="siteLat" inputMode="text" label={t('lat')} />
      <NumberField form={form} name="siteLng" inputMode="text" label={t('lng')} />
      <NumberField form={form} name="radiusM" unit="m" label={t('radiusM')} />
    </SitePlacer>
  );
}

export function SiteFields({ form }: { form: ShiftForm }) {
  const t = useTexts(siteTexts);
  const screens = useScreens();
  const sites = useSites();
  const [siteIds = [], lat, lng] = useWatch({
    control: form.control,
    name: ['siteIds', 'siteLat', 'siteLng'],
  });
  const isPlacing = siteIds.length === 0 || (lat ?? lng) != null;
  return (
    <FormSection legend={t('ofShift')}>
      <Text tone="neutral">{t('ofShiftHint')}</Text>
      {sites.length + siteIds.length > 0 && (
        <RecordsField
          form={form}
          name="siteIds"
          kind="site"
          label={t('sites')}
          hint={t(isPlacing ? 'orPlaceOne' : 'anyOfThem')}
        />
      )}
      {isPlacing ? (
        <NewSite form={form} />
      ) : (
        <>
          <PinMap
            pins={[]}
            sites={siteIds.flatMap((id) => sites.filter((site) => site.id === id))}
          />
          <Row>
            <Button mode="tonal" label={t('manage')} onPress={() => screens.navigate('Sites')} />
          </Row>
        </>
      )}
    </FormSection>
  );
}
