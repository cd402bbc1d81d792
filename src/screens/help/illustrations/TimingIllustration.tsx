import { Circle, G, Path, Rect } from 'react-native-svg';

import { colors, type ColorToken } from '@/theme';
import { formatApproximateSeconds } from '@/utils/formatNumbers';

import { EXAMPLE_MEASUREMENT, EXAMPLE_OFFSET_TEXT, EXAMPLE_READING_TEXT } from '../exampleDraw';
import { IllustrationFrame } from './parts/IllustrationFrame';
import { Label } from './parts/Label';
import { LcdRow } from './parts/LcdRow';

const SECONDS_TEXT = formatApproximateSeconds(EXAMPLE_MEASUREMENT.elapsedMs);

type TimerEventProps = {
  x: number;
  caption: string;
  gallonsText: string;
  buttonLabel: string;
  color: ColorToken;
};

function TimerEvent({ x, caption, gallonsText, buttonLabel, color }: TimerEventProps) {
  return (
    <G transform={`translate(${x} 0)`}>
      <Label x={0} y={29} text={caption} />
      <Rect
        x={-51}
        y={40}
        width={102}
        height={46}
        rx={8}
        fill={colors.bezel}
        stroke={colors.controlBorder}
      />
      <LcdRow transform="translate(-46 45) scale(0.852)" text={gallonsText} />
      <Path id="arrow" d="M0 95V118M-6 112 0 118 6 112" stroke={colors[color]} strokeWidth={2.5} />
      <Rect
        x={-51}
        y={127}
        width={102}
        height={52}
        rx={14}
        fill={colors[color]}
        fillOpacity={0.22}
      />
      <Rect x={-46} y={132} width={92} height={42} rx={10} fill={colors[color]} />
      <Label x={0} y={160} text={buttonLabel} color="onAccent" fontSize={19} />
    </G>
  );
}

export function TimingIllustration() {
  return (
    <IllustrationFrame
      description={`Start is tapped as the pump shows ${EXAMPLE_OFFSET_TEXT} gallons. Stop is tapped ${SECONDS_TEXT} seconds later, as the nozzle closes at ${EXAMPLE_READING_TEXT}.`}
    >
      <TimerEvent
        x={64}
        caption="Wide open"
        gallonsText={EXAMPLE_OFFSET_TEXT}
        buttonLabel="Start"
        color="green"
      />
      <G id="stopwatch" transform="translate(170 98)">
        <Path d="M0-40V-48M-7-50H7M28-29 33-34" stroke={colors.muted} strokeWidth={5} />
        <Circle r={39} fill={colors.screen} stroke={colors.muted} strokeWidth={3} />
        <Path d="M0-33A33 33 0 0 1 0 33Z" fill={colors.amberTint} />
        <Path
          d="M-33 0H-27M-29-16-25-14M-29 16-25 14M-16-29-14-25M-16 29-14 25"
          stroke={colors.placeholder}
          strokeWidth={2}
        />
        <Path d="M0-32A32 32 0 0 1 0 32M0-7V24" stroke={colors.amber} strokeWidth={3} />
        <Circle r={4.5} fill={colors.amber} />
        <Label x={0} y={64} text={`${SECONDS_TEXT} s`} color="amber" fontSize={19} />
      </G>
      <TimerEvent
        x={276}
        caption="Nozzle closes"
        gallonsText={EXAMPLE_READING_TEXT}
        buttonLabel="Stop"
        color="red"
      />
    </IllustrationFrame>
  );
}
