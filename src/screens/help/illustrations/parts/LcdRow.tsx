import { G, Rect } from 'react-native-svg';

import { colors } from '@/theme';

import { SegmentNumber } from './SegmentNumber';

/** A sale has one decimal fewer than a volume, so its decimal point is one digit to the right. */
const VARIANTS = {
  gallons: { decimalPointX: 34, opacity: 1 },
  sale: { decimalPointX: 55, opacity: 0.55 },
};

type Props = { transform: string; text: string; variant?: keyof typeof VARIANTS };

/** One row of a dispenser's display, 108 by 42 units, with the origin at its top left. */
export function LcdRow({ transform, text, variant = 'gallons' }: Props) {
  const { decimalPointX, opacity } = VARIANTS[variant];
  return (
    <G transform={transform}>
      <Rect width={108} height={42} rx={5} fill={colors.muted} fillOpacity={opacity} />
      <SegmentNumber x={decimalPointX} y={34} text={text} fontSize={26} color="onAccent" />
    </G>
  );
}
