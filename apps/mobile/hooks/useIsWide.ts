import { useWindowDimensions } from 'react-native';
import { WIDE_FROM } from '../theme/tokens';

/** True on a tablet, and on a phone in landscape. */
export function useIsWide(): boolean {
  const { width, height } = useWindowDimensions();
  return width >= WIDE_FROM || (width > height && width >= 560);
}
