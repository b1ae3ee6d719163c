import undo from '@iconify-icons/mdi/undo';
import { useRowCount, useSheet, useSheetState } from '../../../hooks/treatment/useSheet';
import { useFormat } from '../../../hooks/useFormat';
import { useTexts } from '../../../hooks/useTexts';
import { treatmentTexts } from '../../../locales/treatment/treatment';
import { isRefused, isToTreat } from '../../../services/treatment/sheet';
import { undoLastStep } from '../../../services/treatment/steps';
import { Button } from '../../common/Button';
import { Text } from '../../common/Text';
import { Row, Stack } from '../../layouts/Stack';

function Saving() {
  const t = useTexts(treatmentTexts);
  const { number } = useFormat();
  const waiting = useSheetState((state) => state.waiting);
  const isStalled = useSheetState((state) => state.isStalled);
  const hasSteps = useSheetState(({ history }) => history.length > 0);
  const refused = useRowCount(isRefused);
  const [shown] = (
    [
      { when: isStalled, text: 'stalled', count: waiting, tone: 'danger' },
      { when: waiting > 0, text: 'waiting', count: waiting, tone: 'neutral' },
      { when: refused > 0, text: 'notSaved', count: refused, tone: 'danger' },
      { when: hasSteps, text: 'allSaved', count: 0, tone: 'success' },
    ] as const
  ).filter(({ when }) => when);
  if (!shown) return null;
  return (
    <Text variant="bodySmall" tone={shown.tone} role={isStalled ? 'alert' : undefined}>
      {t(shown.text, { number: number(shown.count) })}
    </Text>
  );
}

function DaysLeft() {
  const t = useTexts(treatmentTexts);
  const { number } = useFormat();
  const unloaded = useSheetState((state) => state.unloaded);
  const loaded = useRowCount(isToTreat);
  const left = unloaded === null ? `${number(loaded)}+` : number(loaded + unloaded);
  return <Text bold>{t('left', { number: left })}</Text>;
}

/** How much is left, whether all is saved, and the way back. */
export function Progress() {
  const t = useTexts(treatmentTexts);
  const sheet = useSheet();
  const hasSteps = useSheetState(({ history }) => history.length > 0);
  return (
    <Row wrap justify="space-between">
      <Stack gap={0} style={{ minWidth: 96 }}>
        <DaysLeft />
        <Saving />
      </Stack>
      <Button
        mode="text"
        icon={undo}
        label={t('undo')}
        disabled={!hasSteps}
        onPress={() => undoLastStep(sheet)}
      />
    </Row>
  );
}
