import crosshairs from '@iconify-icons/mdi/crosshairs-gps';
import { DEFAULT_RADIUS_M } from '@prumo/core/contracts/schedules/shifts';
import type { Coordinates } from '@prumo/core/rules/punches/geofence';
import { useWatch } from 'react-hook-form';
import { useCurrentSite } from '../../../../hooks/schedules/useCurrentSite';
import { useFormat } from '../../../../hooks/useFormat';
import { useTexts } from '../../../../hooks/useTexts';
import { shiftTexts } from '../../../../locales/schedules/shifts';
import { Button } from '../../../common/Button';
import { Callout } from '../../../common/Callout';
import { Text } from '../../../common/Text';
import { NumberField } from '../../../forms/fields';
import { FormSection } from '../../../layouts/FormSection';
import { Grid } from '../../../layouts/Grid';
import { Row } from '../../../layouts/Stack';
import type { ShiftForm } from './shift-form';

export function SiteFields({ form }: { form: ShiftForm }) {
  const t = useTexts(shiftTexts);
  const format = useFormat();
  const [lat, lng, radiusM] = useWatch({
    control: form.control,
    name: ['siteLat', 'siteLng', 'radiusM'],
  });

  function moveTo(site: Coordinates | null) {
    form.setValue('siteLat', site && site.lat, { shouldDirty: true });
    form.setValue('siteLng', site && site.lng, { shouldDirty: true });
    form.clearErrors(['siteLat', 'siteLng']);
  }
  const here = useCurrentSite(moveTo);
  const doubtM = here.data?.lat === lat ? (here.data?.accuracyM ?? 0) : 0;

  return (
    <FormSection legend={t('site')}>
      <Text tone="neutral">{t('siteHint')}</Text>
      <Grid minColumnWidth={130}>
        <NumberField form={form} name="siteLat" inputMode="text" label={t('siteLat')} />
        <NumberField form={form} name="siteLng" inputMode="text" label={t('siteLng')} />
        <NumberField form={form} name="radiusM" unit="m" label={t('radiusM')} />
      </Grid>
      {here.isError && <Callout tone="danger" text={t('noPosition')} />}
      {doubtM > (radiusM ?? DEFAULT_RADIUS_M) / 2 && (
        <Callout tone="warning" text={t('roughPosition', { metres: format.number(doubtM) })} />
      )}
      <Row wrap>
        <Button
          mode="tonal"
          icon={crosshairs}
          label={t('usePosition')}
          busy={here.isPending}
          onPress={here.mutate}
        />
        {(lat ?? lng) != null && (
          <Button mode="text" label={t('removeSite')} onPress={() => moveTo(null)} />
        )}
      </Row>
    </FormSection>
  );
}
