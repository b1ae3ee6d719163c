import account from '@iconify-icons/mdi/account-circle-outline';
import logout from '@iconify-icons/mdi/logout';
import swap from '@iconify-icons/mdi/swap-horizontal';
import moon from '@iconify-icons/mdi/weather-night';
import sun from '@iconify-icons/mdi/weather-sunny';
import { switchCompany } from '@prumo/core/contracts/auth/auth';
import { branchNameOf } from '@prumo/core/rules/company/branch-name';
import { describeIdsOf } from '@prumo/core/rules/tax-ids';
import { useState } from 'react';
import { ScrollView } from 'react-native';
import { Divider } from 'react-native-paper';
import { radii, TOUCH_TARGET } from '../../constants/theme';
import { useSignIn } from '../../hooks/auth/useSignIn';
import { useAction } from '../../hooks/useAction';
import { useAppTheme } from '../../hooks/useAppTheme';
import { useLayout } from '../../hooks/useLayout';
import { useMember } from '../../hooks/useMember';
import { useScreens } from '../../hooks/useScreens';
import { useTexts } from '../../hooks/useTexts';
import { commonTexts } from '../../locales/common';
import { navigationTexts } from '../../locales/navigation';
import { screenTitles } from '../../locales/screen-titles';
import { askToSignOut } from '../../services/api/ask-to-sign-out';
import { usePreferences } from '../../stores/preferences';
import { Icon, type Glyph } from '../common/Icon';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { Stack } from '../layouts/Stack';
import { Overlay } from '../modals/Overlay';

interface Choice {
  icon: Glyph;
  label: string;
  detail?: string;
  onPress: () => void;
}

const row = {
  flexDirection: 'row',
  alignItems: 'center',
  gap: 12,
  minHeight: TOUCH_TARGET,
} as const;

function useChoices(): Choice[] {
  const t = useTexts(navigationTexts);
  const titleOf = useTexts(screenTitles);
  const screens = useScreens();
  const { dark } = useAppTheme();
  const { profile, companyId } = useMember();
  const enter = useAction(useSignIn(switchCompany));
  return [
    { icon: account, label: titleOf('Profile'), onPress: () => screens.navigate('Profile') },
    {
      icon: dark ? sun : moon,
      label: t(dark ? 'lightTheme' : 'darkTheme'),
      onPress: () => void usePreferences.setState({ theme: dark ? 'light' : 'dark' }),
    },
    ...profile.companies
      .filter(({ id }) => id !== companyId)
      .map((company) => ({
        icon: swap,
        label: t('switchCompany', { name: branchNameOf(company) }),
        detail: describeIdsOf(company),
        onPress: () => enter.run({ body: { companyId: company.id } }),
      })),
    { icon: logout, label: t('signOut'), onPress: askToSignOut },
  ];
}

function Popover({ choices, onClose }: { choices: Choice[]; onClose: () => void }) {
  const t = useTexts(commonTexts);
  const { colors } = useAppTheme();
  const { profile, branchName, role } = useMember();
  return (
    <Overlay
      label={useTexts(navigationTexts)('account')}
      onClose={onClose}
      style={{ alignItems: 'flex-end' }}
    >
      <ScrollView
        style={{
          flexGrow: 0,
          width: 300,
          marginTop: 46,
          borderRadius: radii.card,
          borderWidth: 1,
          borderColor: colors.outlineVariant,
          backgroundColor: colors.surface,
          boxShadow: `0 8px 24px -8px ${colors.backdrop}`,
        }}
        contentContainerStyle={{ paddingBottom: 4 }}
      >
        <Stack gap={0} style={{ padding: 16 }}>
          <Text variant="titleMedium">{profile.name}</Text>
          <Text variant="bodySmall" tone="neutral">{`${t(`role.${role}`)} · ${branchName}`}</Text>
        </Stack>
        <Divider style={{ marginBottom: 4 }} />
        {choices.map(({ icon, label, detail, onPress }) => (
          <Touchable
            key={detail ?? label}
            style={[row, { paddingHorizontal: 16, paddingVertical: 4 }]}
            onPress={() => {
              onClose();
              onPress();
            }}
          >
            <Icon icon={icon} />
            <Stack fill gap={0}>
              <Text>{label}</Text>
              {detail ? (
                <Text variant="bodySmall" tone="neutral">
                  {detail}
                </Text>
              ) : null}
            </Stack>
          </Touchable>
        ))}
      </ScrollView>
    </Overlay>
  );
}

export function AccountMenu() {
  const t = useTexts(navigationTexts);
  const { colors } = useAppTheme();
  const { roomy } = useLayout();
  const { branchName } = useMember();
  const [open, setOpen] = useState(false);
  const choices = useChoices();
  return (
    <>
      <Touchable
        aria-label={t('account')}
        onPress={() => setOpen(true)}
        style={[row, { paddingHorizontal: 8, borderRadius: radii.pill }]}
      >
        {roomy && (
          <Text color={colors.onBrand} numberOfLines={1} style={{ maxWidth: 380, paddingLeft: 10 }}>
            {branchName}
          </Text>
        )}
        <Icon icon={account} size={32} color={colors.onBrand} />
      </Touchable>
      {open && <Popover choices={choices} onClose={() => setOpen(false)} />}
    </>
  );
}
