import { InputFrame, type InputProps } from '../inputs/InputFrame';
import { Row } from '../layouts/Stack';
import { FilterChip } from './FilterChip';
import type { Option } from './option';

type Props<Value> = InputProps<Value[]> & { options: (Pick<Option, 'label'> & { value: Value })[] };

/** Any of a few short options. The value keeps their order. */
export function ChipChoices<Value>({ label, options, value, onChange, hint, error }: Props<Value>) {
  const isChosen = (option: Value) => value?.includes(option) ?? false;
  const toggle = (pressed: Value) =>
    onChange(
      options.map((option) => option.value).filter((each) => isChosen(each) !== (each === pressed)),
    );
  return (
    <InputFrame hint={hint} error={error}>
      <Row wrap role="group" aria-label={label} style={{ rowGap: 0 }}>
        {options.map((option) => (
          <FilterChip
            key={option.label}
            label={option.label}
            selected={isChosen(option.value)}
            onPress={() => toggle(option.value)}
          />
        ))}
      </Row>
    </InputFrame>
  );
}
