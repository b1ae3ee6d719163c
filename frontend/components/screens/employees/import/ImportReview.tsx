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
import { useScreens } from '../../../../hooks/useScreens';
import { useTexts } from '../../../../hooks/useTexts';
import { importTexts } from '../../../../locales/employees/import';
import { Checkbox } from '../../../choices/Toggles';
import { Callout } from '../../../common/Callout';
import { Card } from '../../../common/Card';
import { Icon } from '../../../common/Icon';
import { Text } from '../../../common/Text';
import { ChosenFile, ImportBar } from '../../../files/ImportParts';
import { MainAction } from '../../../layouts/ActionBar';
import { Grid } from '../../../layouts/Grid';
import { Stack } from '../../../layouts/Stack';
import { PagedList } from '../../../lists/PagedList';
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
  const [invite, setInvite] = useState(false);
  const count = report.created + report.changed;
  const inviting = invite && report.invitable > 0;
  const label =
    count === 0 && inviting ? t('onlyInvite') : t('apply', { count, number: format.number(count) });
  return (
    <ImportBar importing={importing} texts={importTexts}>
      {report.dryRun && report.invitable > 0 && (
        <View style={{ flexShrink: 1 }}>
          <Checkbox
            label={t('invite', { count: report.invitable })}
            value={invite}
            onChange={setInvite}
          />
        </View>
      )}
      {report.dryRun ? (
        <MainAction
          label={label}
          disabled={count === 0 && !inviting}
          onPress={() => importing.apply(inviting)}
        />
      ) : (
        <MainAction label={t('toEmployees')} onPress={() => screens.popTo('Employees')} />
      )}
    </ImportBar>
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
      <ChosenFile
        importing={importing}
        icon={table}
        title={file.name}
        detail={t(report.dryRun ? 'previewOnly' : 'imported')}
      />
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
      <Confirmation importing={importing} current={current} />
    </>
  );
}
