import { useWindowDimensions } from 'react-native';

export function useLayout() {
  const { width, fontScale } = useWindowDimensions();
  return {
    /** The drawer is permanent. */
    wide: width >= 768,
    /** A table fits beside the drawer. */
    roomy: width / fontScale >= 1100,
  };
}
