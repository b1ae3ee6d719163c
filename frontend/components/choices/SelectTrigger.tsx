import menuDown from '@iconify-icons/mdi/menu-down';
import { useState, type ReactNode } from 'react';
import { TOUCH_TARGET } from '../../constants/theme';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { InputFrame, type InputProps } from '../inputs/InputFrame';
import { OutlinedField } from '../inputs/OutlinedField';
import { useInputLabel } from '../inputs/TextInput';
import { FilterChip } from './FilterChip';

export type SelectProps<Value> = InputProps<Value> & {
  optional?: boolean;
  /** Looks like a filter chip instead of a field. */
  chip?: boolean;
};

type Props = Omit<SelectProps<unknown>, 'onChange'> & {
  /** The choice, in words. */
  text: string | undefined;
  children: (close: () => void) => ReactNode;
};

const choice = {
  flexDirection: 'row',
  alignItems: 'center',
  gap: 8,
  minHeight: TOUCH_TARGET,
  paddingTop: 12,
  paddingBottom: 12,
  paddingRight: 12,
} as const;

/** Paper's label would stop halfway up when a choice is made just as the field appears. */
const unanimated = { animation: { scale: 0 } };

function FieldLook({
  label,
  optional,
  text,
  hint,
  error,
  disabled,
  focusRef,
  onPress,
}: Omit<Props, 'children'> & { onPress: () => void }) {
  const fullLabel = useInputLabel(label, optional);
  const name = text ? `${fullLabel}: ${text}` : fullLabel;
  return (
    <InputFrame hint={hint} error={error}>
      <OutlinedField
        multiline
        hasIcon
        theme={unanimated}
        label={fullLabel}
        value={text ?? ''}
        error={Boolean(error)}
        render={({ style, onLayout }) => (
          <Touchable
            ref={focusRef}
            aria-label={name}
            disabled={disabled}
            onPress={onPress}
            onLayout={onLayout}
            style={[style, choice]}
          >
            <Text variant="bodyLarge" fill>
              {text}
            </Text>
            <Icon icon={menuDown} />
          </Touchable>
        )}
      />
    </InputFrame>
  );
}

/** Shows a choice, and opens the dialog that changes it. */
export function SelectTrigger({ chip, children, ...props }: Props) {
  const [open, setOpen] = useState(false);
  const { label, text, value } = props;
  return (
    <>
      {chip ? (
        <FilterChip
          opens
          label={text || label}
          accessibilityLabel={text && `${label}: ${text}`}
          selected={Boolean(value)}
          onPress={() => setOpen(true)}
        />
      ) : (
        <FieldLook {...props} onPress={() => setOpen(true)} />
      )}
      {open && children(() => setOpen(false))}
    </>
  );
}
