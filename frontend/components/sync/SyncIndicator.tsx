import { View } from 'react-native';
import { useStorageState } from '../../hooks/sync/useOutbox';
import { useSyncSummary } from '../../hooks/sync/useSyncSummary';
import { useAppTheme } from '../../hooks/useAppTheme';
import { useMember } from '../../hooks/useMember';
import { useScreens } from '../../hooks/useScreens';
import { useTexts } from '../../hooks/useTexts';
import { syncTexts } from '../../locales/punches/sync';
import { IconButton } from '../common/Button';
import { CountBadge } from '../navigation/CountBadge';

/** The header's cloud, which opens the Sync screen. */
export function SyncIndicator() {
  const t = useTexts(syncTexts);
  const screens = useScreens();
  const { colors } = useAppTheme();
  const { employeeId } = useMember();
  const { icon, label, count } = useSyncSummary();
  if (useStorageState() !== 'open' || (!employeeId && count === 0)) return null;
  return (
    <View>
      <IconButton
        icon={icon}
        color={colors.onBrand}
        label={t('indicator', { summary: label })}
        onPress={() => screens.navigate('Sync')}
      />
      <View style={{ position: 'absolute', right: -2, pointerEvents: 'none' }}>
        <CountBadge count={count} />
      </View>
    </View>
  );
}
