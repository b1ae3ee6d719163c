import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { textScales } from '../../constants/terminal-theme';
import { useTerminalSettings } from '../../stores/terminal-settings';

/** How tall everything is at the normal text size. */
const fullHeightOf = (large: boolean, landscape: boolean) =>
  (large ? 470 : 340) + (landscape ? 0 : 360);

export function useTerminalLayout() {
  const { width, height, fontScale } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const textScale = fontScale * useTerminalSettings(({ textSize }) => textScales[textSize]);
  const landscape = width > height;
  const large = Math.min(width, height) >= 600;
  const tight = height - top - bottom < fullHeightOf(large, landscape) * textScale;
  const panelWidth = landscape ? width * 0.55 : width;
  const uprightShare = tight ? 14 : 11;
  return {
    landscape,
    panelWidth,
    /** A tablet or a desktop, read from further away than a phone. */
    large,
    /** The date and the hints give way, so that the whole keypad stays in view. */
    tight,
    clockSize: Math.round(Math.min(panelWidth / 5, height / (landscape ? 5.5 : uprightShare))),
  };
}
