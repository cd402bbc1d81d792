import { G, Path, Rect } from 'react-native-svg';

import { colors } from '@/theme';

import { EXAMPLE_READING_TEXT } from '../exampleDraw';
import { DispenserFace } from './parts/DispenserFace';
import { IllustrationFrame } from './parts/IllustrationFrame';
import { Label } from './parts/Label';
import { LcdRow } from './parts/LcdRow';
import { SegmentNumber } from './parts/SegmentNumber';

export function CameraIllustration() {
  return (
    <IllustrationFrame
      description={`An upright phone points at the pump. Only the gallons row is inside its framing box, and the phone reads ${EXAMPLE_READING_TEXT}.`}
    >
      <DispenserFace />
      <G id="field-of-view">
        <Path d="M148 99 222 53V92L148 139Z" fill={colors.green} fillOpacity={0.16} />
        <Path d="M148 99 222 53M148 139 222 92" stroke={colors.green} strokeDasharray="3 5" />
      </G>
      <G id="phone" transform="translate(222 10)">
        <Rect
          width={100}
          height={176}
          rx={15}
          fill={colors.screen}
          stroke={colors.muted}
          strokeWidth={2.5}
        />
        <Path d="M41 10H59" stroke={colors.controlBorder} strokeWidth={4} />
        <Rect x={6} y={19} width={88} height={78} rx={6} fill={colors.bezel} />
        <LcdRow transform="translate(12 43) scale(0.704)" text={EXAMPLE_READING_TEXT} />
        <Rect
          id="framing-box"
          x={11}
          y={42}
          width={78}
          height={31.5}
          rx={5}
          stroke={colors.green}
          strokeWidth={3}
        />
        <Rect x={6} y={103} width={88} height={32} rx={6} fill={colors.glass} />
        <SegmentNumber x={34} y={129} text={EXAMPLE_READING_TEXT} fontSize={20} color="amber" />
        <Rect x={8} y={142} width={84} height={25} rx={8} fill={colors.accent} />
        <Label x={50} y={159} text="Use" color="onAccent" />
      </G>
    </IllustrationFrame>
  );
}
