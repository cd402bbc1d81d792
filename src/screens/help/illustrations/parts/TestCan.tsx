import { G, Path, Rect } from 'react-native-svg';

import { colors } from '@/theme';

import { Label } from './Label';
import { TEST_CAN_CAPACITY_GAL } from '../../exampleDraw';

type Props = { transform: string; isFilling?: boolean };

/** A test measure, 120 units tall, with the origin at the center of its opening. */
export function TestCan({ transform, isFilling }: Props) {
  return (
    <G transform={transform}>
      <Path
        id="handle"
        d="M-36 72H-42V38Q-42 28-32 28H32Q42 28 42 38V72H36"
        stroke={colors.controlBorder}
        strokeWidth={3}
      />
      <Path
        id="body"
        d="M-12 2V42L-36 60V114H36V60L12 42V2Z"
        fill={colors.bezel}
        stroke={colors.muted}
        strokeWidth={2}
      />
      <Path
        id="rims"
        d="M-15 0H15V3H-15ZM-38 114H38V119H-38ZM-36 60H36"
        fill={colors.muted}
        stroke={colors.muted}
      />
      <Rect
        id="sight-glass"
        x={-7}
        y={10}
        width={6}
        height={30}
        rx={3}
        fill={colors.glass}
        stroke={colors.muted}
        strokeWidth={1}
      />
      <Path
        id="scale"
        d="M3 13H6M3 19H6M3 25H8M3 31H6M3 37H6"
        stroke={colors.text}
        strokeWidth={1}
      />
      {isFilling && (
        <Path id="fuel" d="M-33 94Q-22 88-11 94T11 94T33 94V111H-33Z" fill={colors.amber} />
      )}
      <Label
        x={0}
        y={isFilling ? 81 : 93}
        text={`${TEST_CAN_CAPACITY_GAL} GAL`}
        fontSize={isFilling ? 14 : 18}
      />
    </G>
  );
}
