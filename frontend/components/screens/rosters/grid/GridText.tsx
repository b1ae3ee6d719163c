import type { ComponentProps } from 'react';
import { Text } from '../../../common/Text';

/** A column cannot widen, so its text keeps its size. Each day opens in a dialog that does not. */
export const GridText = (props: ComponentProps<typeof Text>) => (
  <Text
    aria-hidden
    center
    variant="bodySmall"
    maxFontSizeMultiplier={1}
    selectable={false}
    {...props}
  />
);
