import { useWindowDimensions } from 'react-native';
import { textScale } from '../theme/platform-type';

const MIN_FULL_HEIGHT = 700;

/** Whether decoration must shrink or go for the content to fit at this text size. */
export function useIsShortWindow(): boolean {
  return useWindowDimensions().height < MIN_FULL_HEIGHT * textScale();
}
