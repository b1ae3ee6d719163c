import arrowLeft from '@iconify-icons/mdi/arrow-left';
import cloudOff from '@iconify-icons/mdi/cloud-off-outline';
import menu from '@iconify-icons/mdi/menu';
import { DrawerActions } from '@react-navigation/native';
import { View } from 'react-native';
import { Appbar } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { HEADER_HEIGHT } from '../../constants/theme';
import { usePendingReviews } from '../../hooks/requests/usePendingReviews';
import { useAppTheme } from '../../hooks/useAppTheme';
import { useLayout } from '../../hooks/useLayout';
import { useMember } from '../../hooks/useMember';
import { useGoBack, useScreens } from '../../hooks/useScreens';
import { useTexts } from '../../hooks/useTexts';
import { commonTexts } from '../../locales/common';
import { navigationTexts } from '../../locales/navigation';
import { useConnectivity } from '../../services/connectivity';
import { IconButton } from '../common/Button';
import { Fact } from '../common/Fact';
import { Heading, Text } from '../common/Text';
import { Row } from '../layouts/Stack';
import { NoticeBell } from '../notices/NoticeBell';
import { SyncIndicator } from '../sync/SyncIndicator';
import { AccountMenu } from './AccountMenu';
import { CountBadge } from './CountBadge';

function MenuButton() {
  const t = useTexts(navigationTexts);
  const screens = useScreens();
  const count = usePendingReviews();
  const label = t('openMenu');
  return (
    <View>
      <IconButton
        icon={menu}
        color={useAppTheme().colors.onBrand}
        label={count ? t('pending', { label, count }) : label}
        onPress={() => screens.dispatch(DrawerActions.openDrawer())}
      />
      <View style={{ position: 'absolute', right: -4, pointerEvents: 'none' }}>
        <CountBadge count={count} />
      </View>
    </View>
  );
}

function OfflineBand() {
  const t = useTexts(commonTexts);
  const backgroundColor = useAppTheme().tones.warning.container;
  const { employeeId } = useMember();
  if (useConnectivity(({ online }) => online)) return null;
  return (
    <Row
      role="status"
      justify="center"
      style={{ backgroundColor, paddingVertical: 6, paddingHorizontal: 16 }}
    >
      <Fact icon={cloudOff} tone="warning" text={t(employeeId ? 'offline' : 'offlineTitle')} />
    </Row>
  );
}

/** A narrow header has no room for the branch beside the account button. */
function BranchLine() {
  const { colors } = useAppTheme();
  const { roomy } = useLayout();
  const { profile, branchName } = useMember();
  if (roomy || profile.companies.length < 2) return null;
  return (
    <Text variant="bodySmall" color={colors.onBrand} numberOfLines={1} maxFontSizeMultiplier={1.4}>
      {branchName}
    </Text>
  );
}

interface Props {
  title: string | undefined;
  /** The screen was opened from another, and so has a back arrow in place of the menu button. */
  nested: boolean;
}

export function Header({ title, nested }: Props) {
  const t = useTexts(commonTexts);
  const { colors } = useAppTheme();
  const { wide } = useLayout();
  const { top } = useSafeAreaInsets();
  const goBack = useGoBack();
  const isEmployee = useMember().employeeId !== null;
  const heading = (
    <>
      <Heading
        aria-level={1}
        variant="titleLarge"
        color={colors.onBrand}
        maxFontSizeMultiplier={1.4}
        style={!wide && { fontSize: 20, lineHeight: 24 }}
      >
        {title}
      </Heading>
      <BranchLine />
    </>
  );
  return (
    <View role="banner" style={{ paddingTop: top, backgroundColor: colors.brand }}>
      <Appbar
        style={[
          // It grows with a title that wraps.
          { height: 'auto', minHeight: HEADER_HEIGHT, backgroundColor: colors.brand },
          wide && { gap: 4, paddingHorizontal: 16 },
        ]}
      >
        {nested ? (
          <IconButton icon={arrowLeft} color={colors.onBrand} label={t('back')} onPress={goBack} />
        ) : (
          !wide && <MenuButton />
        )}
        <Appbar.Content title={heading} style={{ marginLeft: 8 }} />
        {isEmployee && <NoticeBell nested={nested} />}
        <SyncIndicator />
        <AccountMenu />
      </Appbar>
      <OfflineBand />
    </View>
  );
}
