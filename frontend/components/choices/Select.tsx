import type { Option } from './option';
import { OptionsDialog } from './OptionsDialog';
import { SelectTrigger, type SelectProps } from './SelectTrigger';

/** One of a fixed list. */
export function Select<Value extends string>({
  options,
  onChange,
  ...props
}: SelectProps<Value> & { options: Option<Value>[] }) {
  const value = props.value ?? '';
  return (
    <SelectTrigger {...props} text={options.find((option) => option.value === value)?.label}>
      {(close) => (
        <OptionsDialog
          title={props.label}
          options={options}
          chosen={[value]}
          onPick={onChange}
          onClose={close}
        />
      )}
    </SelectTrigger>
  );
}
