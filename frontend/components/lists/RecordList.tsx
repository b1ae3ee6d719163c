import magnify from '@iconify-icons/mdi/magnify';
import type { Sort } from '@prumo/core/contracts/paging';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { RecordSearch } from '../../hooks/api/useRecordSearch';
import { useTexts } from '../../hooks/useTexts';
import { commonTexts } from '../../locales/common';
import { Segments } from '../choices/Segments';
import type { Glyph } from '../common/Icon';
import { SearchBox } from '../inputs/SearchBox';
import { PageHead } from '../layouts/Page';
import { Row } from '../layouts/Stack';
import { PageMessage } from '../layouts/States';
import { AddButton } from './AddButton';
import { PagedList } from './PagedList';
import type { Column, Selection } from './table';

interface Props<Item, Key extends string> {
  records: RecordSearch<Item, Key>;
  icon: Glyph;
  texts: { intro: string; add: string; empty: string; search?: string; inactive?: string };
  /** Without it there is no add button. */
  onAdd?: () => void;
  renderItem: (record: Item) => ReactElement;
  /** Takes the place of the cards where its columns fit. The server sorts it. */
  table?: {
    columns: Column<Item, NoInfer<Key>>[];
    onOpen: (record: Item) => void;
    /** The server's order until a column is chosen, if it is not by name. */
    usualSort?: Sort<NoInfer<Key>>;
  };
  selection?: Selection<Item>;
  /** Buttons beside the intro. */
  actions?: ReactNode;
  /** More filters, under the search box. */
  filters?: ReactNode;
}

/** An admin list: search, active or deactivated, paging, and a button to add. */
export function RecordList<Item, Key extends string>({
  records,
  icon,
  texts,
  onAdd,
  table,
  actions,
  filters,
  ...items
}: Props<Item, Key>) {
  const t = useTexts(commonTexts);
  const header = (
    <>
      <PageHead intro={texts.intro} actions={actions} />
      <Row wrap gap={12}>
        <View style={{ flexGrow: 99, flexBasis: 280 }}>
          <SearchBox label={texts.search} value={records.search} onChange={records.setSearch} />
        </View>
        <View style={{ flexGrow: 1, flexBasis: 240 }}>
          <Segments
            label={t('status')}
            value={records.active ? 'active' : 'inactive'}
            onChange={(status) => records.setActive(status === 'active')}
            options={[
              { value: 'active', label: t('activeOnes') },
              { value: 'inactive', label: texts.inactive ?? t('inactiveOnes') },
            ]}
          />
        </View>
      </Row>
      {filters}
    </>
  );
  const empty = records.narrowed ? (
    <PageMessage icon={magnify} tone="neutral" title={t('noMatches')} text={t('noMatchesHint')} />
  ) : (
    <PageMessage icon={icon} title={texts.empty} text={onAdd && t('addFirst')} />
  );
  const sort = records.sort ?? table?.usualSort ?? { key: 'name' as Key, descending: false };
  return (
    <>
      <PagedList
        {...items}
        list={records.list}
        header={header}
        empty={empty}
        table={table && { ...table, sort, onSort: records.setSort }}
      />
      {onAdd && <AddButton label={texts.add} onPress={onAdd} />}
    </>
  );
}
