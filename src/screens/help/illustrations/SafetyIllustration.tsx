import { Circle, G, Path, Rect } from 'react-native-svg';

import { colors } from '@/theme';

import { Dispenser } from './parts/Dispenser';
import { Ground } from './parts/Ground';
import { IllustrationFrame } from './parts/IllustrationFrame';
import { Label } from './parts/Label';
import { TestCan } from './parts/TestCan';

function Cone({ transform }: { transform: string }) {
  return (
    <G transform={transform}>
      <Path d="M-2.5-50H2.5L13-4H18V-1H-18V-4H-13Z" fill={colors.amber} stroke={colors.amber} />
      <Path d="M-6-38H6L7.8-30H-7.8ZM-9.4-23H9.4L10.8-17H-10.8Z" fill={colors.text} />
    </G>
  );
}

export function SafetyIllustration() {
  return (
    <IllustrationFrame description="A dispenser between two cones, with an extinguisher, the emergency stop, and a test can standing on the ground.">
      <Ground y={166} />
      <Cone transform="translate(26 166)" />
      <G id="extinguisher" transform="translate(68 166)">
        <Path d="M-3-46Q-15-46-15-32V-20" stroke={colors.placeholder} strokeWidth={3} />
        <Path d="M0-40V-49L11-54M0-47H12" stroke={colors.text} strokeWidth={3} />
        <Path d="M-10-2V-32A10 10 0 0 1 10-32V-2Q10 0 8 0H-8Q-10 0-10-2Z" fill={colors.red} />
        <Rect x={-6} y={-27} width={12} height={14} rx={2} fill={colors.text} />
      </G>
      <Dispenser transform="translate(98 14)" />
      <TestCan transform="translate(258 89) scale(0.64)" />
      <Cone transform="translate(314 166)" />
      <G id="emergency-stop" transform="translate(278 32)">
        <Rect x={-17} y={-17} width={34} height={34} rx={6} fill={colors.amber} />
        <Circle r={11} fill={colors.red} stroke={colors.redTint} strokeWidth={3} />
        <Label x={0} y={34} text="Emergency stop" />
      </G>
      <Label x={68} y={186} text="Extinguisher" />
      <Label x={258} y={186} text="Can on the ground" />
    </IllustrationFrame>
  );
}
