import menuDown from '@iconify-icons/mdi/menu-down';
import { useState, type ReactNode } from 'react';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { InputFrame, type InputProps } from '../inputs/InputFrame';
import { OutlinedFrame, valuePadding } from '../inputs/OutlinedFrame';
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
      <OutlinedFrame
        label={fullLabel}
        empty={!text}
        invalid={Boolean(error)}
        trailing={<Icon icon={menuDown} />}
        button={{ ref: focusRef, 'aria-label': name, disabled, onPress }}
      >
        <Text variant="bodyLarge" style={valuePadding}>
          {text}
        </Text>
      </OutlinedFrame>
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
