import {
  refusalCauses,
  warningCauses,
  type ClockImportReport,
  type FileLine,
  type RefusalCause,
  type WarningCause,
} from '@prumo/core/contracts/clocks/import';
import type { Tone } from '../../../../constants/theme';
import { useFormat } from '../../../../hooks/useFormat';
import { useTexts } from '../../../../hooks/useTexts';
import { clockCauseTexts } from '../../../../locales/clocks/causes';
import { Card } from '../../../common/Card';
import { Heading, Text } from '../../../common/Text';
import { Row, Stack } from '../../../layouts/Stack';
import { useShowMore } from '../../../lists/useShowMore';

interface CauseProps {
  report: ClockImportReport;
  cause: RefusalCause | WarningCause;
  tone: Tone;
}

function CauseCard({ report, cause, tone }: CauseProps) {
  const t = useTexts(clockCauseTexts);
  const format = useFormat();
  const lines = [...report.refusals, ...report.warnings].filter((line) => line.cause === cause);
  const { shown, moreButton } = useShowMore(lines);
  const contentOf = ({ at, employeeName, text }: FileLine) =>
    at ? [format.dateTime(at), employeeName].filter(Boolean).join(' · ') : text;
  return (
    <Card stripe={tone} style={{ gap: 6, paddingVertical: 12 }}>
      <Row align="flex-start">
        <Text fill bold>
          {t(`name.${cause}`)}
        </Text>
        <Text bold tone={tone}>
          {format.number(report.causes[cause] ?? 0)}
        </Text>
      </Row>
      <Text tone="neutral">{t(`advice.${cause}`)}</Text>
      {shown.map((line) => (
        <Text key={line.line} variant="bodySmall" selectable>
          {t('line', { line: line.line, content: contentOf(line) })}
        </Text>
      ))}
      {moreButton}
    </Card>
  );
}

const groups = [
  { title: 'refused', tone: 'danger', causes: refusalCauses },
  { title: 'warned', tone: 'warning', causes: warningCauses },
] as const;

export function FaultyLines({ report }: { report: ClockImportReport }) {
  const t = useTexts(clockCauseTexts);
  return groups.map(({ title, tone, causes }) => {
    const found = causes.filter((cause) => report.causes[cause]);
    return (
      found.length > 0 && (
        <Stack key={title} gap={8}>
          <Heading>{t(title)}</Heading>
          {found.map((cause) => (
            <CauseCard key={cause} report={report} cause={cause} tone={tone} />
          ))}
        </Stack>
      )
    );
  });
}
