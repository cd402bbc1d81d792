import { Circle, G, Text } from 'react-native-svg';

import { colors, fontFamilies, type ColorToken } from '@/theme';

type Props = { x: number; y: number; text: string; fontSize: number; color: ColorToken };

/** Seven-segment digits on the baseline `y`, with a drawn decimal point at `x`. */
export function SegmentNumber({ x, y, text, fontSize, color }: Props) {
  const [integerDigits, fractionDigits] = text.split('.');
  const font = { fontFamily: fontFamilies.led, fontSize };
  const dotRadius = fontSize * 0.08;
  return (
    <G fill={colors[color]}>
      <Text {...font} x={x - dotRadius} y={y} textAnchor="end">
        {integerDigits}
      </Text>
      <Circle cx={x} cy={y - dotRadius} r={dotRadius} />
      <Text {...font} x={x + dotRadius} y={y}>
        {fractionDigits}
      </Text>
    </G>
  );
}
