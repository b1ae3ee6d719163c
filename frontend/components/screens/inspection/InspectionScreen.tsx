import briefcaseCheck from '@iconify-icons/mdi/briefcase-check-outline';
import downloadIcon from '@iconify-icons/mdi/download';
import fileClock from '@iconify-icons/mdi/file-clock-outline';
import filePdf from '@iconify-icons/mdi/file-pdf-box';
import filter from '@iconify-icons/mdi/filter-outline';
import history from '@iconify-icons/mdi/history';
import { screenIcons } from '../../../constants/screen-icons';
import { useInspectionExport } from '../../../hooks/inspection/useInspectionExport';
import { useTexts } from '../../../hooks/useTexts';
import { commonTexts } from '../../../locales/common';
import { inspectionTexts } from '../../../locales/inspection/inspection';
import { explainError } from '../../../services/api/explain-error';
import { FilterChip } from '../../choices/FilterChip';
import { OptionCards } from '../../choices/OptionCards';
import { Button } from '../../common/Button';
import { Callout } from '../../common/Callout';
import { DateField, RecordField } from '../../forms/fields';
import { ActionBar, MainAction } from '../../layouts/ActionBar';
import { FormSection } from '../../layouts/FormSection';
import { Grid } from '../../layouts/Grid';
import { Page } from '../../layouts/Page';
import { Row, Stack } from '../../layouts/Stack';
import { ContentWarnings } from './ContentWarnings';
import { GapsNotice } from './GapsNotice';
import { Progress } from './Progress';

const icons = {
  pack: briefcaseCheck,
  mirrors: filePdf,
  afd: screenIcons.Inspection,
  aej: fileClock,
  extract: filter,
  afd1510: history,
};

type Order = ReturnType<typeof useInspectionExport>;

function PeriodStep({ form, values, ranges, setRange }: Order) {
  const t = useTexts(inspectionTexts);
  return (
    <FormSection step={1} legend={t('period')}>
      <Grid minColumnWidth={150}>
        <DateField form={form} name="from" label={t('from')} />
        <DateField form={form} name="to" label={t('to')} />
      </Grid>
      <Row wrap style={{ rowGap: 0, marginVertical: -6 }}>
        {ranges.map((range) => (
          <FilterChip
            key={range.name}
            label={t(range.name)}
            selected={range.from === values.from && range.to === values.to}
            onPress={() => setRange(range)}
          />
        ))}
      </Row>
    </FormSection>
  );
}

function PeopleStep({ form, values }: Order) {
  const t = useTexts(inspectionTexts);
  const common = useTexts(commonTexts);
  return (
    <FormSection step={3} legend={t('people')}>
      <Grid>
        <RecordField
          form={form}
          name="employeeId"
          kind="employee"
          withInactive
          label={common('employee')}
          noneLabel={t('everyone')}
        />
        {!values.employeeId && (
          <RecordField
            form={form}
            name="teamId"
            kind="team"
            withInactive
            label={common('team')}
            noneLabel={common('allTeams')}
          />
        )}
      </Grid>
    </FormSection>
  );
}

function DownloadBar({ form, download, progressId }: Order) {
  const t = useTexts(inspectionTexts);
  const common = useTexts(commonTexts);
  return (
    <ActionBar>
      <Callout tone="danger" text={download.error && explainError(download.error)} />
      {download.busy ? (
        <Row gap={16}>
          <Stack fill>
            <Progress id={progressId} label={t('writing')} />
          </Stack>
          <Button mode="outlined" label={common('cancel')} onPress={download.cancel} />
        </Row>
      ) : (
        <Row>
          <MainAction icon={downloadIcon} label={t('download')} onPress={form.submit} />
        </Row>
      )}
    </ActionBar>
  );
}

export function InspectionScreen() {
  const t = useTexts(inspectionTexts);
  const order = useInspectionExport();
  return (
    <>
      <Page intro={t(order.files.includes('pack') ? 'intro' : 'managerIntro')}>
        <GapsNotice />
        <PeriodStep {...order} />
        <ContentWarnings {...order} />
        <FormSection step={2} legend={t('file')}>
          <OptionCards
            label={t('file')}
            value={order.file}
            onChange={order.setFile}
            options={order.files.map((value) => ({
              value,
              icon: icons[value],
              label: t(`name.${value}`),
              description: t(`about.${value}`),
            }))}
          />
        </FormSection>
        {order.choosesPeople && <PeopleStep {...order} />}
      </Page>
      <DownloadBar {...order} />
    </>
  );
}
