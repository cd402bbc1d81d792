import { G, Path, Rect } from 'react-native-svg';

import { colors } from '@/theme';

import { LcdRow } from './LcdRow';
import { Nozzle } from './Nozzle';

type Props = { transform: string };

/** The cabinet is 84 by 152 units, with the origin at its top left. The hose hangs to its right. */
export function Dispenser({ transform }: Props) {
  return (
    <G transform={transform}>
      <Path
        id="hose"
        d="M106 16C106 60 119 84 119 116C119 146 95 146 95 116"
        stroke={colors.controlBorder}
        strokeWidth={4}
      />
      <Path id="breakaway" d="M106.4 28 107.4 39" stroke={colors.muted} strokeWidth={6} />
      <Nozzle transform="translate(95 62) rotate(90) scale(0.4)" />
      <Rect id="cabinet" y={14} width={84} height={132} fill={colors.bezel} stroke={colors.muted} />
      <Rect id="canopy" x={-6} width={120} height={16} rx={4} fill={colors.accent} />
      <Path
        id="panels"
        d="M7 24H77V80H7ZM7 108H77V139H7Z"
        fill={colors.screen}
        stroke={colors.border}
      />
      <LcdRow transform="translate(13 29) scale(0.537)" text="0.000" />
      <Path
        id="screen"
        d="M14 58H42V74H14Z"
        fill={colors.accentTint}
        stroke={colors.accent}
        strokeWidth={1}
      />
      <Path
        id="keypad"
        d="M52 60H70M52 66H70M52 72H70"
        stroke={colors.muted}
        strokeWidth={3}
        strokeDasharray="2 5.5"
      />
      <Path
        id="grade-buttons"
        d="M11 88H26V100H11ZM34.5 88H49.5V100H34.5ZM58 88H73V100H58Z"
        fill={colors.amber}
        stroke={colors.amber}
        strokeWidth={2}
      />
      <Path id="vents" d="M26 118H58M26 124H58M26 130H58" stroke={colors.border} strokeWidth={2} />
      <Rect id="island" x={-8} y={145} width={100} height={7} rx={2} fill={colors.placeholder} />
    </G>
  );
}
