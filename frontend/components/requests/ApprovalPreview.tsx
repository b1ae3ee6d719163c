import {
  previewRequest,
  type HoursRequest,
  type PreviewSide,
} from '@prumo/core/contracts/requests/requests';
import { formatBalance, formatDuration } from '@prumo/core/time/minutes';
import { radii } from '../../constants/theme';
import { useApiQuery } from '../../hooks/api/useApi';
import { useAppTheme } from '../../hooks/useAppTheme';
import { useTexts } from '../../hooks/useTexts';
import { commonTexts } from '../../locales/common';
import { dayTexts } from '../../locales/hours/days';
import { approvalTexts } from '../../locales/requests/approvals';
import { Button } from '../common/Button';
import { Callout } from '../common/Callout';
import { LabelledValue } from '../common/Fact';
import { Tag } from '../common/Tag';
import { Text } from '../common/Text';
import { toneOfBalance } from '../hours/Balance';
import { directionAt, PunchChip } from '../hours/PunchChip';
import { Row, Stack } from '../layouts/Stack';
import { Loading } from '../layouts/States';

const SignedValue = ({ label, minutes }: { label: string; minutes: number }) => (
  <LabelledValue label={label} value={formatBalance(minutes)} tone={toneOfBalance(minutes)} />
);

interface SideProps {
  title: string;
  side: PreviewSide;
  addedTimes?: string[];
}

function Side({ title, side, addedTimes = [] }: SideProps) {
  const t = useTexts(approvalTexts);
  const day = useTexts(dayTexts);
  return (
    <Stack fill gap={8} style={{ padding: 10 }}>
      <Text variant="labelLarge">{title}</Text>
      <Row wrap gap={4} align="flex-start" style={{ flexGrow: 1, alignContent: 'flex-start' }}>
        {side.times.map((time, index) => (
          <PunchChip
            key={index}
            time={time}
            direction={directionAt(index)}
            note={addedTimes.includes(time) ? 'manual' : undefined}
          />
        ))}
        {side.incompleteDays > 0 && <Tag tone="warning" label={t('incomplete')} />}
        {side.absentDays > 0 && (
          <Tag tone="danger" label={t('absent', { count: side.absentDays })} />
        )}
      </Row>
      <Stack gap={0}>
        <LabelledValue label={day('worked')} value={formatDuration(side.workedMin)} />
        <LabelledValue label={day('expected')} value={formatDuration(side.expectedMin)} />
        <SignedValue label={day('balance')} minutes={side.balanceMin} />
      </Stack>
    </Stack>
  );
}

/** The request's days as they are, beside what approval would make of them. */
export function ApprovalPreview({ request }: { request: HoursRequest }) {
  const t = useTexts(approvalTexts);
  const common = useTexts(commonTexts);
  const borderColor = useAppTheme().colors.outlineVariant;
  const { data, error, refetch } = useApiQuery(previewRequest, { params: { id: request.id } });
  if (!data) {
    return error ? (
      <Callout tone="warning" text={t('previewFailed')}>
        <Button mode="text" label={common('retry')} onPress={() => void refetch()} />
      </Callout>
    ) : (
      <Loading />
    );
  }

  const { before, after } = data;
  const balanceChange = after.balanceMin - before.balanceMin;
  const bankChange = after.bankMin - before.bankMin;
  const leaveToCome = after.comingLeaveMin - before.comingLeaveMin;
  return (
    <Stack gap={0} style={{ borderWidth: 1, borderColor, borderRadius: radii.field }}>
      <Row gap={0} align="stretch">
        <Side title={t('before')} side={before} />
        <Stack style={{ width: 1, backgroundColor: borderColor }} />
        <Side
          title={t('after')}
          side={after}
          addedTimes={request.type === 'correction' ? request.times : []}
        />
      </Row>
      <Stack gap={2} style={{ padding: 10, borderTopWidth: 1, borderColor }}>
        {(balanceChange !== 0 || !after.provisional) && (
          <SignedValue label={t('balanceChange')} minutes={balanceChange} />
        )}
        {bankChange !== balanceChange && (
          <SignedValue label={t('bankChange')} minutes={bankChange} />
        )}
        {leaveToCome > 0 && (
          <LabelledValue label={t('leaveToCome')} value={formatDuration(leaveToCome)} />
        )}
        {after.provisional && (
          <Text variant="bodySmall" tone="neutral">
            {t('notOver')}
          </Text>
        )}
      </Stack>
    </Stack>
  );
}
