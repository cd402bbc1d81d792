import { Circle, Path } from 'react-native-svg';

import { colors } from '@/theme';

import { Ground } from './parts/Ground';
import { IllustrationFrame } from './parts/IllustrationFrame';
import { Label } from './parts/Label';
import { Nozzle } from './parts/Nozzle';
import { TestCan } from './parts/TestCan';

const HOSE_PATH = 'M212 32H224C286 32 250 160 298 160C330 160 326 70 350 40';

export function PrimingIllustration() {
  return (
    <IllustrationFrame description="A nozzle rests against the neck of a test can and fills it. The hose is full of fuel, with no air.">
      <Ground y={180} />
      <Path d={HOSE_PATH} stroke={colors.controlBorder} strokeWidth={11} />
      <Path d={HOSE_PATH} stroke={colors.amber} strokeWidth={4} />
      <Nozzle transform="translate(74 32)" />
      <TestCan transform="translate(69 60)" isFilling />
      <Path
        id="leader-lines"
        d="M85 64 124 90H132M248 145H266"
        stroke={colors.muted}
        strokeWidth={1}
      />
      <Circle cx={78} cy={59} r={9} stroke={colors.green} strokeWidth={2} />
      <Label x={137} y={95} text="Spout touching" anchor="start" />
      <Label x={137} y={111} text="the can" anchor="start" />
      <Label x={243} y={149} text="No air in the hose" color="amber" anchor="end" />
    </IllustrationFrame>
  );
}
