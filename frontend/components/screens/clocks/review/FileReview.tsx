import fileClock from '@iconify-icons/mdi/file-clock-outline';
import * as field from '@prumo/core/contracts/fields';
import { useState } from 'react';
import type { ReviewProps } from '../../../../hooks/clocks/useClockImport';
import { useFormat } from '../../../../hooks/useFormat';
import { useLayout } from '../../../../hooks/useLayout';
import { useGoBack } from '../../../../hooks/useScreens';
import { useTexts } from '../../../../hooks/useTexts';
import { clockImportTexts } from '../../../../locales/clocks/import';
import { commonTexts } from '../../../../locales/common';
import { Avatar } from '../../../common/Avatar';
import { Button } from '../../../common/Button';
import { Callout } from '../../../common/Callout';
import { Heading, Text } from '../../../common/Text';
import { UploadProgress } from '../../../files/UploadProgress';
import { DateInput } from '../../../inputs/DateInput';
import { ActionBar } from '../../../layouts/ActionBar';
import { Page } from '../../../layouts/Page';
import { Row, Stack } from '../../../layouts/Stack';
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
  const style = { minWidth: 160, flexGrow: useLayout().wide ? 0 : 1, marginLeft: 'auto' } as const;
  const { progress } = importing;
  const count = current.report.added;
  if (progress)
    return (
      <UploadProgress
        sentShare={progress.sentShare}
        workLabel={t(progress.dryRun ? 'checking' : 'saving')}
      />
    );
  return (
    <Row>
      {current.dryRun ? (
        <Button
          label={count > 0 ? t('apply', { count, number: format.number(count) }) : t('noteRead')}
          disabled={!ready}
          style={style}
          onPress={() => importing.resend({ dryRun: false })}
        />
      ) : (
        <Button label={common('done')} style={style} onPress={goBack} />
      )}
    </Row>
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
        <Row wrap justify="flex-end" gap={0} style={{ columnGap: 12 }}>
          <Avatar icon={fileClock} />
          <Stack fill gap={0} style={{ minWidth: 200 }}>
            <Heading>{file.name}</Heading>
            {dryRun && <Text tone="neutral">{t('previewOnly')}</Text>}
          </Stack>
          <Button
            mode="text"
            label={t('pickAnother')}
            disabled={Boolean(importing.progress)}
            onPress={importing.pickFile}
          />
        </Row>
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
      <ActionBar>
        <Callout tone="danger" text={importing.failure} />
        <Confirmation {...props} ready={isPreviewed} />
      </ActionBar>
    </>
  );
}
