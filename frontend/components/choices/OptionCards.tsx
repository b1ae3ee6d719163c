import { View } from 'react-native';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { InputFrame, type InputProps } from '../inputs/InputFrame';
import { Grid } from '../layouts/Grid';
import { Stack } from '../layouts/Stack';
import type { Option } from './option';
import { ToggleMark } from './Toggles';

type Props<Value extends string> = InputProps<Value> & { options: Option<Value>[] };

/** One of a few options that each need a sentence. */
export const OptionCards = <Value extends string>({
  label,
  options,
  value,
  onChange,
  hint,
  error,
}: Props<Value>) => (
  <InputFrame hint={hint} error={error}>
    <View role="radiogroup" aria-label={label}>
      <Grid minColumnWidth={320} gap={8}>
        {options.map((option) => {
          const chosen = option.value === value;
          return (
            <Card
              key={option.value}
              role="radio"
              aria-checked={chosen}
              selected={chosen}
              onPress={() => onChange(option.value)}
              style={{
                flexGrow: 1,
                flexDirection: 'row',
                alignItems: 'center',
                gap: 12,
                padding: 12,
              }}
            >
              <ToggleMark kind="radio" checked={chosen} />
              <Stack fill gap={0}>
                <Text variant="titleSmall">{option.label}</Text>
                {option.description ? (
                  <Text variant="bodySmall" tone="neutral">
                    {option.description}
                  </Text>
                ) : null}
              </Stack>
              {option.icon && <Icon icon={option.icon} tone={chosen ? 'primary' : 'neutral'} />}
            </Card>
          );
        })}
      </Grid>
    </View>
  </InputFrame>
);
