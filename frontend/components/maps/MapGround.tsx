import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { radii } from '../../constants/theme';
import { useAppTheme } from '../../hooks/useAppTheme';

/** A map's rounded ground. It is drawn on once its width is known. */
export function MapGround({
  height,
  children,
}: {
  height: number;
  children: (width: number) => ReactNode;
}) {
  const [width, setWidth] = useState(0);
  const backgroundColor = useAppTheme().colors.surfaceVariant;
  return (
    <View
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={{ height, overflow: 'hidden', borderRadius: radii.card, backgroundColor }}
    >
      {width > 0 && children(width)}
    </View>
  );
}
