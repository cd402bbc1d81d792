import { useWindowDimensions } from 'react-native';

import { MAX_SHORT_SCREEN_HEIGHT_DP } from '@/theme';

export function useIsShortScreen(): boolean {
  return useWindowDimensions().height <= MAX_SHORT_SCREEN_HEIGHT_DP;
}
