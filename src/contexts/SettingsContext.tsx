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

  function updateSettings(changes: Partial<Settings>) {
    const nextSettings = { ...latestSettingsRef.current, ...changes };
    latestSettingsRef.current = nextSettings;
    setSettings(nextSettings);
    try {
      drawStore.saveSettings(nextSettings);
    } catch {
      showToast('error', "Couldn't save your settings", 'They last until you close DrawRate.');
    }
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
