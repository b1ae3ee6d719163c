import table from '@iconify-icons/mdi/file-table-outline';
import {
  importOutcomes,
  type ImportOutcome,
  type ImportReport,
} from '@prumo/core/contracts/employees/import';
import { useMemo, useState } from 'react';
import { View } from 'react-native';
import type { EmployeeImport, ReadFile } from '../../../../hooks/employees/useEmployeeImport';
import { useFormat } from '../../../../hooks/useFormat';
import { useLayout } from '../../../../hooks/useLayout';
import { useScreens } from '../../../../hooks/useScreens';
import { useTexts } from '../../../../hooks/useTexts';
import { importTexts } from '../../../../locales/employees/import';
import { Checkbox } from '../../../choices/Toggles';
import { Avatar } from '../../../common/Avatar';
import { Button } from '../../../common/Button';
import { Callout } from '../../../common/Callout';
import { Card } from '../../../common/Card';
import { Icon } from '../../../common/Icon';
import { Heading, Text } from '../../../common/Text';
import { ActionBar } from '../../../layouts/ActionBar';
import { Grid } from '../../../layouts/Grid';
import { Row, Stack } from '../../../layouts/Stack';
import { PagedList } from '../../../lists/PagedList';
import { ImportProgress } from './ImportProgress';
import { ImportQuestions } from './ImportQuestions';
import { ImportRowCard } from './ImportRowCard';
import { outcomeLooks } from './outcome-looks';

interface Props {
  importing: EmployeeImport;
  current: ReadFile;
}

const MOST_NAMES = 12;

const listed = (names: string[]) =>
  names.slice(0, MOST_NAMES).join(', ') + (names.length > MOST_NAMES ? '…' : '.');

function Notes({ report }: { report: ImportReport }) {
  const t = useTexts(importTexts);
  const { dryRun, newTeams, newPositions, refused, invited, rows } = report;
  const shiftless = rows.filter(
    ({ outcome, values }) => outcome === 'created' && !values.shift,
  ).length;
  const notes = [
    dryRun &&
      newTeams.length > 0 &&
      t('newTeams', { count: newTeams.length, names: listed(newTeams) }),
    dryRun &&
      newPositions.length > 0 &&
      t('newPositions', { count: newPositions.length, names: listed(newPositions) }),
    dryRun && shiftless > 0 && t('shiftless', { count: shiftless }),
    invited > 0 && t('invited', { count: invited }),
    refused > 0 && t('fixRefused', { count: refused }),
    !dryRun && t('nextStep'),
  ];
  return (
    <Callout
      tone={dryRun ? 'primary' : 'success'}
      title={dryRun ? undefined : t('finished')}
      text={notes.filter(Boolean).join('\n')}
    />
  );
}

function Confirmation({ importing, current: { report } }: Props) {
  const t = useTexts(importTexts);
  const format = useFormat();
  const screens = useScreens();
  const { wide } = useLayout();
  const [invite, setInvite] = useState(false);
  const count = report.created + report.changed;
  const inviting = invite && report.invitable > 0;
  const style = { minWidth: 160, flexGrow: wide ? 0 : 1, marginLeft: 'auto' } as const;
  if (importing.progress) return <ImportProgress {...importing.progress} />;
  if (!report.dryRun)
    return (
      <Row>
        <Button label={t('toEmployees')} style={style} onPress={() => screens.popTo('Employees')} />
      </Row>
    );
  return (
    <Row wrap>
      {report.invitable > 0 && (
        <View style={{ flexShrink: 1 }}>
          <Checkbox
            label={t('invite', { count: report.invitable })}
            value={invite}
            onChange={setInvite}
          />
        </View>
      )}
      <Button
        label={
          count === 0 && inviting
            ? t('onlyInvite')
            : t('apply', { count, number: format.number(count) })
        }
        disabled={count === 0 && !inviting}
        style={style}
        onPress={() => importing.apply(inviting)}
      />
    </Row>
  );
}

interface TabsProps {
  report: ImportReport;
  shown: ImportOutcome | undefined;
  onShow: (outcome: ImportOutcome) => void;
}

function OutcomeTabs({ report, shown, onShow }: TabsProps) {
  const t = useTexts(importTexts);
  const format = useFormat();
  return (
    <View role="radiogroup" aria-label={t('show')}>
      <Grid minColumnWidth={150} gap={8}>
        {importOutcomes.map((outcome) => (
          <Card
            key={outcome}
            role="radio"
            aria-checked={outcome === shown}
            selected={outcome === shown}
            onPress={() => onShow(outcome)}
            style={{ flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 8 }}
          >
            <Icon {...outcomeLooks[outcome]} />
            <Stack fill gap={0}>
              <Text variant="titleLarge">{format.number(report[outcome])}</Text>
              <Text tone="neutral">{t(`outcome.${outcome}`, { count: report[outcome] })}</Text>
            </Stack>
          </Card>
        ))}
      </Grid>
    </View>
  );
}

/** The preview, and then the result, of one file. */
export function ImportReview({ importing, current }: Props) {
  const t = useTexts(importTexts);
  const { report, file } = current;
  const [chosen, setChosen] = useState<ImportOutcome>();
  const shown =
    chosen ?? ['refused' as const, ...importOutcomes].find((outcome) => report[outcome] > 0);
  const rows = useMemo(
    () => report.rows.filter(({ outcome }) => outcome === shown),
    [report, shown],
  );

  const header = (
    <>
      <Row wrap justify="flex-end" gap={0} style={{ columnGap: 12 }}>
        <Avatar icon={table} />
        <Stack fill gap={0} style={{ minWidth: 200 }}>
          <Heading>{file.name}</Heading>
          <Text tone="neutral">{t(report.dryRun ? 'previewOnly' : 'imported')}</Text>
        </Stack>
        <Button
          mode="text"
          label={t('pickAnother')}
          disabled={Boolean(importing.progress)}
          onPress={importing.pickFile}
        />
      </Row>
      <Callout tone="warning" text={report.obstacle} />
      {report.dryRun && <ImportQuestions current={current} onAnswer={importing.answer} />}
      <Notes report={report} />
      {report.rows.length > 0 && <OutcomeTabs report={report} shown={shown} onShow={setChosen} />}
    </>
  );
  return (
    <>
      <PagedList
        list={{ data: rows, error: null, refetch: () => undefined }}
        header={header}
        empty={
          <Text center tone="neutral">
            {report.obstacle ? null : t('noRows')}
          </Text>
        }
        keyOf={({ row }) => String(row)}
        renderItem={(row) => <ImportRowCard {...row} />}
      />
      <ActionBar>
        <Callout tone="danger" text={importing.failure} />
        <Confirmation importing={importing} current={current} />
      </ActionBar>
    </>
  );
}
