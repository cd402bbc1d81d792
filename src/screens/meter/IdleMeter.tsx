import { View } from 'react-native';

import { OffsetSelector } from '@/components/OffsetSelector';
import { DrawTagSelectors } from '@/components/pickers/DrawTagSelectors';
import { ScrollContent } from '@/components/ScrollContent';
import { useDrawLog } from '@/contexts/DrawLogContext';
import { useSettings } from '@/contexts/SettingsContext';
import { IDLE_TIMER } from '@/domain/timer';
import type { ScreenProps } from '@/routes/types';

import { CameraPermissionSheet } from './CameraPermissionSheet';
import { CameraRevokedNotice } from './CameraRevokedNotice';
import { HelpCard } from './HelpCard';
import { MeterPanel } from './MeterPanel';
import { ModeSelector } from './ModeSelector';
import { NextDrawShortcuts } from './NextDrawShortcuts';
import { RecentDraws } from './RecentDraws';
import { useModeSelection } from './useModeSelection';
import { DrawLimitNotice } from '../draws/DrawLimitNotice';

type Props = Pick<ScreenProps<'Meter'>, 'navigation'>;

export function IdleMeter({ navigation }: Props) {
  const { settings, selectedTags, updateSettings, selectTags } = useSettings();
  const { draws, sites, addSite } = useDrawLog();
  const { fallbackReason, selectMode } = useModeSelection();

  return (
    <ScrollContent>
      {fallbackReason === 'revoked' && <CameraRevokedNotice />}
      <MeterPanel timer={IDLE_TIMER} />
      <DrawTagSelectors
        tags={selectedTags}
        sites={sites}
        draws={draws}
        onAddSite={addSite}
        onChange={selectTags}
      />
      <NextDrawShortcuts />
      <View className="flex-row flex-wrap gap-2">
        <OffsetSelector
          offsetGal={settings.offsetGal}
          className="grow"
          onSelect={(offsetGal) => updateSettings({ offsetGal })}
        />
        <ModeSelector selectedMode={settings.mode} onSelect={selectMode} />
      </View>
      <DrawLimitNotice />
      {!settings.helpSeen && <HelpCard onPress={() => navigation.navigate('Help')} />}
      <RecentDraws
        onOpenDraw={(drawId) => navigation.navigate('DrawDetail', { drawId })}
        onSeeAll={() => navigation.navigate('SavedDraws')}
      />
      {fallbackReason === 'denied' && (
        <CameraPermissionSheet onClose={() => selectMode('manual')} />
      )}
    </ScrollContent>
  );
}
