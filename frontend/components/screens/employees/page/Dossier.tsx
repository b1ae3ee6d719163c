import type { Employee } from '@prumo/core/contracts/employees/employees';
import { downloadDossier } from '@prumo/core/contracts/inspection/dossier';
import { earlierOf, laterOf } from '@prumo/core/time/calendar';
import { rangeRight } from 'es-toolkit/math/rangeRight';
import { useState } from 'react';
import { useDownload } from '../../../../hooks/api/useDownload';
import { useCurrentDate } from '../../../../hooks/time/useCurrentDate';
import { useTexts } from '../../../../hooks/useTexts';
import { commonTexts } from '../../../../locales/common';
import { dossierTexts } from '../../../../locales/inspection/dossier';
import { explainError } from '../../../../services/api/explain-error';
import { Select } from '../../../choices/Select';
import { Button } from '../../../common/Button';
import { Text } from '../../../common/Text';
import { Explained } from '../../../layouts/Explained';
import { FormSection } from '../../../layouts/FormSection';
import { Grid } from '../../../layouts/Grid';
import { Dialog } from '../../../modals/Dialog';

function DossierDialog({ person, onClose }: { person: Employee; onClose: () => void }) {
  const t = useTexts(dossierTexts);
  const download = useDownload(downloadDossier, { showsError: true });
  const all = { first: person.hiredOn.slice(0, 4), last: useCurrentDate().slice(0, 4) };
  const [{ first, last }, setYears] = useState(all);
  const options = rangeRight(Number(all.first), Number(all.last) + 1)
    .map(String)
    .map((year) => ({ value: year, label: year }));
  const query = { from: `${first}-01-01`, to: `${last}-12-31` };
  return (
    <Dialog
      title={t('legend')}
      action={{
        label: t('download'),
        busy: download.busy,
        onPress: () => download.start({ params: { id: person.id }, query }),
      }}
      failure={download.error ? explainError(download.error) : undefined}
      closeLabel={useTexts(commonTexts)('close')}
      onClose={onClose}
    >
      <Text tone="neutral">{t('privacy')}</Text>
      <Grid minColumnWidth={130}>
        <Select
          label={t('firstYear')}
          value={first}
          options={options}
          onChange={(year) => setYears({ first: year, last: laterOf(year, last) })}
        />
        <Select
          label={t('lastYear')}
          value={last}
          options={options}
          onChange={(year) => setYears({ first: earlierOf(year, first), last: year })}
        />
      </Grid>
    </Dialog>
  );
}

export function Dossier({ person }: { person: Employee }) {
  const t = useTexts(dossierTexts);
  const [open, setOpen] = useState(false);
  if (person.hiredOn > useCurrentDate()) return null;
  return (
    <FormSection legend={t('legend')}>
      <Explained text={t('about')}>
        <Button mode="outlined" label={t('make')} onPress={() => setOpen(true)} />
      </Explained>
      {open && <DossierDialog person={person} onClose={() => setOpen(false)} />}
    </FormSection>
  );
}
