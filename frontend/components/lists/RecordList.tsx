import magnify from '@iconify-icons/mdi/magnify';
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

interface Props<Item> {
  records: RecordSearch<Item>;
  icon: Glyph;
  texts: { intro: string; add: string; empty: string; search?: string };
  /** Without it there is no add button. */
  onAdd?: () => void;
  renderItem: (record: Item) => ReactElement;
  /** Buttons beside the intro. */
  actions?: ReactNode;
  /** More filters, under the search box. */
  filters?: ReactNode;
}

/** An admin list: search, active or deactivated, paging, and a button to add. */
export function RecordList<Item>({
  records,
  icon,
  texts,
  onAdd,
  renderItem,
  actions,
  filters,
}: Props<Item>) {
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
              { value: 'inactive', label: t('inactiveOnes') },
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
  return (
    <>
      <PagedList list={records.list} header={header} empty={empty} renderItem={renderItem} />
      {onAdd && <AddButton label={texts.add} onPress={onAdd} />}
    </>
  );
}
