import chevronRight from '@iconify-icons/mdi/chevron-right';
import clock from '@iconify-icons/mdi/clock-outline';
import clockPlus from '@iconify-icons/mdi/clock-plus-outline';
import { toneOfProblems, useDayWords } from '../../../hooks/treatment/useDayWords';
import { useSheet, useSheetState } from '../../../hooks/treatment/useSheet';
import type { TreatmentActions } from '../../../hooks/treatment/useTreatmentActions';
import { useFormat } from '../../../hooks/useFormat';
import { useTexts } from '../../../hooks/useTexts';
import { treatmentTexts } from '../../../locales/treatment/treatment';
import { isToTreat, setTicked } from '../../../services/treatment/sheet';
import { Checkbox } from '../../choices/Toggles';
import { Button, IconButton } from '../../common/Button';
import { Card } from '../../common/Card';
import { Fact } from '../../common/Fact';
import { Tag } from '../../common/Tag';
import { Text } from '../../common/Text';
import { Balance } from '../../hours/Balance';
import { DayChips } from '../../hours/DayChips';
import { Row, Stack } from '../../layouts/Stack';
import { DayStatus } from './DayStatus';

export function DayCard({ rowKey, actions }: { rowKey: string; actions: TreatmentActions }) {
  const t = useTexts(treatmentTexts);
  const sheet = useSheet();
  const words = useDayWords();
  const format = useFormat();
  const day = useSheetState(({ days }) => days.get(rowKey));
  const outcome = useSheetState(({ outcomes }) => outcomes.get(rowKey));
  const isTicked = useSheetState(({ ticked }) => ticked.has(rowKey));
  const isOpen = useSheetState((state) => isToTreat(state, rowKey));
  if (!day) return null;

  const { employeeName, problems, suggestion, heldBy } = day;
  const date = format.shortDate(day.date);
  const asked = words.asked(day);
  return (
    <Card
      selected={isTicked}
      stripe={problems.length > 0 ? toneOfProblems(problems) : 'success'}
      style={{ padding: 12, paddingTop: 4 }}
    >
      <Row gap={0} style={{ marginHorizontal: -10 }}>
        <Checkbox
          labelHidden
          label={t('tick', { day: `${employeeName}, ${date}` })}
          value={isTicked}
          disabled={!isOpen || heldBy !== null}
          onChange={(ticks) => setTicked(sheet, [rowKey], ticks)}
        />
        <Stack fill gap={0} style={{ marginRight: 8 }}>
          <Text bold>{employeeName}</Text>
          <Text variant="bodySmall" tone="neutral">
            {date}
          </Text>
        </Stack>
        {!problems.includes('incomplete') && <Balance minutes={day.balanceMin} />}
        <IconButton
          icon={chevronRight}
          label={t('openDay')}
          onPress={() => actions.openDay(rowKey)}
        />
      </Row>
      <Fact icon={clock} text={words.plan(day)} />
      <Row wrap gap={6}>
        <DayChips day={day} />
        {words.problems(day).map((tag) => (
          <Tag key={tag.label} {...tag} />
        ))}
        {isOpen && asked ? <Tag label={asked} /> : null}
      </Row>
      {outcome && <DayStatus outcome={outcome} />}
      {isOpen && heldBy && <Text tone="neutral">{t(`held.${heldBy}`)}</Text>}
      {isOpen && !heldBy && (
        <Row justify="flex-end">
          <IconButton
            icon={clockPlus}
            tone="primary"
            label={t('addTimeTo', { day: `${employeeName}, ${date}` })}
            onPress={() => actions.run('type', [day])}
          />
          {suggestion && (
            <Button
              mode="tonal"
              label={words.fix('do', day, suggestion)}
              onPress={() => actions.run('accept', [day])}
              style={{ flexShrink: 1 }}
            />
          )}
        </Row>
      )}
    </Card>
  );
}
