import download from '@iconify-icons/mdi/tray-arrow-down';
import { downloadMirror } from '@prumo/core/contracts/inspection/inspection';
import { View } from 'react-native';
import { useDownload } from '../../../../hooks/api/useDownload';
import { useMirror } from '../../../../hooks/hours/useMirror';
import { useLayout } from '../../../../hooks/useLayout';
import { useMember } from '../../../../hooks/useMember';
import { useParams } from '../../../../hooks/useScreens';
import { useTexts } from '../../../../hooks/useTexts';
import { mirrorTexts } from '../../../../locales/hours/mirror';
import { SignClosingPanel } from '../../../closing/SignClosingPanel';
import { Button, IconButton } from '../../../common/Button';
import { ChoosePersonPage, PersonPicker } from '../../../hours/PersonPicker';
import { MonthPicker } from '../../../inputs/MonthPicker';
import { Page } from '../../../layouts/Page';
import { Row } from '../../../layouts/Stack';
import { Loaded } from '../../../layouts/States';
import { UnsentPunches } from '../../../sync/UnsentPunches';
import { MirrorGrid } from './MirrorGrid';
import { MirrorOutcome } from './MirrorOutcome';
import { MirrorRows, MonthBanner } from './MirrorRows';
import { IncompleteDays, NoRecords, recordedDays, type MonthProps } from './MonthParts';

function MirrorBody(props: MonthProps) {
  const { mirror } = props;
  const { roomy } = useLayout();
  const recorded = recordedDays(mirror).length > 0;
  const Days = roomy ? MirrorGrid : MirrorRows;
  return (
    <>
      <MonthBanner mirror={mirror} />
      <SignClosingPanel
        employeeId={mirror.employee.id}
        month={mirror.month}
        incompleteDays={mirror.totals.incompleteDays}
      />
      <IncompleteDays {...props} />
      {recorded ? <Days {...props} /> : <NoRecords />}
      {recorded && <MirrorOutcome {...props} />}
    </>
  );
}

function PersonMirror({ employeeId }: { employeeId: string }) {
  const t = useTexts(mirrorTexts);
  const { wide } = useLayout();
  const { month, setMonth, query, openDay } = useMirror(employeeId);
  const pdf = useDownload(downloadMirror);
  const saving = {
    icon: download,
    label: t('download'),
    disabled: !query.data,
    onPress: () => pdf.start({ params: { id: employeeId }, query: { month } }),
  };
  return (
    <Page width="full" intro={t('intro')}>
      <Row wrap>
        <View style={{ flexGrow: wide ? 0 : 1 }}>
          <MonthPicker value={month} onChange={setMonth} />
        </View>
        {!wide && <IconButton tone="primary" {...saving} disabled={saving.disabled || pdf.busy} />}
        <PersonPicker employeeId={employeeId} />
        {wide && <Button mode="text" {...saving} busy={pdf.busy} style={{ marginLeft: 'auto' }} />}
      </Row>
      <UnsentPunches employeeId={employeeId} />
      <Loaded query={query}>
        {(mirror) => <MirrorBody mirror={mirror} onOpenDay={openDay} />}
      </Loaded>
    </Page>
  );
}

export function MirrorScreen() {
  const member = useMember();
  const employeeId = useParams<'Mirror'>().employeeId ?? member.employeeId;
  return employeeId ? <PersonMirror employeeId={employeeId} /> : <ChoosePersonPage />;
}
