import ArrowDown from 'lucide-react-native/icons/arrow-down';
import Check from 'lucide-react-native/icons/check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import type { FlowStatus } from '@/domain/flowRate';

import type { TextColor } from './AppText';

export const FLOW_STATUS_APPEARANCE = {
  inRange: { icon: Check, color: 'green' },
  slow: { icon: ArrowDown, color: 'amber' },
  overLimit: { icon: TriangleAlert, color: 'red' },
} as const satisfies Record<FlowStatus, unknown>;

export function getFlowStatusColor(status: FlowStatus | null): TextColor {
  return status ? FLOW_STATUS_APPEARANCE[status].color : 'text';
}
