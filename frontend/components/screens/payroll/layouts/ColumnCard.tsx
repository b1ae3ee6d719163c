import alertCircle from '@iconify-icons/mdi/alert-circle-outline';
import chevronDown from '@iconify-icons/mdi/chevron-down';
import chevronUp from '@iconify-icons/mdi/chevron-up';
import {
  isItemField,
  positionsOf,
  type LayoutColumn,
  type PayrollLayout,
} from '@prumo/core/rules/payroll/layout';
import { payItemName } from '@prumo/core/rules/payroll/pay-items';
import type { ReactNode } from 'react';
import { radii } from '../../../../constants/theme';
import { useAppTheme } from '../../../../hooks/useAppTheme';
import { useTexts } from '../../../../hooks/useTexts';
import { layoutTexts } from '../../../../locales/payroll/layouts';
import { useLanguage } from '../../../../stores/preferences';
import { Card } from '../../../common/Card';
import { Icon } from '../../../common/Icon';
import { Tag } from '../../../common/Tag';
import { Text } from '../../../common/Text';
import { Touchable } from '../../../common/Touchable';
import { Row, Stack } from '../../../layouts/Stack';
import type { ColumnListName } from './layout-form';

interface Props {
  layout: PayrollLayout;
  list: ColumnListName;
  index: number;
  open: boolean;
  faultyPart: keyof LayoutColumn | undefined;
  onToggle: () => void;
  children: ReactNode;
}

/** A column in one line, which opens into its fields. */
export function ColumnCard({ layout, list, index, open, faultyPart, onToggle, children }: Props) {
  const t = useTexts(layoutTexts);
  const language = useLanguage();
  const { colors } = useAppTheme();
  const column = layout[list][index];
  if (!column) return null;

  const { field, text, item } = column;
  const positions = layout.separator === '' && positionsOf(layout[list], index);
  const details = [
    positions ? t('positions', positions) : t('columnNumber', { number: index + 1 }),
    field === 'text' && text && `“${text}”`,
    layout.linePer === 'employee' && isItemField(field) && item && payItemName(item, language),
  ];
  return (
    <Card
      selected={open}
      style={[{ gap: 0, padding: 0 }, open && { backgroundColor: colors.background }]}
    >
      <Touchable aria-expanded={open} onPress={onToggle} style={{ borderRadius: radii.card }}>
        <Row style={{ paddingHorizontal: 12, paddingVertical: 8 }}>
          <Stack fill gap={0}>
            <Text variant="titleSmall">{t(`field.${field}`)}</Text>
            <Text variant="bodySmall" tone="neutral">
              {details.filter(Boolean).join(' · ')}
            </Text>
          </Stack>
          {faultyPart && <Tag tone="danger" icon={alertCircle} label={t(faultyPart)} />}
          <Icon icon={open ? chevronUp : chevronDown} />
        </Row>
      </Touchable>
      {open && (
        <Stack gap={4} style={{ padding: 12, paddingBottom: 4 }}>
          {children}
        </Stack>
      )}
    </Card>
  );
}
