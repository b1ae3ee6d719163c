import { usePercentDone } from '../../../hooks/inspection/useProgress';
import { ProgressBar } from '../../common/ProgressBar';
import { Text } from '../../common/Text';
import { Row, Stack } from '../../layouts/Stack';

/** Follows a long call for as long as it is shown. */
export function Progress({ id, label }: { id: string; label: string }) {
  const percent = usePercentDone(id);
  return (
    <Stack gap={6}>
      <Row justify="space-between">
        <Text>{label}</Text>
        <Text bold>{`${percent}%`}</Text>
      </Row>
      <ProgressBar label={label} progress={percent / 100} />
    </Stack>
  );
}
