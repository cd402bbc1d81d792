import { Path } from 'react-native-svg';

import { colors } from '@/theme';

type Props = { y: number };

/** Extends past the view box, so that only the top edge of its outline is visible. */
export function Ground({ y }: Props) {
  return <Path d={`M-5 ${y}H345V200H-5Z`} fill={colors.screen} stroke={colors.border} />;
}
