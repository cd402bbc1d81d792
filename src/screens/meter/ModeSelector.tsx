import { SegmentedControl } from '@/components/SegmentedControl';
import { useSettings } from '@/contexts/SettingsContext';
import { MODES } from '@/domain/measurement';
import { MODE_LABELS } from '@/utils/drawLabels';

export function ModeSelector() {
  const { settings, updateSettings } = useSettings();
  return (
    <SegmentedControl
      label="Mode"
      options={MODES}
      selectedOption={settings.mode}
      className="grow"
      formatOption={(mode) => MODE_LABELS[mode]}
      onSelect={(mode) => updateSettings({ mode })}
    />
  );
}
