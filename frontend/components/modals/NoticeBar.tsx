import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FLOATING_SHADOW, GUTTER, HEADER_HEIGHT, radii } from '../../constants/theme';
import { useAppTheme } from '../../hooks/useAppTheme';
import { useNotices } from '../../stores/notices';
import { Text } from '../common/Text';

const durationsMs = { success: 4000, danger: 8000 };

/** Just under the header, where it covers no button at the foot of a form. */
export function NoticeBar() {
  const { notice } = useNotices();
  const { tones, colors } = useAppTheme();
  const top = useSafeAreaInsets().top + HEADER_HEIGHT + 8;
  useEffect(() => {
    if (!notice) return;
    // For phones. A browser reads the status region, which must be there before its text is.
    AccessibilityInfo.announceForAccessibility(notice.text);
    const timer = setTimeout(() => useNotices.setState({ notice: null }), durationsMs[notice.tone]);
    return () => clearTimeout(timer);
  }, [notice]);

  return (
    <View
      role="status"
      style={[
        { position: 'absolute', top, left: GUTTER, right: GUTTER },
        { alignItems: 'center', pointerEvents: 'none' },
      ]}
    >
      {notice && (
        <View
          key={notice.id}
          style={{
            width: '100%',
            maxWidth: 520,
            padding: 14,
            borderRadius: radii.card,
            backgroundColor: tones[notice.tone].color,
            boxShadow: FLOATING_SHADOW,
          }}
        >
          <Text bold center color={colors.onPrimary}>
            {notice.text}
          </Text>
        </View>
      )}
    </View>
  );
}
