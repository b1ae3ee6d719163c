import { useWindowDimensions } from 'react-native';

export function useTerminalLayout() {
  const { width, height } = useWindowDimensions();
  const landscape = width > height;
  const panelWidth = landscape ? width * 0.55 : width;
  return {
    landscape,
    panelWidth,
    /** A tablet or a desktop, read from further away than a phone. */
    large: Math.min(width, height) >= 600,
    clockSize: Math.round(Math.min(panelWidth / 5, height / (landscape ? 5.5 : 11))),
  };
}
