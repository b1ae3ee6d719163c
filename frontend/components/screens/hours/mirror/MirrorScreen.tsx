import download from '@iconify-icons/mdi/tray-arrow-down';
import type { Mirror } from '@prumo/core/contracts/hours/mirror';
import { downloadMirror } from '@prumo/core/contracts/inspection/inspection';
import { formatBalance, formatDuration } from '@prumo/core/time/minutes';
import { View } from 'react-native';
import { useDownload } from '../../../../hooks/api/useDownload';
import { useMirror } from '../../../../hooks/hours/useMirror';
import { useFormat } from '../../../../hooks/useFormat';
import { useLayout } from '../../../../hooks/useLayout';
import { useMember } from '../../../../hooks/useMember';
import { useParams } from '../../../../hooks/useScreens';
import { useTexts } from '../../../../hooks/useTexts';
import { dayTexts } from '../../../../locales/hours/days';
import { mirrorTexts } from '../../../../locales/hours/mirror';
import { SignClosingPanel } from '../../../closing/SignClosingPanel';
import { Button, IconButton } from '../../../common/Button';
import { Text } from '../../../common/Text';
import { DayRow } from '../../../hours/DayRow';
import { BannerFigure, HoursBanner } from '../../../hours/HoursBanner';
import { ChoosePersonPage, PersonPicker } from '../../../hours/PersonPicker';
import { MonthPicker } from '../../../inputs/MonthPicker';
import { Page } from '../../../layouts/Page';
import { Row, Stack } from '../../../layouts/Stack';
import { Loaded } from '../../../layouts/States';
import { UnsentPunches } from '../../../sync/UnsentPunches';
import { MirrorGrid } from './MirrorGrid';
import { MirrorOutcome } from './MirrorOutcome';
import { IncompleteDays, NoRecords, recordedDays, type MonthProps } from './MonthParts';

function MonthBanner({ mirror: { employee, from, to, totals } }: { mirror: Mirror }) {
  const t = useTexts(mirrorTexts);
  const nameOf = useTexts(dayTexts);
  const format = useFormat();
  return (
    <HoursBanner
      title={employee.name}
      subtitle={t('period', { from: format.date(from), to: format.date(to) })}
      balanceLabel={t('monthBalance')}
      balanceMin={totals.balanceMin}
    >
      {(['worked', 'expected', 'overtime', 'deficit'] as const).map((figure) => (
        <BannerFigure
          key={figure}
          label={nameOf(figure)}
          value={formatDuration(totals[`${figure}Min`])}
        />
      ))}
    </HoursBanner>
  );
}

function MirrorRows({ mirror, onOpenDay }: MonthProps) {
  const t = useTexts(dayTexts);
  return (
    <Stack gap={8}>
      {recordedDays(mirror).map((day) => (
        <DayRow
          key={day.date}
          day={day}
          isToday={day.date === mirror.today}
          onPress={() => onOpenDay(day.date)}
        >
          {day.workedMin > 0 && (
            <Text variant="bodySmall" tone="neutral">
              {[
                `${t('worked')}\u00a0${formatDuration(day.workedMin)}`,
                `${t('expected')}\u00a0${formatDuration(day.expectedMin)}`,
                day.nightMin > 0 && `${t('night')}\u00a0${formatDuration(day.nightMin)}`,
                day.bankMin !== 0 && `${t('bank')}\u00a0${formatBalance(day.bankMin)}`,
              ]
                .filter(Boolean)
                .join(' · ')}
            </Text>
          )}
        </DayRow>
      ))}
    </Stack>
  );
}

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
