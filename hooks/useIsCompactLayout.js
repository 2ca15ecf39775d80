import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 350;

/** Returns whether a narrow window or a large font scale leaves too little room for text beside decoration. */
export function useIsCompactLayout() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}
