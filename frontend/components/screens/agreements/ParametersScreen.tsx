import handshake from '@iconify-icons/mdi/handshake-outline';
import { getParameters, type CompanyParameters } from '@prumo/core/contracts/agreements/parameters';
import { FormProvider } from 'react-hook-form';
import { useParametersForm } from '../../../hooks/agreements/useParametersForm';
import { useOpened, type Opened } from '../../../hooks/api/useOpened';
import { useTexts } from '../../../hooks/useTexts';
import { parameterTexts } from '../../../locales/agreements/parameters';
import { Callout } from '../../common/Callout';
import { NumberField } from '../../forms/fields';
import { FormSection } from '../../layouts/FormSection';
import { Grid } from '../../layouts/Grid';
import { Loaded } from '../../layouts/States';
import { PageLink } from '../../navigation/PageLink';
import { EffectDialog } from '../../previews/EffectDialog';
import { RecordTimeline } from '../../timelines/RecordTimeline';
import { EffectiveDateField } from '../schedules/shifts/DatedChange';
import { RulesPage } from './rules/RulesPage';

type ParameterName = Extract<keyof CompanyParameters, Parameters<typeof parameterTexts.t>[0]>;

function ParametersForm({ opened }: { opened: Opened<CompanyParameters> }) {
  const t = useTexts(parameterTexts);
  const { form, question } = useParametersForm(opened);
  const typed = form.watch();
  const bind = (name: ParameterName) => ({ form, name, label: t(name), hint: t(`hint.${name}`) });

  return (
    <FormProvider {...form}>
      <RulesPage
        form={form}
        rules={typed}
        intro={t('intro')}
        actions={<PageLink to="Agreements" icon={handshake} />}
        head={<RecordTimeline of="parameters" />}
      >
        <EffectiveDateField form={form} hint={t('datedHint')} />
        <FormSection legend={t('keeping')}>
          <Grid>
            <NumberField {...bind('closingDay')} />
            <NumberField {...bind('retentionMonths')} unit={t('months')} />
          </Grid>
          {typed.retentionMonths ? (
            <Callout tone="warning" text={t('erasure', { count: typed.retentionMonths })} />
          ) : null}
        </FormSection>
      </RulesPage>
      <EffectDialog question={question} />
    </FormProvider>
  );
}

export function ParametersScreen() {
  const query = useOpened(getParameters, {});
  return <Loaded query={query}>{(opened) => <ParametersForm opened={opened} />}</Loaded>;
}
