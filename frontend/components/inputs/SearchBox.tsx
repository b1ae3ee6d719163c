import close from '@iconify-icons/mdi/close';
import magnify from '@iconify-icons/mdi/magnify';
import { TextInput, View } from 'react-native';
import { fontFamilies, radii, TOUCH_TARGET } from '../../constants/theme';
import { useAppTheme } from '../../hooks/useAppTheme';
import { useTexts } from '../../hooks/useTexts';
import { commonTexts } from '../../locales/common';
import { IconButton } from '../common/Button';
import { Icon } from '../common/Icon';

interface Props {
  value: string;
  onChange: (text: string) => void;
  label?: string;
}

export function SearchBox({ value, onChange, label }: Props) {
  const t = useTexts(commonTexts);
  const { colors, tones } = useAppTheme();
  return (
    <View style={{ justifyContent: 'center' }}>
      <TextInput
        role="searchbox"
        aria-label={label ?? t('search')}
        placeholder={label ?? t('search')}
        placeholderTextColor={tones.neutral.color}
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={100}
        value={value}
        onChangeText={onChange}
        style={{
          minHeight: TOUCH_TARGET,
          paddingLeft: TOUCH_TARGET,
          paddingRight: value ? TOUCH_TARGET : 8,
          borderRadius: radii.pill,
          backgroundColor: tones.neutral.container,
          color: colors.onSurface,
          fontFamily: fontFamilies.regular,
          fontSize: 16,
        }}
      />
      <View style={{ position: 'absolute', left: 14, pointerEvents: 'none' }}>
        <Icon icon={magnify} />
      </View>
      {value ? (
        <View style={{ position: 'absolute', right: 0 }}>
          <IconButton icon={close} label={t('clearSearch')} onPress={() => onChange('')} />
        </View>
      ) : null}
    </View>
  );
}
