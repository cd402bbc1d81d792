import { createContext, useRef, useState, type PropsWithChildren } from 'react';

import type { DrawTags } from '@/domain/draw';
import { convertTagsToSettings, getSelectedTags, type Settings } from '@/domain/settings';
import { showToast } from '@/utils/showToast';

import { useServices } from './ServicesContext';
import { useRequiredContext } from './useRequiredContext';

type SettingsContextValue = {
  settings: Settings;
  /** The site, pump and grade of the draw in progress, or of the next draw. */
  selectedTags: DrawTags;
  /** Applies `changes` even when the write fails, so that a storage fault never blocks timing. */
  updateSettings: (changes: Partial<Settings>) => void;
  selectTags: (tags: DrawTags) => void;
};

const SettingsContext = createContext<SettingsContextValue | null>(null);

export function SettingsProvider({ children }: PropsWithChildren) {
  const { drawStore } = useServices();
  const [settings, setSettings] = useState(drawStore.getSettings);
  // Lets a second update in the same event build on the first.
  const latestSettingsRef = useRef(settings);

  function storeLatestSettings() {
    try {
      drawStore.saveSettings(latestSettingsRef.current);
    } catch {
      showToast('error', "Couldn't save your settings", 'They last until you close DrawRate.');
    }
  }

  function updateSettings(changes: Partial<Settings>) {
    latestSettingsRef.current = { ...latestSettingsRef.current, ...changes };
    setSettings(latestSettingsRef.current);
    // The write blocks the JS thread, so it runs after the tap's render.
    setTimeout(storeLatestSettings, 0);
  }

  const value: SettingsContextValue = {
    settings,
    selectedTags: getSelectedTags(settings),
    updateSettings,
    selectTags: (tags) => updateSettings(convertTagsToSettings(tags)),
  };
  return <SettingsContext value={value}>{children}</SettingsContext>;
}

export function useSettings(): SettingsContextValue {
  return useRequiredContext(SettingsContext, 'SettingsProvider');
}
