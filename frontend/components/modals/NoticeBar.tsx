import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { HEADER_HEIGHT, radii } from '../../constants/theme';
import { useAppTheme } from '../../hooks/useAppTheme';
import { clearNotice, useNotices } from '../../stores/notices';
import { Text } from '../common/Text';

const durationsMs = { success: 4000, danger: 8000 };

/** Just under the header, where it covers no button at the foot of a form. */
export function NoticeBar() {
  const { notice } = useNotices();
  const { tones, colors } = useAppTheme();
  const top = useSafeAreaInsets().top + HEADER_HEIGHT;
  useEffect(() => {
    // For phones. A browser reads the status region, which must be there before its text is.
    if (notice) AccessibilityInfo.announceForAccessibility(notice.text);
  }, [notice]);

  return (
    <View
      role="status"
      style={[
        { position: 'absolute', top, left: 8, right: 8 },
        { alignItems: 'center', pointerEvents: 'none' },
      ]}
    >
      {notice && (
        <Snackbar
          key={notice.id}
          visible
          duration={durationsMs[notice.tone]}
          onDismiss={clearNotice}
          accessibilityLiveRegion="none"
          pointerEvents="none"
          wrapperStyle={{ position: 'relative', maxWidth: 536 }}
          style={{ borderRadius: radii.card, backgroundColor: tones[notice.tone].color }}
        >
          <Text bold center color={colors.onPrimary}>
            {notice.text}
          </Text>
        </Snackbar>
      )}
    </View>
  );
}
