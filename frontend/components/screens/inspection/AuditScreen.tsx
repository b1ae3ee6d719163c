import fileCompare from '@iconify-icons/mdi/file-compare';
import numbered from '@iconify-icons/mdi/format-list-numbered';
import refresh from '@iconify-icons/mdi/refresh';
import {
  auditChecks,
  type Audit,
  type AuditCheck,
  type LedgerBreak,
} from '@prumo/core/contracts/inspection/compliance';
import { screenIcons } from '../../../constants/screen-icons';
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
import { Page } from '../../layouts/Page';
import { ErrorState, Loaded } from '../../layouts/States';
import { Progress } from './Progress';
import { StatusCard } from './StatusCard';

const icons: Record<AuditCheck, Glyph> = {
  nsr_run: numbered,
  hash_chain: screenIcons.Audit,
  fiscal_chain: screenIcons.Inspection,
  fiscal_records: fileCompare,
};

const counts = ['punchCount', 'correctionCount', 'changeCount', 'lastNsr'] as const;

function useBreakText() {
  const t = useTexts(auditTexts);
  const format = useFormat();
  return ({ fault, nsr, sequence, employeeName, at }: LedgerBreak) => {
    const place = nsr === null ? t('position', { sequence: sequence ?? 0 }) : t('nsr', { nsr });
    const whose = [employeeName, at && format.dateTime(at)].filter(Boolean).join(', ');
    return t(`fault.${fault}`, { record: whose ? `${place} (${whose})` : place });
  };
}

function Findings({ audit }: { audit: Audit }) {
  const t = useTexts(auditTexts);
  const format = useFormat();
  const textOf = useBreakText();
  return (
    <>
      {audit.firstBreak ? (
        <Callout
          tone="danger"
          title={t('brokenTitle')}
          text={`${textOf(audit.firstBreak)} ${t('whatToDo')}`}
        />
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
          const found = audit.breaks.find((one) => one.check === check);
          return (
            <StatusCard
              key={check}
              icon={icons[check]}
              title={t(`name.${check}`)}
              status={{ label: t(found ? 'failed' : 'passed'), tone: found ? 'danger' : 'success' }}
              text={found ? textOf(found) : t(`about.${check}`)}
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
    </>
  );
}

export function AuditScreen() {
  const t = useTexts(auditTexts);
  const { query, progressId } = useAudit();
  const checkAgain = () => void query.refetch();
  return (
    <Page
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
    >
      {query.isFetching ? (
        <Card>
          <Progress id={progressId} label={t('checking')} />
        </Card>
      ) : query.error ? (
        // An earlier verdict must not stand in for a check that did not run.
        <ErrorState error={query.error} onRetry={checkAgain} />
      ) : (
        <Loaded query={query}>{(audit) => <Findings audit={audit} />}</Loaded>
      )}
    </Page>
  );
}
