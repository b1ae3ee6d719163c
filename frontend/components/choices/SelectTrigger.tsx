import menuDown from '@iconify-icons/mdi/menu-down';
import { useState, type ReactNode } from 'react';
import { radii } from '../../constants/theme';
import { useAppTheme } from '../../hooks/useAppTheme';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { InputFrame, type InputProps } from '../inputs/InputFrame';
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
  const { colors } = useAppTheme();
  const fullLabel = useInputLabel(label, optional);
  const tone = error ? 'danger' : 'neutral';
  return (
    <InputFrame hint={hint} error={error}>
      <Touchable
        ref={focusRef}
        aria-label={text ? `${fullLabel}: ${text}` : fullLabel}
        disabled={disabled}
        onPress={onPress}
        style={{
          flexDirection: 'row',
          alignItems: 'center',
          // The measures of Paper's outlined input, which sits beside it.
          minHeight: 50,
          marginTop: 6,
          paddingLeft: 15,
          paddingRight: 14,
          paddingVertical: 8,
          borderRadius: radii.field,
          borderWidth: error ? 2 : 1,
          borderColor: error ? colors.error : colors.outline,
          backgroundColor: colors.background,
        }}
      >
        {text ? (
          <Text
            variant="bodySmall"
            tone={tone}
            style={{
              position: 'absolute',
              top: -9,
              left: 9,
              paddingHorizontal: 5,
              backgroundColor: colors.background,
            }}
          >
            {fullLabel}
          </Text>
        ) : null}
        <Text fill variant="bodyLarge" tone={text ? undefined : tone}>
          {text || fullLabel}
        </Text>
        <Icon icon={menuDown} />
      </Touchable>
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
