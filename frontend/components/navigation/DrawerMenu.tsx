import chevronDown from '@iconify-icons/mdi/chevron-down';
import chevronUp from '@iconify-icons/mdi/chevron-up';
import logout from '@iconify-icons/mdi/logout';
import { useDrawerStatus } from '@react-navigation/drawer';
import { useState } from 'react';
import { ScrollView, View, type ViewStyle } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { screenIcons, type MenuScreen } from '../../constants/screen-icons';
import { HEADER_HEIGHT, TOUCH_TARGET } from '../../constants/theme';
import { usePendingReviews } from '../../hooks/requests/usePendingReviews';
import { useAppTheme } from '../../hooks/useAppTheme';
import { useDebounced } from '../../hooks/useDebounced';
import { useLayout } from '../../hooks/useLayout';
import type { ScreenName } from '../../hooks/useScreens';
import { useTexts } from '../../hooks/useTexts';
import { navigationTexts } from '../../locales/navigation';
import { screenTitles } from '../../locales/screen-titles';
import { askToSignOut } from '../../services/api/ask-to-sign-out';
import { Wordmark } from '../common/BrandMark';
import { Icon, type Glyph } from '../common/Icon';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { CountBadge } from './CountBadge';
import { Landmark } from './Landmark';

export interface MenuGroup {
  /** Without one the group has no heading, and is always open. */
  id?: 'personal' | 'management' | 'monthEnd' | 'records' | 'company';
  screens: MenuScreen[];
}

interface RowProps {
  label: string;
  onPress: () => void;
  icon?: Glyph;
  count?: number;
  current?: boolean;
  expanded?: boolean;
  style?: ViewStyle;
}

function MenuRow({ label, icon, count, current, expanded, style, onPress }: RowProps) {
  const t = useTexts(navigationTexts);
  const { colors } = useAppTheme();
  const ink = current ? colors.onBrandSelected : colors.onBrand;
  return (
    <Touchable
      aria-label={count ? t('pending', { label, count }) : undefined}
      aria-current={current ? 'page' : undefined}
      aria-expanded={expanded}
      onPress={onPress}
      style={[
        {
          flexDirection: 'row',
          alignItems: 'center',
          gap: 12,
          minHeight: TOUCH_TARGET,
          paddingHorizontal: 16,
          borderRadius: TOUCH_TARGET / 2,
        },
        current && { backgroundColor: colors.brandSelected },
        style,
      ]}
    >
      {icon && <Icon icon={icon} color={ink} />}
      <Text fill bold={current !== false} color={ink} maxFontSizeMultiplier={1.6}>
        {label}
      </Text>
      <CountBadge count={count} />
      {expanded !== undefined && (
        <Icon icon={expanded ? chevronUp : chevronDown} size={20} color={ink} />
      )}
    </Touchable>
  );
}

interface Props {
  current: ScreenName | undefined;
  onOpen: (name: MenuScreen) => void;
}

function Group({
  id,
  screens,
  opensAtHome,
  current,
  onOpen,
}: MenuGroup & Props & { opensAtHome: boolean }) {
  const t = useTexts(navigationTexts);
  const titleOf = useTexts(screenTitles);
  const { colors } = useAppTheme();
  const pending = usePendingReviews();
  const [chosen, setChosen] = useState<boolean>();
  const holdsCurrent = current === 'Home' ? opensAtHome : screens.some((name) => name === current);
  const expanded = !id || (chosen ?? holdsCurrent);
  return (
    <View
      style={
        id && {
          paddingVertical: 2,
          borderTopWidth: 1,
          borderColor: colors.brandLine,
        }
      }
    >
      {id && (
        <MenuRow
          label={t(`group.${id}`)}
          expanded={expanded}
          count={!expanded && screens.includes('Approvals') ? pending : 0}
          onPress={() => setChosen(!expanded)}
        />
      )}
      {expanded && (
        <View style={{ paddingBottom: 6 }}>
          {screens.map((name) => (
            <MenuRow
              key={name}
              label={titleOf(name)}
              icon={screenIcons[name]}
              current={name === current}
              count={name === 'Approvals' ? pending : 0}
              onPress={() => onOpen(name)}
            />
          ))}
        </View>
      )}
    </View>
  );
}

export function DrawerMenu({ groups, ...props }: Props & { groups: MenuGroup[] }) {
  const t = useTexts(navigationTexts);
  const { colors } = useAppTheme();
  const { wide } = useLayout();
  const open = useDrawerStatus() === 'open';
  const wasOpen = useDebounced(open);
  // Once it has slid away, keyboards and screen readers must not wander through it.
  if (!wide && !open && !wasOpen) return null;
  return (
    <Landmark role="navigation" label={t('menu')} arrived={open}>
      <SafeAreaView edges={['top', 'bottom', 'left']} style={{ flex: 1 }}>
        <View style={{ height: HEADER_HEIGHT, justifyContent: 'center', paddingHorizontal: 22 }}>
          <Wordmark size={36} color={colors.onBrand} />
        </View>
        <ScrollView contentContainerStyle={{ paddingHorizontal: 12, paddingTop: 4 }}>
          {groups.map((group, index) => (
            <Group key={group.id ?? 'top'} opensAtHome={index === 1} {...group} {...props} />
          ))}
        </ScrollView>
        <MenuRow
          label={t('signOut')}
          icon={logout}
          onPress={askToSignOut}
          style={{ margin: 12, backgroundColor: colors.brandAlert }}
        />
      </SafeAreaView>
    </Landmark>
  );
}
