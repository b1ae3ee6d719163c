import fileClock from '@iconify-icons/mdi/file-clock-outline';
import * as field from '@prumo/core/contracts/fields';
import { useState } from 'react';
import type { ReviewProps } from '../../../../hooks/clocks/useClockImport';
import { useFormat } from '../../../../hooks/useFormat';
import { useGoBack } from '../../../../hooks/useScreens';
import { useTexts } from '../../../../hooks/useTexts';
import { clockImportTexts } from '../../../../locales/clocks/import';
import { commonTexts } from '../../../../locales/common';
import { Callout } from '../../../common/Callout';
import { Heading } from '../../../common/Text';
import { ChosenFile, ImportBar } from '../../../files/ImportParts';
import { DateInput } from '../../../inputs/DateInput';
import { MainAction } from '../../../layouts/ActionBar';
import { Page } from '../../../layouts/Page';
import { Stack } from '../../../layouts/Stack';
import { EffectOnHours } from '../../../previews/EffectPreview';
import { Counts } from './Counts';
import { FaultyLines } from './FaultyLines';
import { Consequences, Questions } from './Notes';
import { UnmatchedIds } from './UnmatchedIds';

function Confirmation({ importing, current, ready }: ReviewProps & { ready: boolean }) {
  const t = useTexts(clockImportTexts);
  const common = useTexts(commonTexts);
  const format = useFormat();
  const goBack = useGoBack();
  const count = current.report.added;
  return (
    <ImportBar importing={importing} texts={clockImportTexts}>
      {current.dryRun ? (
        <MainAction
          label={count > 0 ? t('apply', { count, number: format.number(count) }) : t('noteRead')}
          disabled={!ready}

          onPress={() => importing.resend({ dryRun: false })}
        />
      ) : (
        <MainAction label={common('done')} onPress={goBack} />
      )}
    </ImportBar>
  );
}

/** The preview, and then the result, of one file. */
export function FileReview(props: ReviewProps) {
  const t = useTexts(clockImportTexts);
  const { importing, current } = props;
  const { report, file, dryRun } = current;
  const [from, setFrom] = useState(current.from ?? '');
  const isPreviewed = from === (current.from ?? '');
  function changeFrom(typed: string) {
    setFrom(typed);
    if (typed === '' || field.date.safeParse(typed).success) importing.resend({ from: typed });
  }
  return (
    <>
      <Page>
        <ChosenFile
          importing={importing}
          icon={fileClock}
          title={file.name}
          detail={dryRun ? t('previewOnly') : undefined}
        />
        {dryRun ? (
          <Questions {...props} />
        ) : (
          <Callout
            tone="success"
            title={t('finished')}
            text={t(report.added > 0 ? 'counted' : 'nothingNew')}
          />
        )}
        <Counts report={report} />
        {dryRun && (
          <DateInput
            label={t('from')}
            hint={t(isPreviewed ? 'fromHint' : 'fromUnfinished')}
            value={from}
            onChange={changeFrom}
          />
        )}
        <Consequences report={report} />
        <UnmatchedIds
          report={report}
          onLinked={() => importing.resend({ dryRun: true })}
          busy={Boolean(importing.progress)}
        />
        <FaultyLines report={report} />
        {report.effect && (
          <Stack gap={8}>
            <Heading>{t('effect')}</Heading>
            <EffectOnHours effect={report.effect} />
          </Stack>
        )}
      </Page>
      <Confirmation {...props} ready={isPreviewed} />
    </>
  );
}
