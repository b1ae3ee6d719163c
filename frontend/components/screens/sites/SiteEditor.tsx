import { DEFAULT_RADIUS_M, siteEndpoints, siteFields } from '@prumo/core/contracts/sites/sites';
import type { Coordinates } from '@prumo/core/rules/punches/geofence';
import { useWatch } from 'react-hook-form';
import type * as z from 'zod';
import type { SchemaForm } from '../../../hooks/useSchemaForm';
import { useTexts } from '../../../hooks/useTexts';
import { siteTexts } from '../../../locales/sites/sites';
import { Text } from '../../common/Text';
import { NumberField, TextField } from '../../forms/fields';
import { RecordEditor } from '../../forms/RecordEditor';
import { FormSection } from '../../layouts/FormSection';
import { SitePlacer } from '../../sites/SitePlacer';

type SiteForm = SchemaForm<z.input<typeof siteFields>, z.output<typeof siteFields>>;

function Fields({ form, siteId }: { form: SiteForm; siteId: string | undefined }) {
  const t = useTexts(siteTexts);
  const [lat, lng, radiusM] = useWatch({ control: form.control, name: ['lat', 'lng', 'radiusM'] });

  function moveTo(position: Coordinates) {
    form.setValue('lat', position.lat, { shouldDirty: true });
    form.setValue('lng', position.lng, { shouldDirty: true });
    form.clearErrors(['lat', 'lng']);
  }

  return (
    <>
      <TextField form={form} name="name" label={t('name')} hint={t('nameHint')} />
      <FormSection legend={t('where')}>
        {siteId && <Text tone="neutral">{t('movingHint')}</Text>}
        <SitePlacer typed={{ lat, lng, radiusM }} siteId={siteId} onMove={moveTo}>
          <NumberField form={form} name="lat" inputMode="text" label={t('lat')} />
          <NumberField form={form} name="lng" inputMode="text" label={t('lng')} />
          <NumberField form={form} name="radiusM" unit="m" label={t('radiusM')} />
        </SitePlacer>
      </FormSection>
    </>
  );
}

export const SiteEditor = () => (
  <RecordEditor
    endpoints={siteEndpoints}
    schema={siteFields}
    newTitle={useTexts(siteTexts)('add')}
    valuesOf={(site) => site ?? { name: '', radiusM: DEFAULT_RADIUS_M }}
  >
    {(form, site) => <Fields form={form} siteId={site?.id} />}
  </RecordEditor>
);
