import { useState } from 'react';
import { useTexts } from '../../hooks/useTexts';
import { commonTexts } from '../../locales/common';
import { Button } from '../common/Button';

const PER_PRESS = 50;

/** The first few of a long list, and a button for more while there are any. */
export function useShowMore<Item>(items: readonly Item[], atFirst = 5) {
  const t = useTexts(commonTexts);
  const [count, setCount] = useState(atFirst);
  const moreButton = items.length > count && (
    <Button
      mode="text"
      label={t('showMore', { count: items.length - count })}
      onPress={() => setCount(count + PER_PRESS)}
    />
  );
  return { shown: items.slice(0, count), moreButton };
}
