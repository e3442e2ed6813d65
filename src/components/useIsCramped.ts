import { useWindowDimensions } from 'react-native';

/** The least width, at the usual text size, that leaves a row's words room beside its ornaments. */
const ROOMY_WIDTH = 280;

/** True when the system's text is so large for this screen that a long word would break in two. */
export function useIsCramped(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < ROOMY_WIDTH;
}
