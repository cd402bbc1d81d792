import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import type { Draw, DrawTags } from '@/domain/draw';
import { getFuelName, listDistinctFuels, STANDARD_FUELS } from '@/domain/grade';
import { UNASSIGNED_SITE, type Site } from '@/domain/site';
import { MAX_DISPLAY_FONT_SCALE } from '@/theme';

import { SelectField } from '../SelectField';
import { GradePickerSheet } from './GradePickerSheet';
import { PumpPickerSheet } from './PumpPickerSheet';
import { SitePickerSheet } from './SitePickerSheet';

type Props = {
  tags: DrawTags;
  sites: Site[];
  /** The source of the Other grade names already used. */
  draws: Draw[];
  onAddSite: (name: string) => Site;
  onChange: (tags: DrawTags) => void;
};

/** The site, pump and grade fields, each with its picker. */
export function DrawTagSelectors({ tags, sites, draws, onAddSite, onChange }: Props) {
  const [openPicker, setOpenPicker] = useState<'site' | 'pump' | 'grade' | null>(null);
  // A new site is selected one render before it joins `sites`.
  const [addedSite, setAddedSite] = useState<Site>();
  const selectedSite = [...sites, addedSite].find((site) => site?.id === tags.siteId);
  const hasLargeText = useWindowDimensions().fontScale > MAX_DISPLAY_FONT_SCALE;

  function closePicker() {
    setOpenPicker(null);
  }

  function applyChanges(changes: Partial<DrawTags>) {
    onChange({ ...tags, ...changes });
    closePicker();
  }

  function addAndSelectSite(name: string) {
    const site = onAddSite(name);
    setAddedSite(site);
    applyChanges({ siteId: site.id });
  }

  return (
    <View className="flex-row flex-wrap gap-2">
      <SelectField
        label="Site"
        value={(selectedSite ?? UNASSIGNED_SITE).name}
        className={hasLargeText ? 'w-full' : 'grow-[8] basis-20'}
        onPress={() => setOpenPicker('site')}
      />
      <SelectField label="Pump" value={tags.pumpNumber} onPress={() => setOpenPicker('pump')} />
      <SelectField
        label="Grade"
        value={getFuelName(tags)}
        className="min-w-[90px] max-w-full grow"
        onPress={() => setOpenPicker('grade')}
      />

      {openPicker === 'site' && (
        <SitePickerSheet
          sites={sites}
          selectedSiteId={tags.siteId}
          onSelect={(siteId) => applyChanges({ siteId })}
          onAddSite={addAndSelectSite}
          onClose={closePicker}
        />
      )}
      {openPicker === 'pump' && (
        <PumpPickerSheet
          selectedPumpNumber={tags.pumpNumber}
          onSelect={(pumpNumber) => applyChanges({ pumpNumber })}
          onClose={closePicker}
        />
      )}
      {openPicker === 'grade' && (
        <GradePickerSheet
          fuels={listDistinctFuels([...STANDARD_FUELS, ...draws, tags])}
          selectedFuel={tags}
          onSelect={applyChanges}
          onClose={closePicker}
        />
      )}
    </View>
  );
}
