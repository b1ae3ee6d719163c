import { Button } from '../common/Button';
import { loadMore, type Paging } from './PagedList';

/** For a list inside a page, whose end no scrolling announces. */
export function MoreButton({ list, label }: { list: Paging; label: string }) {
  if (!list.hasNextPage) return null;
  return (
    <Button
      mode="text"
      label={label}
      busy={list.isFetchingNextPage}
      onPress={() => loadMore(list)}
    />
  );
}
