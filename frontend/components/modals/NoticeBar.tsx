import { Snackbar } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { HEADER_HEIGHT, radii } from '../../constants/theme';
import { useAppTheme } from '../../hooks/useAppTheme';
import { useNotices } from '../../stores/notices';
import { Text } from '../common/Text';

const durationsMs = { success: 4000, danger: 8000 };

/** Just under the header, where it covers no button at the foot of a form. */
export function NoticeBar() {
  const { notice } = useNotices();
  const { tones, colors } = useAppTheme();
  const top = useSafeAreaInsets().top + HEADER_HEIGHT;
  if (!notice) return null;
  return (
    <Snackbar
      key={notice.id}
      visible
      duration={durationsMs[notice.tone]}
      onDismiss={() => useNotices.setState({ notice: null })}
      wrapperStyle={{ top, bottom: 'auto', alignItems: 'center' }}
      style={{ maxWidth: 520, borderRadius: radii.card, backgroundColor: tones[notice.tone].color }}
    >
      <Text bold center color={colors.onPrimary}>
        {notice.text}
      </Text>
    </Snackbar>
  );
}
