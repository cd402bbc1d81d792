import { Path } from 'react-native-svg';

import { FLOW_STATUS_APPEARANCE } from '@/components/flowStatusAppearance';
import { MAX_IN_RANGE_GPM, MIN_IN_RANGE_GPM } from '@/domain/flowRate';
import { colors } from '@/theme';
import { FLOW_STATUS_LABELS } from '@/utils/drawLabels';
import { formatGpm } from '@/utils/formatNumbers';

import { EXAMPLE_MEASUREMENT } from '../exampleDraw';
import { IllustrationFrame } from './parts/IllustrationFrame';
import { Label } from './parts/Label';
import { SegmentNumber } from './parts/SegmentNumber';

const FULL_SCALE_GPM = MAX_IN_RANGE_GPM + 4;
const ZONE_INSET_GPM = 0.06;
const SCALE_RADIUS = 116;

const ZONES = [
  { status: 'slow', fromGpm: 0, toGpm: MIN_IN_RANGE_GPM, labelPoint: { x: 50, y: 80 } },
  {
    status: 'inRange',
    fromGpm: MIN_IN_RANGE_GPM,
    toGpm: MAX_IN_RANGE_GPM,
    labelPoint: { x: 200, y: 37 },
  },
  {
    status: 'overLimit',
    fromGpm: MAX_IN_RANGE_GPM,
    toGpm: FULL_SCALE_GPM,
    labelPoint: { x: 297, y: 80 },
  },
] as const;

function getScalePoint(gpm: number, radius: number) {
  const angle = (Math.PI * gpm) / FULL_SCALE_GPM;
  return { x: 170 - radius * Math.cos(angle), y: 174 - radius * Math.sin(angle) };
}

function formatScalePoint(gpm: number, radius: number): string {
  const { x, y } = getScalePoint(gpm, radius);
  return `${x} ${y}`;
}

function buildZonePath(fromGpm: number, toGpm: number): string {
  const start = formatScalePoint(fromGpm + ZONE_INSET_GPM, SCALE_RADIUS);
  const end = formatScalePoint(toGpm - ZONE_INSET_GPM, SCALE_RADIUS);
  return `M${start}A${SCALE_RADIUS} ${SCALE_RADIUS} 0 0 1 ${end}`;
}

function buildPointerPath(gpm: number): string {
  const tip = formatScalePoint(gpm, SCALE_RADIUS);
  return `M${tip}L${formatScalePoint(gpm - 0.4, 88)}L${formatScalePoint(gpm + 0.4, 88)}Z`;
}

export function ResultIllustration() {
  const { gpm } = EXAMPLE_MEASUREMENT;
  const { slow, inRange, overLimit } = FLOW_STATUS_LABELS;
  return (
    <IllustrationFrame
      description={`A scale marked ${slow} below ${MIN_IN_RANGE_GPM} GPM, ${inRange} up to ${MAX_IN_RANGE_GPM}, and ${overLimit} above that. Its pointer is at ${formatGpm(gpm)}.`}
    >
      {ZONES.map(({ status, fromGpm, toGpm }) => (
        <Path
          key={status}
          d={buildZonePath(fromGpm, toGpm)}
          stroke={colors[FLOW_STATUS_APPEARANCE[status].color]}
          strokeWidth={18}
          strokeLinecap="butt"
        />
      ))}
      {ZONES.map(({ status, labelPoint }) => (
        <Label
          key={status}
          {...labelPoint}
          text={FLOW_STATUS_LABELS[status]}
          color={FLOW_STATUS_APPEARANCE[status].color}
          fontSize={15}
        />
      ))}
      {ZONES.map(({ fromGpm }) => (
        <Label key={fromGpm} {...getScalePoint(fromGpm, 89)} text={`${fromGpm}`} fontSize={15} />
      ))}
      <Path d={buildPointerPath(gpm)} fill={colors.text} stroke={colors.glass} strokeWidth={2} />
      <SegmentNumber x={155} y={156} text={formatGpm(gpm)} fontSize={35} color="green" />
      <Label x={170} y={176} text="GPM" color="muted" fontSize={15} />
    </IllustrationFrame>
  );
}
