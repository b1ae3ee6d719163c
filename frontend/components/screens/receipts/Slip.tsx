import { Children, Fragment, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Line, Path } from 'react-native-svg';
import { radii } from '../../../constants/theme';
import { useAppTheme } from '../../../hooks/useAppTheme';
import { Stack } from '../../layouts/Stack';

const TEETH = 28;
const TORN_EDGE = `M0 0${'l1 7 1-7'.repeat(TEETH)}`;

/** A strip of paper, torn off at the bottom, with a dashed rule between its children. */
export function Slip({ children }: { children: ReactNode }) {
  const { surface, outline, outlineVariant } = useAppTheme().colors;
  return (
    <View>
      <Stack
        gap={14}
        style={{
          padding: 20,
          borderWidth: 1,
          borderBottomWidth: 0,
          borderTopLeftRadius: radii.card,
          borderTopRightRadius: radii.card,
          borderColor: outlineVariant,
          backgroundColor: surface,
        }}
      >
        {Children.toArray(children).map((part, index) => (
          <Fragment key={index}>
            {index > 0 && (
              <Svg aria-hidden width="100%" height={1}>
                <Line x2="100%" stroke={outline} strokeDasharray="4 4" />
              </Svg>
            )}
            {part}
          </Fragment>
        ))}
      </Stack>
      <Svg
        aria-hidden
        width="100%"
        height={8}
        viewBox={`0 0 ${2 * TEETH} 8`}
        preserveAspectRatio="none"
      >
        <Path
          d={TORN_EDGE}
          fill={surface}
          stroke={outlineVariant}
          vectorEffect="non-scaling-stroke"
        />
      </Svg>
    </View>
  );
}
