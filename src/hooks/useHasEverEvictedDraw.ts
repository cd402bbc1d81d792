import { useDrawLog } from '@/contexts/DrawLogContext';
import { useSettings } from '@/contexts/SettingsContext';

/** The limit notice follows the first eviction, so `limitNoticeSeen` covers earlier launches. */
export function useHasEverEvictedDraw(): boolean {
  const { hasEvictedDraw } = useDrawLog();
  const { settings } = useSettings();
  return hasEvictedDraw || settings.limitNoticeSeen;
}
