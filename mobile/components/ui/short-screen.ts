import { useWindowDimensions } from 'react-native';

const SHORT_BELOW = 700;

/** True on a small phone, or one on its side, where maps and headers give up height to what must be read. */
export function useShortScreen(): boolean {
  return useWindowDimensions().height < SHORT_BELOW;
}
