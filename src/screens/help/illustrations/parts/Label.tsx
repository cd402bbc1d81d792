import { Text, type TextAnchor } from 'react-native-svg';

import { colors, fontFamilies, type ColorToken } from '@/theme';

type Props = {
  x: number;
  y: number;
  text: string;
  color?: ColorToken;
  fontSize?: number;
  anchor?: TextAnchor;
};

/** `y` is the baseline. */
export function Label({ x, y, text, color = 'text', fontSize = 13, anchor = 'middle' }: Props) {
  return (
    <Text
      x={x}
      y={y}
      fill={colors[color]}
      fontFamily={fontFamilies['roboto-bold']}
      fontSize={fontSize}
      textAnchor={anchor}
    >
      {text}
    </Text>
  );
}
