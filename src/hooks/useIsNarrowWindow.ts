import { useWindowDimensions } from 'react-native';

const NARROW_WIDTH = 350;

/** True on a small phone or with large text, where secondary details are dropped. */
export function useIsNarrowWindow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < NARROW_WIDTH;
}
