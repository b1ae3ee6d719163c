import { useState } from 'react';
import {
  useRecordNames,
  useRecordOptions,
  type RecordFilter,
  type RecordKind,
} from '../../hooks/api/useRecordOptions';
import { useDebounced } from '../../hooks/useDebounced';
import { useTexts } from '../../hooks/useTexts';
import { commonTexts } from '../../locales/common';
import { Text } from '../common/Text';
import { SearchBox } from '../inputs/SearchBox';
import { Loaded } from '../layouts/States';
import { loadMore } from '../lists/PagedList';
import { OptionsDialog } from './OptionsDialog';
import { SelectTrigger, type SelectProps } from './SelectTrigger';

type Source = RecordFilter & {
  kind: RecordKind;
  /** Offers the empty value under this name, such as "All teams". */
  noneLabel?: string;
};

type DialogProps = Source & {
  label: string;
  chosen: readonly string[];
  multiple?: boolean;
  onPick: (id: string) => void;
  onClose: () => void;
};

function RecordsDialog({ kind, noneLabel, withInactive, leaders, label, ...dialog }: DialogProps) {
  const t = useTexts(commonTexts);
  const [search, setSearch] = useState('');
  const { list, options } = useRecordOptions(kind, useDebounced(search), { withInactive, leaders });
  // A choice that would not be offered today, such as a demoted manager, must be there to be unticked.
  const [ticked] = useState(dialog.multiple ? dialog.chosen : []);
  const unlisted = useRecordNames(kind, ticked)
    .map((name, index) => ({ value: ticked[index] ?? '', label: name }))
    .filter(({ value }) => !options.some((option) => option.value === value));
  const atTop = noneLabel ? [{ value: '', label: noneLabel }] : unlisted;
  return (
    <OptionsDialog
      {...dialog}
      title={label}
      options={search ? options : [...atTop, ...options]}
      searchBox={<SearchBox value={search} onChange={setSearch} />}
      onEndReached={() => loadMore(list)}
      footer={
        <Loaded query={list}>
          {({ length }) =>
            length === 0 && (
              <Text center tone="neutral" style={{ padding: 24 }}>
                {t('noMatches')}
              </Text>
            )
          }
        </Loaded>
      }
    />
  );
}

/** One employee, team, shift or position, searched on the server. No choice is the empty string. */
export function RecordSelect(props: SelectProps<string> & Source) {
  const { kind, value, noneLabel, onChange } = props;
  const [name = noneLabel] = useRecordNames(kind, value ? [value] : []);
  return (
    <SelectTrigger {...props} text={name}>
      {(close) => (
        <RecordsDialog {...props} chosen={[value ?? '']} onPick={onChange} onClose={close} />
      )}
    </SelectTrigger>
  );
}

export function RecordMultiSelect(props: SelectProps<string[]> & Source) {
  const chosen = props.value ?? [];
  const toggle = (id: string) =>
    props.onChange(chosen.includes(id) ? chosen.filter((other) => other !== id) : [...chosen, id]);
  return (
    <SelectTrigger
      {...props}
      value={chosen.length}
      text={useRecordNames(props.kind, chosen).join(', ')}
    >
      {(close) => (
        <RecordsDialog {...props} multiple chosen={chosen} onPick={toggle} onClose={close} />
      )}
    </SelectTrigger>
  );
}
