import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 360;

/** True on a small phone, or when large text leaves as little room as one has. */
export function useIsCompactLayout(): boolean {
  const { width, fontScale } = useWindowDimensions();
  // Gutters, icons and titles grow less than body text, so the full scale would overstate it.
  return width / Math.sqrt(fontScale) < MIN_REGULAR_WIDTH;
}
