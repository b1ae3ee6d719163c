import type { ReactElement } from 'react';
import { FlatList, View } from 'react-native';
import { useTexts } from '../../hooks/useTexts';
import { commonTexts } from '../../locales/common';
import { Dialog } from '../modals/Dialog';
import type { Option } from './option';
import { Toggle } from './Toggles';

interface Props<Value extends string> {
  title: string;
  options: Option<Value>[];
  chosen: readonly string[];
  multiple?: boolean;
  onPick: (value: Value) => void;
  onClose: () => void;
  searchBox?: ReactElement;
  footer?: ReactElement;
  onEndReached?: () => void;
}

export function OptionsDialog<Value extends string>({
  title,
  options,
  chosen,
  multiple,
  onPick,
  onClose,
  searchBox,
  footer,
  onEndReached,
}: Props<Value>) {
  const t = useTexts(commonTexts);
  return (
    <Dialog bare title={title} onClose={onClose} closeLabel={t(multiple ? 'done' : 'cancel')}>
      {searchBox && <View style={{ paddingHorizontal: 20, paddingBottom: 8 }}>{searchBox}</View>}
      <FlatList
        data={options}
        extraData={chosen}
        keyExtractor={({ value }) => value}
        keyboardShouldPersistTaps="handled"
        initialNumToRender={20}
        onEndReached={onEndReached}
        // A fixed height keeps the search box still while the results change.
        style={searchBox ? { height: 340 } : { maxHeight: 480 }}
        contentContainerStyle={{ paddingHorizontal: 16, paddingVertical: 2 }}
        ListFooterComponent={footer}
        renderItem={({ item }) => (
          <Toggle
            kind={multiple ? 'checkbox' : 'radio'}
            label={item.label}
            hint={item.description}
            value={chosen.includes(item.value)}
            onChange={() => {
              onPick(item.value);
              if (!multiple) onClose();
            }}
          />
        )}
      />
    </Dialog>
  );
}
