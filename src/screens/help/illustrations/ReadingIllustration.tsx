import { Circle, Path, Rect } from 'react-native-svg';

import { colors } from '@/theme';

import { EXAMPLE_READING_TEXT, EXAMPLE_SALE_TEXT } from '../exampleDraw';
import { DispenserFace } from './parts/DispenserFace';
import { IllustrationFrame } from './parts/IllustrationFrame';
import { Label } from './parts/Label';

export function ReadingIllustration() {
  return (
    <IllustrationFrame
      description={`A pump display with a sale of $${EXAMPLE_SALE_TEXT} above ${EXAMPLE_READING_TEXT} gallons. The gallons row is marked as the one to read.`}
    >
      <DispenserFace />
      <Path d="M152 57H194" stroke={colors.placeholder} strokeDasharray="2 4" />
      <Circle cx={208} cy={57} r={13} fill={colors.redTint} />
      <Path d="M203 52 213 62M213 52 203 62" stroke={colors.red} strokeWidth={2.5} />
      <Label x={229} y={54} text="Not the sale" fontSize={15} anchor="start" />
      <Label x={229} y={71} text="2 decimals" color="muted" anchor="start" />
      <Rect x={38} y={97} width={112} height={44} rx={6} stroke={colors.green} strokeWidth={3} />
      <Path d="M151 119H196" stroke={colors.green} strokeWidth={2} />
      <Circle cx={208} cy={119} r={13} fill={colors.green} />
      <Path d="M202 119 206.5 124 214 115" stroke={colors.onAccent} strokeWidth={2.5} />
      <Label x={229} y={116} text="Read this row" color="green" fontSize={15} anchor="start" />
      <Label x={229} y={133} text="3 decimals" color="muted" anchor="start" />
    </IllustrationFrame>
  );
}
