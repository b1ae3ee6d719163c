import { isAmong } from '../../../hooks/oversight/useTopics';
import { letteredCommands } from '../../../hooks/treatment/useGridKeys';
import { useSheet, useSheetState } from '../../../hooks/treatment/useSheet';
import { commands, type TreatmentActions } from '../../../hooks/treatment/useTreatmentActions';
import { useTexts } from '../../../hooks/useTexts';
import { treatmentTexts } from '../../../locales/treatment/treatment';
import { chosenDays, isToTreat } from '../../../services/treatment/sheet';
import { FilterRow } from '../../choices/FilterRow';
import { Button } from '../../common/Button';
import { Text } from '../../common/Text';
import { Row, Stack } from '../../layouts/Stack';

interface Props {
  actions: TreatmentActions;
  /** The grid has a cursor and keys. Cards have only their ticks. */
  atDesk?: boolean;
}

/** What can be done to the ticked days, or to the one under the cursor. */
export function Commands({ actions, atDesk }: Props) {
  const t = useTexts(treatmentTexts);
  const sheet = useSheet();
  const count = useSheetState(({ ticked }) => ticked.size);
  const isCursorOpen = useSheetState((state) => isToTreat(state, state.cursor ?? ''));
  if (!atDesk && count === 0) return null;
  return (
    <Stack gap={4}>
      <FilterRow>
        {commands.map((command) => {
          const label = t(`command.${command}`);
          const hasKey = atDesk && isAmong(letteredCommands, command);
          return (
            <Button
              key={command}
              mode={command === 'accept' ? 'filled' : 'text'}
              label={hasKey ? `${label} (${t(`key.${command}`)})` : label}
              disabled={count === 0 && !isCursorOpen}
              onPress={() => actions.run(command, chosenDays(sheet.getState()))}
            />
          );
        })}
        {atDesk && (
          <Button
            mode="text"
            label={`${t('openDay')} (${t('key.open')})`}
            onPress={() => actions.openDay(sheet.getState().cursor)}
            style={{ marginLeft: 'auto' }}
          />
        )}
      </FilterRow>
      <Row wrap gap={12}>
        {count > 0 && (
          <Text bold variant="bodySmall" tone="primary">
            {t('ticked', { count })}
          </Text>
        )}
        {atDesk && (
          <Text variant="bodySmall" tone="neutral">
            {t('keys')}
          </Text>
        )}
      </Row>
    </Stack>
  );
}
