import {useWindowDimensions} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {sizes, spacing} from './tokens';

const MIN_REGULAR_HEIGHT = 640;
const MIN_TABLET_SIZE = 600;

export function useIsTablet(): boolean {
  const {width, height} = useWindowDimensions();
  return Math.min(width, height) >= MIN_TABLET_SIZE;
}

/** Returns true if the window height is below `MIN_REGULAR_HEIGHT`. */
export function useIsWindowShort(): boolean {
  return useWindowDimensions().height < MIN_REGULAR_HEIGHT;
}

/** Returns the width of a screen's content. Measuring it would cost a second frame. */
export function useContentWidth(): number {
  const {left, right} = useSafeAreaInsets();
  const {width} = useWindowDimensions();
  return Math.min(width - left - right, sizes.maxContentWidth) - 2 * spacing.md;
}

/** Returns the width inside a card that spans the screen's content. */
export function useCardContentWidth(): number {
  return useContentWidth() - 2 * (sizes.cardPadding + sizes.cardBorder);
}
