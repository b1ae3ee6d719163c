import { Children, isValidElement, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useOwnWidth } from '../../hooks/useOwnWidth';

interface Props {
  /** As many equal columns as fit at this width each. */
  minColumnWidth?: number;
  gap?: number;
  children: ReactNode;
}

/** Fields or cards side by side where there is room, and stacked where there is not. */
export function Grid({ minColumnWidth = 240, gap = 12, children }: Props) {
  const window = useWindowDimensions();
  const { width, onLayout } = useOwnWidth();
  const cells = Children.toArray(children).filter(isValidElement);
  const fitting = Math.floor(width / (minColumnWidth * window.fontScale + gap));
  // Six cells make two rows of three, not a row of five and an orphan.
  const columns = Math.ceil(cells.length / Math.ceil(cells.length / Math.max(1, fitting)));
  return (
    <View onLayout={onLayout} style={{ flexDirection: 'row', flexWrap: 'wrap', margin: -gap / 2 }}>
      {cells.map((cell) => (
        <View key={cell.key} style={{ width: `${99.99 / columns}%`, padding: gap / 2 }}>
          {cell}
        </View>
      ))}
    </View>
  );
}
