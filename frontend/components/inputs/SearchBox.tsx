import close from '@iconify-icons/mdi/close';
import magnify from '@iconify-icons/mdi/magnify';
import { Searchbar } from 'react-native-paper';
import { TOUCH_TARGET } from '../../constants/theme';
import { useAppTheme } from '../../hooks/useAppTheme';
import { useTexts } from '../../hooks/useTexts';
import { commonTexts } from '../../locales/common';
import { IconButton } from '../common/Button';
import { iconSource } from '../common/Icon';

interface Props {
  value: string;
  onChange: (text: string) => void;
  label?: string;
}

export function SearchBox({ value, onChange, label }: Props) {
  const t = useTexts(commonTexts);
  const { colors, tones } = useAppTheme();
  return (
    <Searchbar
      role="searchbox"
      aria-label={label ?? t('search')}
      placeholder={label ?? t('search')}
      placeholderTextColor={tones.neutral.color}
      autoCorrect={false}
      maxLength={100}
      value={value}
      onChangeText={onChange}
      icon={iconSource(magnify)}
      clearIcon={iconSource(close)}
      searchAccessibilityLabel={t('magnifier')}
      // Paper's own clear button is too small for a thumb, and takes the focus while it is unseen.
      right={() =>
        value ? (
          <IconButton icon={close} label={t('clearSearch')} onPress={() => onChange('')} />
        ) : null
      }
      style={{ height: TOUCH_TARGET + 2, backgroundColor: tones.neutral.container }}
      inputStyle={{ minHeight: TOUCH_TARGET, paddingRight: 8, color: colors.onSurface }}
    />
  );
}
