import arrowLeft from '@iconify-icons/mdi/arrow-left';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { HEADER_HEIGHT } from '../../../../constants/theme';
import { useAppTheme } from '../../../../hooks/useAppTheme';
import { useTexts } from '../../../../hooks/useTexts';
import { terminalSettingsTexts } from '../../../../locales/terminals/device-settings';
import { IconButton } from '../../../common/Button';
import { Heading } from '../../../common/Text';
import { Row } from '../../../layouts/Stack';

interface Props {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** A page that takes the place of the terminal's clock. */
export function DevicePage({ title, onClose, children }: Props) {
  const t = useTexts(terminalSettingsTexts);
  const { colors } = useAppTheme();
  const { top, left } = useSafeAreaInsets();
  return (
    <>
      <View role="banner" style={{ paddingTop: top, backgroundColor: colors.brand }}>
        <Row style={{ minHeight: HEADER_HEIGHT, paddingHorizontal: left + 8 }}>
          <IconButton
            icon={arrowLeft}
            color={colors.onBrand}
            label={t('backToClock')}
            onPress={onClose}
          />
          <Heading aria-level={1} variant="titleLarge" color={colors.onBrand}>
            {title}
          </Heading>
        </Row>
      </View>
      <View role="main" style={{ flex: 1 }}>
        {children}
      </View>
    </>
  );
}
