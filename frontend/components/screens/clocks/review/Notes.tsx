import type { ClockImportReport, TrackedPerson } from '@prumo/core/contracts/clocks/import';
import { formatCnpj, formatCpf } from '@prumo/core/rules/tax-ids';
import type { ReviewProps } from '../../../../hooks/clocks/useClockImport';
import { useFormat } from '../../../../hooks/useFormat';
import { useTexts } from '../../../../hooks/useTexts';
import { clockImportTexts } from '../../../../locales/clocks/import';
import { Checkbox } from '../../../choices/Toggles';
import { Callout } from '../../../common/Callout';
import { LabelledValue } from '../../../common/Fact';
import { Stack } from '../../../layouts/Stack';
import { useShowMore } from '../../../lists/useShowMore';

const taxIdText = (taxId: string) => (taxId.length === 11 ? formatCpf(taxId) : formatCnpj(taxId));

/** Headers that name another clock or employer. */
export function Questions({ importing, current: { report, acceptOthers = false } }: ReviewProps) {
  const t = useTexts(clockImportTexts);
  const lines = report.questions.map(({ cause, serial, employerId }) =>
    t(`question.${cause}`, { serial, employer: taxIdText(employerId) }),
  );
  return (
    <Callout tone="warning" title={t('questionTitle')} text={[...new Set(lines)].join('\n')}>
      <Stack fill>
        <Checkbox
          label={t('acceptOthers')}
          value={acceptOthers}
          disabled={Boolean(importing.progress)}
          onChange={(accepted) => importing.resend({ acceptOthers: accepted })}
        />
      </Stack>
    </Callout>
  );
}

function TrackingNote({
  kind,
  people,
}: {
  kind: 'started' | 'startedLater';
  people: TrackedPerson[];
}) {
  const t = useTexts(clockImportTexts);
  const format = useFormat();
  const { shown, moreButton } = useShowMore(people);
  if (people.length === 0) return null;
  return (
    <Callout title={t(kind, { count: people.length })} text={t(`${kind}Hint`)}>
      <Stack fill gap={4}>
        {shown.map(({ employeeId, name, trackedFrom }) => (
          <LabelledValue
            key={employeeId}
            label={name}
            value={t('since', { date: format.date(trackedFrom) })}
          />
        ))}
        {moreButton}
      </Stack>
    </Callout>
  );
}

/** What the counts do not tell. */
export function Consequences({ report }: { report: ClockImportReport }) {
  const t = useTexts(clockImportTexts);
  const format = useFormat();
  const sentence = (name: 'skipped' | 'inClosedMonths') =>
    report[name] > 0 ? t(name, { count: report[name], number: format.number(report[name]) }) : null;
  return (
    <>
      <Callout tone="neutral" text={sentence('skipped')} />
      <Callout tone="warning" text={sentence('inClosedMonths')} />
      <TrackingNote kind="started" people={report.started} />
      <TrackingNote kind="startedLater" people={report.startedLater} />
    </>
  );
}
