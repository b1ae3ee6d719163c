import { chunk } from 'es-toolkit/array/chunk';
import {
  memo,
  useDeferredValue,
  useMemo,
  useState,
  type ComponentType,
  type ReactElement,
} from 'react';
import { useWindowDimensions, View, type ScrollViewProps } from 'react-native';
import { DESK_ROW, HEADER_HEIGHT } from '../../constants/theme';

const BLOCK_ROWS = 3;
const BLOCK_HEIGHT = BLOCK_ROWS * DESK_ROW;

/** A page's worth on each side of the view, drawn when there is time, so that turning a page draws nothing. */
const SPARE_BLOCKS = 5;

/** A browser then lays out and paints only the blocks that changed. */
const isolated: object = { contain: 'content' };

interface BlockProps {
  keys: string[];
  index: number;
  heights: Map<number, number>;
  Row: ComponentType<{ rowKey: string }>;
}

const Block = memo(function Block({ keys, index, heights, Row }: BlockProps) {
  return (
    <View
      style={isolated}
      onLayout={({ nativeEvent: { layout } }) => layout.height && heights.set(index, layout.height)}
    >
      {keys.map((key) => (
        <Row key={key} rowKey={key} />
      ))}
    </View>
  );
});

/**
 * Draws only the rows near the view, and those around `pinned`. Unlike a FlatList, it can go
 * straight to any row even though a row whose text wraps is taller than the others.
 */
export function useBlockList(keys: string[], pinned: string | undefined, Row: BlockProps['Row']) {
  const blocks = useMemo(() => chunk(keys, BLOCK_ROWS), [keys]);
  const [heights] = useState(() => new Map<number, number>());
  const [top, setTop] = useState(0);
  const inView = Math.floor((useWindowDimensions().height - HEADER_HEIGHT) / BLOCK_HEIGHT);
  const settledTop = useDeferredValue(top, -Infinity);
  const isNear = (index: number, first: number, spare = 0) =>
    index >= first - spare && index < first + inView + spare;
  const pinnedBlock = Math.floor(keys.indexOf(pinned ?? '') / BLOCK_ROWS);
  const heightOf = (index: number) => heights.get(index) ?? BLOCK_HEIGHT;

  const onScroll: ScrollViewProps['onScroll'] = ({ nativeEvent: { contentOffset } }) => {
    let above = 0;
    setTop(blocks.findIndex((_, index) => (above += heightOf(index)) > contentOffset.y));
  };

  const rows: ReactElement[] = [];
  let skipped = 0;
  for (const [index, block] of blocks.entries()) {
    if (index === pinnedBlock || isNear(index, top) || isNear(index, settledTop, SPARE_BLOCKS)) {
      if (skipped > 0) rows.push(<View key={`before ${index}`} style={{ height: skipped }} />);
      rows.push(<Block key={index} keys={block} index={index} heights={heights} Row={Row} />);
      skipped = 0;
    } else skipped += heightOf(index);
  }
  return { rows: [...rows, <View key="rest" style={{ height: skipped }} />], onScroll };
}
