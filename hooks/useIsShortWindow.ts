import { useWindowDimensions } from 'react-native';

const MAX_SHORT_HEIGHT = 480;

/** True on a phone in landscape, where stacked bars would leave no height for a list. */
export function useIsShortWindow(): boolean {
  return useWindowDimensions().height < MAX_SHORT_HEIGHT;
}
