import chevronDown from '@iconify-icons/mdi/chevron-down';
import chevronLeft from '@iconify-icons/mdi/chevron-left';
import chevronRight from '@iconify-icons/mdi/chevron-right';
import chevronUp from '@iconify-icons/mdi/chevron-up';
import type { LocalDate } from '@prumo/core/time/units';
import { formatISO } from 'date-fns/formatISO';
import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import { View } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { Calendar, enGB, pt, registerTranslation } from 'react-native-paper-dates';
import { useAppTheme } from '../../hooks/useAppTheme';
import { usePreferences } from '../../stores/preferences';
import { Icon, type Glyph } from '../common/Icon';

registerTranslation('pt', pt);
registerTranslation('en', enGB);

const arrows: Record<string, Glyph> = {
  'chevron-left': chevronLeft,
  'chevron-right': chevronRight,
  'menu-up': chevronUp,
};

/** The calendar asks Paper for its icons by name, and we ship no icon font. */
const settings = {
  icon: ({ name, size, color }: { name: string; size: number; color?: string }) => (
    <Icon icon={arrows[name] ?? chevronDown} size={size} color={color} />
  ),
};

interface Props {
  date: LocalDate | undefined;
  onPick: (date: LocalDate) => void;
}

export function MonthCalendar({ date, onPick }: Props) {
  const chosen = parseISO(date ?? '');
  return (
    <View style={{ height: 400, flexShrink: 1 }}>
      <PaperProvider theme={useAppTheme()} settings={settings}>
        <Calendar
          mode="single"
          locale={usePreferences((preferences) => preferences.language)}
          startYear={1940}
          endYear={2099}
          date={isValid(chosen) ? chosen : undefined}
          onChange={(picked) =>
            picked.date && onPick(formatISO(picked.date, { representation: 'date' }))
          }
        />
      </PaperProvider>
    </View>
  );
}
