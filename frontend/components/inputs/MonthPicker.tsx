import chevronLeft from '@iconify-icons/mdi/chevron-left';
import chevronRight from '@iconify-icons/mdi/chevron-right';
import { addMonths } from '@prumo/core/time/calendar';
import type { Month } from '@prumo/core/time/units';
import { radii } from '../../constants/theme';
import { useAppTheme } from '../../hooks/useAppTheme';
import { useFormat } from '../../hooks/useFormat';
import { useTexts } from '../../hooks/useTexts';
import { commonTexts } from '../../locales/common';
import { IconButton } from '../common/Button';
import { Text } from '../common/Text';
import { Row } from '../layouts/Stack';

interface Props {
  value: Month;
  onChange: (month: Month) => void;
  latest?: Month;
}

export function MonthPicker({ value, onChange, latest }: Props) {
  const t = useTexts(commonTexts);
  const backgroundColor = useAppTheme().tones.primary.container;
  return (
    <Row gap={0} style={{ backgroundColor, minWidth: 264, borderRadius: radii.pill }}>
      <IconButton
        repeats
        icon={chevronLeft}
        tone="primary"
        label={t('previousMonth')}
        onPress={() => onChange(addMonths(value, -1))}
      />
      <Text aria-live="polite" variant="titleMedium" tone="primary" center fill>
        {useFormat().month(value)}
      </Text>
      <IconButton
        repeats
        icon={chevronRight}
        tone="primary"
        label={t('nextMonth')}
        disabled={latest !== undefined && value >= latest}
        onPress={() => onChange(addMonths(value, 1))}
      />
    </Row>
  );
}
