import alertCircle from '@iconify-icons/mdi/alert-circle-outline';
import check from '@iconify-icons/mdi/check-circle-outline';
import cloudUpload from '@iconify-icons/mdi/cloud-upload-outline';
import undo from '@iconify-icons/mdi/undo';
import type { TextStyle } from 'react-native';
import { useTexts } from '../../../hooks/useTexts';
import { treatmentTexts } from '../../../locales/treatment/treatment';
import type { Outcome } from '../../../services/treatment/sheet';
import { Icon } from '../../common/Icon';
import { Text } from '../../common/Text';
import { Row } from '../../layouts/Stack';

const looks = {
  saving: { icon: cloudUpload, tone: 'neutral' },
  undoing: { icon: undo, tone: 'neutral' },
  saved: { icon: check, tone: 'success' },
  refused: { icon: alertCircle, tone: 'danger' },
} as const;

export function DayStatus({ outcome, style }: { outcome: Outcome; style?: TextStyle }) {
  const t = useTexts(treatmentTexts);
  const { icon, tone } = looks[outcome.state];
  return (
    <Row gap={4}>
      <Icon icon={icon} tone={tone} size={15} />
      <Text tone={tone} style={style}>
        {'text' in outcome ? outcome.text : t(outcome.state)}
      </Text>
    </Row>
  );
}
