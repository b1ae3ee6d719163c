import bell from '@iconify-icons/mdi/bell-outline';
import { useRoute } from '@react-navigation/native';
import { View } from 'react-native';
import { useUnreadNotices } from '../../hooks/notices/useUnreadNotices';
import { useAppTheme } from '../../hooks/useAppTheme';
import { useLayout } from '../../hooks/useLayout';
import { useScreens } from '../../hooks/useScreens';
import { useTexts } from '../../hooks/useTexts';
import { navigationTexts } from '../../locales/navigation';
import { IconButton } from '../common/Button';
import { CountBadge } from '../navigation/CountBadge';

/** A phone's header is narrow, so away from Home it has the bell only while there is news. */
export function NoticeBell({ nested }: { nested: boolean }) {
  const t = useTexts(navigationTexts);
  const screens = useScreens();
  const { colors } = useAppTheme();
  const { name } = useRoute();
  const count = useUnreadNotices();
  if (!useLayout().wide && name !== 'Home' && (nested || count === 0)) return null;
  return (
    <View>
      <IconButton
        icon={bell}
        color={colors.onBrand}
        label={t('notices', { count })}
        onPress={() => screens.navigate('Notices')}
      />
      <View style={{ position: 'absolute', right: -2, pointerEvents: 'none' }}>
        <CountBadge count={count} />
      </View>
    </View>
  );
}
