import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useUnistyles } from 'react-native-unistyles';

/** The height that the full-size console needs in order to show one event row. */
const FULL_SIZE_HEIGHT = { regular: 680, highContrast: 740 };

/** True when the console must use its smaller buttons to fit without scrolling. */
export function useIsCompact(): boolean {
  const { isHighContrast } = useUnistyles().theme;
  const { height } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  return height - top - bottom < FULL_SIZE_HEIGHT[isHighContrast ? 'highContrast' : 'regular'];
}
