import { SegmentedControl } from '@/components/SegmentedControl';
import { MODES, type Mode } from '@/domain/measurement';
import { MODE_LABELS } from '@/utils/drawLabels';

type Props = { selectedMode: Mode; onSelect: (mode: Mode) => void };

export function ModeSelector({ selectedMode, onSelect }: Props) {
  return (
    <SegmentedControl
      label="Mode"
      options={MODES}
      selectedOption={selectedMode}
      className="grow"
      formatOption={(mode) => MODE_LABELS[mode]}
      onSelect={onSelect}
    />
  );
}
