import { useIsFocused } from '@react-navigation/native';

import { useDrawLog } from '@/contexts/DrawLogContext';
import { useSettings } from '@/contexts/SettingsContext';
import { useTimer } from '@/contexts/TimerContext';

import { DrawLimitSheet } from './DrawLimitSheet';
import { TimerPromptSheet } from './TimerPromptSheet';

/** The sheets that open without a tap. They wait for focus, so they never cover another sheet. */
export function MeterSheets() {
  const isFocused = useIsFocused();
  const { prompt } = useTimer();
  const { hasEvictedDraw } = useDrawLog();
  const { settings, updateSettings } = useSettings();

  if (!isFocused) return null;
  if (prompt) return <TimerPromptSheet prompt={prompt} />;
  if (hasEvictedDraw && !settings.limitNoticeSeen) {
    return <DrawLimitSheet onClose={() => updateSettings({ limitNoticeSeen: true })} />;
  }
  return null;
}
