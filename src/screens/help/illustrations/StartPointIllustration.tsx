import { Circle, Path } from 'react-native-svg';

import { colors } from '@/theme';

import { EXAMPLE_OFFSET_TEXT, EXAMPLE_READING_TEXT } from '../exampleDraw';
import { IllustrationFrame } from './parts/IllustrationFrame';
import { Label } from './parts/Label';

const RAMP_PATH = 'M30 160C66 160 56 52 98 52';
const FULL_FLOW_PATH = 'M98 52H296V160';

export function StartPointIllustration() {
  return (
    <IllustrationFrame
      description={`A flow curve rises and levels off by ${EXAMPLE_OFFSET_TEXT} gallons. Only the level part is timed, from there to Stop at ${EXAMPLE_READING_TEXT} gallons.`}
    >
      <Path d={`${RAMP_PATH}V160Z`} fill={colors.amberTint} fillOpacity={0.7} />
      <Path d={`${FULL_FLOW_PATH}H98Z`} fill={colors.greenTint} fillOpacity={0.7} />
      <Path
        id="axes"
        d="M26 47 30 42 34 47M30 42V160H322M317 156 322 160 317 164"
        stroke={colors.controlBorder}
      />
      <Path d="M98 52V160" stroke={colors.text} strokeDasharray="3 5" />
      <Path d={RAMP_PATH} stroke={colors.amber} strokeWidth={4} />
      <Path d={FULL_FLOW_PATH} stroke={colors.green} strokeWidth={4} />
      <Circle cx={98} cy={52} r={8} fill={colors.green} stroke={colors.glass} strokeWidth={3} />
      <Circle cx={296} cy={52} r={8} fill={colors.red} stroke={colors.glass} strokeWidth={3} />
      <Label x={30} y={33} text="Flow" color="muted" />
      <Label x={98} y={33} text="Start" fontSize={15} />
      <Label x={296} y={33} text="Stop" fontSize={15} />
      <Label x={197} y={112} text="Timed at full flow" color="green" fontSize={15} />
      <Label x={32} y={180} text="0.000" color="muted" />
      <Label x={98} y={180} text={EXAMPLE_OFFSET_TEXT} />
      <Label x={296} y={180} text={`${EXAMPLE_READING_TEXT} gal`} />
    </IllustrationFrame>
  );
}
