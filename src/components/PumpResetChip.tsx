import RotateCcw from 'lucide-react-native/icons/rotate-ccw';

import { isPossiblePreviousSale } from '@/domain/volume';

import { ShortcutChip } from './ShortcutChip';

type Props = { startTotal: number; onPress: () => void };

/** Offers to zero a start total that may be the previous sale. */
export function PumpResetChip({ startTotal, onPress }: Props) {
  if (!isPossiblePreviousSale(startTotal)) return null;
  return <ShortcutChip label="Pump reset to 0.000" icon={RotateCcw} onPress={onPress} />;
}
