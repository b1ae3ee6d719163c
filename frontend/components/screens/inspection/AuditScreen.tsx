import cancel from '@iconify-icons/mdi/cancel';
import clockEdit from '@iconify-icons/mdi/clock-edit-outline';
import drawPen from '@iconify-icons/mdi/draw-pen';
import fileCompare from '@iconify-icons/mdi/file-compare';
import numbered from '@iconify-icons/mdi/format-list-numbered';
import lock from '@iconify-icons/mdi/lock-outline';
import refresh from '@iconify-icons/mdi/refresh';
import {
  auditChecks,
  type Audit,
  type AuditCheck,
} from '@prumo/core/contracts/inspection/compliance';
import { countBy } from 'es-toolkit/array/countBy';
import { hardwareClockIcon, screenIcons } from '../../../constants/screen-icons';
import { GUTTER } from '../../../constants/theme';
import { useAudit } from '../../../hooks/inspection/useAudit';
import { useFormat } from '../../../hooks/useFormat';
import { useTexts } from '../../../hooks/useTexts';
import { auditTexts } from '../../../locales/inspection/audit';
import { inGroups } from '../../closing/hash-text';
import { Button } from '../../common/Button';
import { Callout } from '../../common/Callout';
import { Card } from '../../common/Card';
import { Figure } from '../../common/Fact';
import type { Glyph } from '../../common/Icon';
import { Heading, Text } from '../../common/Text';
import { Grid } from '../../layouts/Grid';
import { PageHead } from '../../layouts/Page';
import { Stack } from '../../layouts/Stack';
import { Loaded } from '../../layouts/States';
import { PagedList } from '../../lists/PagedList';
import { BreakCard } from './BreakCard';
import { Progress } from './Progress';
import { StatusCard } from './StatusCard';

const icons: Record<AuditCheck, Glyph> = {
  nsr_run: numbered,
  hash_chain: screenIcons.Audit,
  fiscal_chain: screenIcons.Inspection,
  fiscal_records: fileCompare,
  clock_punches: hardwareClockIcon,
  annulments: cancel,
  corrections: clockEdit,
  bank_entries: screenIcons.Bank,
  seals: lock,
  signatures: drawPen,
};

const counts = ['punchCount', 'correctionCount', 'changeCount', 'lastNsr'] as const;

function Findings({ audit }: { audit: Audit }) {
  const t = useTexts(auditTexts);
  const format = useFormat();
  const foundBy = countBy(audit.breaks, ({ check }) => check);
  return (
    <>
      {audit.firstBreak ? (
        <Callout tone="danger" title={t('brokenTitle')} text={t('whatToDo')} />
      ) : (
        <Callout
          tone="success"
          title={t('intactTitle')}
          text={t('intact', { when: format.dateTime(audit.checkedAt) })}
        />
      )}
      <Grid minColumnWidth={140}>
        {counts.map((count) => (
          <Figure key={count} label={t(count)} value={format.number(audit[count])} />
        ))}
      </Grid>
      <Grid minColumnWidth={340}>
        {auditChecks.map((check) => {
          const count = foundBy[check];
          // Past the longest list, a check with nothing in it may only have been cut off.
          if (!count && audit.moreBreaks) return null;
          return (
            <StatusCard
              key={check}
              icon={icons[check]}
              title={t(`name.${check}`)}
              status={{ label: t(count ? 'failed' : 'passed'), tone: count ? 'danger' : 'success' }}
              text={count ? t('found', { count }) : t(`about.${check}`)}
            />
          );
        })}
      </Grid>
      {audit.lastFiscalHash ? (
        <Card>
          <Heading>{t('lastHash')}</Heading>
          <Text bold selectable>
            {inGroups(audit.lastFiscalHash)}
          </Text>
          <Text tone="neutral">{t('lastHashHint')}</Text>
        </Card>
      ) : null}
      {audit.firstBreak && (
        <Heading>
          {t(audit.moreBreaks ? 'firstBreaks' : 'breaks', {
            total: format.number(audit.breaks.length),
          })}
        </Heading>
      )}
    </>
  );
}

export function AuditScreen() {
  const t = useTexts(auditTexts);
  const { query, progressId } = useAudit();
  const checkAgain = () => void query.refetch();
  // An earlier verdict must not stand in for a check that did not run.
  const audit = query.isFetching || query.error ? undefined : query.data;
  const header = (
    <Stack gap={GUTTER}>
      <PageHead
        intro={t('intro')}
        actions={
          <Button
            mode="tonal"
            icon={refresh}
            label={t('again')}
            busy={query.isFetching}
            onPress={checkAgain}
          />
        }
      />
      {query.isFetching ? (
        <Card>
          <Progress id={progressId} label={t('checking')} />
        </Card>
      ) : (
        <Loaded query={{ ...query, data: audit }}>{(found) => <Findings audit={found} />}</Loaded>
      )}
    </Stack>
  );
  const breaks = audit?.breaks.map((found, place) => ({ id: String(place), found })) ?? [];
  return (
    <PagedList
      list={{ data: breaks, error: null, refetch: query.refetch }}
      header={header}
      renderItem={({ found }) => <BreakCard found={found} />}
      empty={<></>}
    />
  );
}
