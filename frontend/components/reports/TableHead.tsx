import arrowDown from '@iconify-icons/mdi/arrow-down';
import arrowUp from '@iconify-icons/mdi/arrow-up';
import { radii, TOUCH_TARGET } from '../../constants/theme';
import { useAppTheme } from '../../hooks/useAppTheme';
import { useTexts } from '../../hooks/useTexts';
import { reportTexts } from '../../locales/reports/reports';
import { Select } from '../choices/Select';
import { IconButton } from '../common/Button';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { Row } from '../layouts/Stack';
import type { FigureColumn } from './figure-column';
import { cells } from './PersonRow';
import { BY_NAME, type Sort } from './sorting';

interface Props {
  columns: FigureColumn[];
  count: number;
  /** A heading over each column, in place of one menu. */
  spread: boolean;
  sort: Sort;
  onSort: (key: string) => void;
}

/** Long headings wrap before they meet their neighbour. */
const HEADING_WIDTH = '84%';

export function TableHead({ columns, count, spread, sort, onSort }: Props) {
  const t = useTexts(reportTexts);
  const { colors } = useAppTheme();
  const people = t('people', { count });
  const choices = [{ key: BY_NAME, name: spread ? people : t('name') }, ...columns];
  const arrow = sort.descending ? arrowDown : arrowUp;
  const order = t(sort.descending ? 'descending' : 'ascending', {
    column: choices.find(({ key }) => key === sort.key)?.name ?? '',
  });

  const headings = choices.map(({ key, name }) => (
    <Touchable
      key={key}
      aria-label={key === sort.key ? order : t('sortBy', { column: name })}
      onPress={() => onSort(key)}
      style={[
        key === BY_NAME ? cells.name : [cells.figure, { justifyContent: 'flex-end' }],
        { flexDirection: 'row', alignItems: 'center', gap: 2, minHeight: TOUCH_TARGET + 8 },
      ]}
    >
      {key === sort.key && <Icon icon={arrow} size={14} tone="primary" />}
      <Text
        variant="labelMedium"
        tone={key === sort.key ? 'primary' : 'neutral'}
        style={key !== BY_NAME && { maxWidth: HEADING_WIDTH, textAlign: 'right' }}
      >
        {name}
      </Text>
    </Touchable>
  ));

  const menu = (
    <Row wrap fill justify="space-between" gap={0} style={{ paddingLeft: 12 }}>
      <Text variant="labelLarge" tone="neutral">
        {people}
      </Text>
      <Row gap={0}>
        <Select
          chip
          label={t('sort')}
          value={sort.key}
          options={choices.map(({ key, name }) => ({ value: key, label: name }))}
          onChange={onSort}
        />
        <IconButton icon={arrow} tone="primary" label={order} onPress={() => onSort(sort.key)} />
      </Row>
    </Row>
  );

  return (
    <Row
      gap={0}
      style={{
        paddingRight: spread ? 8 : 0,
        borderWidth: 1,
        borderColor: colors.outlineVariant,
        borderTopLeftRadius: radii.card,
        borderTopRightRadius: radii.card,
        backgroundColor: colors.surfaceVariant,
      }}
    >
      {spread ? headings : menu}
    </Row>
  );
}
