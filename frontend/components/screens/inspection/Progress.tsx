import { usePercentDone } from '../../../hooks/inspection/useProgress';
import { ShareBar } from '../../common/ShareBar';
import { Text } from '../../common/Text';
import { Row, Stack } from '../../layouts/Stack';

/** Follows a long call for as long as it is shown. */
export function Progress({ id, label }: { id: string; label: string }) {
  const percent = usePercentDone(id);
  return (
    <Stack
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      gap={6}
    >
      <Row justify="space-between">
        <Text>{label}</Text>
        <Text bold>{`${percent}%`}</Text>
      </Row>
      <ShareBar total={100} shares={[{ tone: 'primary', amount: percent }]} />
    </Stack>
  );
}
