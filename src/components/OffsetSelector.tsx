import { OFFSETS_GAL, type OffsetGal } from '@/domain/volume';
import { formatGallons } from '@/utils/formatNumbers';

import { SegmentedControl } from './SegmentedControl';

type Props = { offsetGal: OffsetGal; className?: string; onSelect: (offsetGal: OffsetGal) => void };

export function OffsetSelector({ offsetGal, className, onSelect }: Props) {
  return (
    <SegmentedControl
      label="Start at (gal)"
      options={OFFSETS_GAL}
      selectedOption={offsetGal}
      className={className}
      formatOption={formatGallons}
      onSelect={onSelect}
    />
  );
}
