import { useWindowDimensions } from 'react-native';

/** Up to this window height, a full instrument panel and a field do not fit above the keyboard. */
const MAX_SHORT_SCREEN_HEIGHT_DP = 780;

export function useIsShortScreen(): boolean {
  return useWindowDimensions().height <= MAX_SHORT_SCREEN_HEIGHT_DP;
}
