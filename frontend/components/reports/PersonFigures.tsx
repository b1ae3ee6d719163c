import chevronRight from '@iconify-icons/mdi/chevron-right';
import { NO_FIGURE } from '@prumo/core/rules/reports/figures';
import { useFigureText } from '../../hooks/reports/useFigureText';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { Row, Stack } from '../layouts/Stack';
import { isBlank, toneOf, type FigureColumn, type PersonFigures } from './figure-column';

interface Props {
  person: PersonFigures;
}

export const Identity = ({ person }: Props) => (
  <Stack fill gap={0}>
    <Text variant="titleSmall">{person.name}</Text>
    <Text variant="bodySmall" tone="neutral">
      {person.caption}
    </Text>
  </Stack>
);

export function FigureCell({ person, column }: Props & { column: FigureColumn }) {
  const textOf = useFigureText();
  const value = person.figures[column.key];
  const tone = toneOf(column, value);
  const blank = isBlank(column, value);
  return (
    <Text bold={Boolean(tone)} tone={blank ? 'neutral' : tone}>
      {blank ? NO_FIGURE : textOf(value, column.unit)}
    </Text>
  );
}

type StackedProps = Props & { columns: FigureColumn[]; lead: FigureColumn };

/** Where there is no room for columns, `lead` stands beside the name and the others under it. */
export function StackedFigures({ person, columns, lead }: StackedProps) {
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
    <Stack fill gap={4} style={{ paddingLeft: 4, paddingVertical: 10 }}>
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
