import { chunk } from 'es-toolkit/array/chunk';
import { memo, useMemo, useState, type ComponentType } from 'react';
import { useWindowDimensions, View, type ScrollViewProps } from 'react-native';
import { DESK_ROW } from '../../constants/theme';

const BLOCK_ROWS = 8;
const BLOCK_HEIGHT = BLOCK_ROWS * DESK_ROW;

interface BlockProps {
  keys: string[];
  index: number;
  heights: Map<number, number>;
  /** Without it, the block only holds its place. */
  Row?: ComponentType<{ rowKey: string }>;
}

const Block = memo(function Block({ keys, index, heights, Row }: BlockProps) {
  if (!Row) return <View style={{ height: heights.get(index) ?? keys.length * DESK_ROW }} />;
  return (
    <View
      key="drawn"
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
  const inView = Math.ceil(useWindowDimensions().height / BLOCK_HEIGHT);
  const pinnedBlock = Math.floor(keys.indexOf(pinned ?? '') / BLOCK_ROWS);

  const onScroll: ScrollViewProps['onScroll'] = ({ nativeEvent: { contentOffset } }) => {
    let above = 0;
    setTop(
      blocks.findIndex((_, at) => (above += heights.get(at) ?? BLOCK_HEIGHT) > contentOffset.y),
    );
  };
  const rows = useMemo(
    () =>
      blocks.map((block, index) => {
        const isDrawn = index === pinnedBlock || (index >= top - 1 && index <= top + inView);
        const shown = isDrawn ? Row : undefined;
        return <Block key={index} keys={block} index={index} heights={heights} Row={shown} />;
      }),
    [blocks, pinnedBlock, top, inView, heights, Row],
  );
  return { rows, onScroll };
}
