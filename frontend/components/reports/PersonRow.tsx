import chevronRight from '@iconify-icons/mdi/chevron-right';
import type { Month } from '@prumo/core/time/units';
import { memo } from 'react';
import { radii } from '../../constants/theme';
import { NO_FIGURE, useFigureText } from '../../hooks/reports/useFigureText';
import { useAppTheme } from '../../hooks/useAppTheme';
import { useScreens } from '../../hooks/useScreens';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { Row, Stack } from '../layouts/Stack';
import { isBlank, toneOf, type FigureColumn, type PersonFigures } from './figure-column';

export const cells = {
  name: { flexGrow: 3, flexShrink: 1, flexBasis: 180, paddingLeft: 16 },
  figure: { flexGrow: 1, flexShrink: 1, flexBasis: 96, paddingRight: 8 },
} as const;

interface Props {
  person: PersonFigures;
  columns: FigureColumn[];
}

const Identity = ({ person }: Pick<Props, 'person'>) => (
  <>
    <Text variant="titleSmall">{person.name}</Text>
    <Text variant="bodySmall" tone="neutral">
      {person.caption}
    </Text>
  </>
);

function Spread({ person, columns }: Props) {
  const textOf = useFigureText();
  return (
    <Row gap={0}>
      <Stack gap={0} style={cells.name}>
        <Identity person={person} />
      </Stack>
      {columns.map((column) => {
        const value = person.figures[column.key];
        const tone = toneOf(column, value);
        const blank = isBlank(column, value);
        return (
          <Text
            key={column.key}
            bold={Boolean(tone)}
            tone={blank ? 'neutral' : tone}
            style={[cells.figure, { textAlign: 'right' }]}
          >
            {blank ? NO_FIGURE : textOf(value, column.unit)}
          </Text>
        );
      })}
    </Row>
  );
}

function Stacked({ person, columns, lead }: Props & { lead: FigureColumn }) {
  const textOf = useFigureText();
  const valueOf = (column: FigureColumn, variant: 'titleMedium' | 'labelMedium') => (
    <Text variant={variant} tone={toneOf(column, person.figures[column.key])}>
      {textOf(person.figures[column.key], column.unit)}
    </Text>
  );
  const others = columns.filter(
    (each) => each !== lead && !isBlank(each, person.figures[each.key]),
  );
  return (
    <Stack gap={4} style={{ paddingLeft: 12 }}>
      <Row gap={4}>
        <Stack fill gap={0}>
          <Identity person={person} />
        </Stack>
        <Stack gap={0} align="flex-end" style={{ maxWidth: '45%', paddingLeft: 8 }}>
          {valueOf(lead, 'titleMedium')}
          <Text variant="bodySmall" tone="neutral" style={{ textAlign: 'right' }}>
            {lead.name}
          </Text>
        </Stack>
        <Icon icon={chevronRight} size={20} />
      </Row>
      {others.length > 0 && (
        <Row wrap style={{ columnGap: 12, rowGap: 2 }}>
          {others.map((column) => (
            <Text key={column.key} variant="bodySmall" tone="neutral">
              {column.name} {valueOf(column, 'labelMedium')}
            </Text>
          ))}
        </Row>
      )}
    </Stack>
  );
}

type RowProps = Props & {
  month: Month;
  /** Where there is no room for columns, the figure that stands beside the name. */
  lead: FigureColumn | undefined;
  last: boolean;
};

/** Opens the person's mirror. */
export const PersonRow = memo(function PersonRow({ month, lead, last, ...row }: RowProps) {
  const { colors } = useAppTheme();
  const screens = useScreens();
  const textOf = useFigureText();
  const { employeeId, name, caption, figures } = row.person;
  const spoken = row.columns.map((each) => `${each.name} ${textOf(figures[each.key], each.unit)}`);
  return (
    <Touchable
      aria-label={[name, caption, ...spoken].join(', ')}
      onPress={() => screens.navigate('Mirror', { employeeId, month })}
      style={[
        {
          paddingVertical: 10,
          paddingRight: 8,
          borderWidth: 1,
          borderTopWidth: 0,
          borderColor: colors.outlineVariant,
          backgroundColor: colors.surface,
        },
        last && { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
      ]}
    >
      {lead ? <Stacked {...row} lead={lead} /> : <Spread {...row} />}
    </Touchable>
  );
});
