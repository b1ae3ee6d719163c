import arrowRight from '@iconify-icons/mdi/arrow-right';
import type { CheckedEdits, NamedEdit } from '@prumo/core/contracts/schedules/plan-changes';
import { radii } from '../../constants/theme';
import { useWarningText } from '../../hooks/hours/useWarningText';
import { usePlanText } from '../../hooks/schedules/usePlanText';
import { useAppTheme } from '../../hooks/useAppTheme';
import { useFormat } from '../../hooks/useFormat';
import { useTexts } from '../../hooks/useTexts';
import { planTexts } from '../../locales/schedules/plans';
import { isFinalRefusal } from '../../services/api/errors';
import { explainError } from '../../services/api/explain-error';
import { Callout } from '../common/Callout';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { Row, Stack } from '../layouts/Stack';

/** Each day's plan as it is, and as it would be. */
export function PlanEdits({ edits }: { edits: NamedEdit[] }) {
  const format = useFormat();
  const planText = usePlanText();
  const backgroundColor = useAppTheme().colors.surfaceVariant;
  return (
    <Stack gap={8} style={{ backgroundColor, padding: 12, borderRadius: radii.field }}>
      {edits.map(({ employeeId, employeeName, date, before, plan }) => (
        <Stack key={employeeId + date} gap={0}>
          <Text
            variant="bodySmall"
            tone="neutral"
          >{`${employeeName} · ${format.shortDate(date)}`}</Text>
          <Row wrap gap={0} style={{ columnGap: 6 }}>
            {planText(before) !== planText(plan) && (
              <>
                <Text tone="neutral">{planText(before)}</Text>
                <Icon icon={arrowRight} size={16} />
              </>
            )}
            <Text bold>{planText(plan)}</Text>
          </Row>
        </Stack>
      ))}
    </Stack>
  );
}

interface Props {
  preview: { data: Pick<CheckedEdits, 'warnings'> | undefined; error: unknown };
}

/** The legal limits that a previewed change would break, or why it would be refused. */
export function PlanCheck({ preview: { data, error } }: Props) {
  const t = useTexts(planTexts);
  const format = useFormat();
  const warningText = useWarningText();
  if (error) {
    return (
      <Callout tone="warning" text={isFinalRefusal(error) ? explainError(error) : t('unchecked')} />
    );
  }
  const lines = data?.warnings.map(
    (warning) =>
      `${warning.employeeName}, ${format.dayAndMonth(warning.date)}: ${warningText(warning)}`,
  );
  return <Callout tone="warning" title={t('breaksLimits')} text={lines?.join('\n')} />;
}
