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
import { ChoosePersonPage } from '../../../hours/PersonPicker';
import { MonthPicker } from '../../../inputs/MonthPicker';
import { Page } from '../../../layouts/Page';
import { Row } from '../../../layouts/Stack';
import { Loaded } from '../../../layouts/States';
import { SmallFirmLink } from '../../../navigation/PageLink';
import { UnsentPunches } from '../../../sync/UnsentPunches';
import { MirrorGrid } from './MirrorGrid';
import { MirrorOutcome } from './MirrorOutcome';
import { MirrorRows, MonthBanner } from './MirrorRows';
import { IncompleteDays, NoRecords, recordedDays, type MonthProps } from './MonthParts';
import { PersonStepper } from './PersonStepper';

function MirrorBody(props: MonthProps) {
  const { mirror } = props;
  const { roomy } = useLayout();
  const recorded = recordedDays(mirror).length > 0;
  const Days = roomy ? MirrorGrid : MirrorRows;
  const closing = (
    <SignClosingPanel
      employeeId={mirror.employee.id}
      month={mirror.month}
      incompleteDays={mirror.totals.incompleteDays}
    />
  );
  // At a desk the days come first, unless the reader is the one who has to sign.
  const isClosingFirst = useMember().employeeId === mirror.employee.id || !roomy;
  return (
    <>
      <MonthBanner mirror={mirror} inOneLine={roomy} />
      {isClosingFirst && closing}
      {!roomy && <IncompleteDays {...props} />}
      {recorded ? <Days {...props} /> : <NoRecords />}
      {roomy && <IncompleteDays {...props} />}
      {!isClosingFirst && closing}
      {recorded && <MirrorOutcome {...props} />}
    </>
  );
}

export function PersonMirror({ employeeId, inTeam }: { employeeId: string; inTeam: boolean }) {
  const t = useTexts(mirrorTexts);
  const { wide, roomy } = useLayout();
  const { can } = useMember();
  const { month, setMonth, query, openDay } = useMirror(employeeId);
  const pdf = useDownload(downloadMirror);
  const saving = {
    icon: download,
    label: t('download'),
    disabled: !query.data,
    onPress: () => pdf.start({ params: { id: employeeId }, query: { month } }),
  };
  return (
    <Page width="full" intro={roomy || inTeam ? undefined : t('intro')}>
      <Row wrap style={[{ rowGap: 0 }, roomy && { marginTop: -16, marginBottom: -8 }]}>
        <View style={{ flexGrow: wide ? 0 : 1 }}>
          <MonthPicker value={month} onChange={setMonth} />
        </View>
        {!wide && <IconButton tone="primary" {...saving} disabled={saving.disabled || pdf.busy} />}
        {inTeam && <PersonStepper employeeId={employeeId} />}
        {!inTeam && can('employees:list') && <SmallFirmLink to="TeamMirrors" />}
        {wide && <Button mode="text" {...saving} busy={pdf.busy} style={{ marginLeft: 'auto' }} />}
      </Row>
      <UnsentPunches employeeId={employeeId} />
      <Loaded query={query}>
        {(mirror) => <MirrorBody key={employeeId} mirror={mirror} onOpenDay={openDay} />}
      </Loaded>
    </Page>
  );
}

export function MirrorScreen() {
  const member = useMember();
  const employeeId = useParams<'Mirror'>().employeeId ?? member.employeeId;
  const inTeam = employeeId !== member.employeeId && member.can('employees:list');
  return employeeId ? (
    <PersonMirror employeeId={employeeId} inTeam={inTeam} />
  ) : (
    <ChoosePersonPage />
  );
}
