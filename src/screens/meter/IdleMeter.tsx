import { View } from 'react-native';

import { DeferredContent } from '@/components/DeferredContent';
import { OffsetSelector } from '@/components/OffsetSelector';
import { ScrollContent } from '@/components/ScrollContent';
import { useSettings } from '@/contexts/SettingsContext';
import { IDLE_TIMER } from '@/domain/timer';
import type { ScreenProps } from '@/routes/types';

import { CameraPermissionSheet } from './CameraPermissionSheet';
import { CameraRevokedNotice } from './CameraRevokedNotice';
import { CurrentTagSelectors } from './CurrentTagSelectors';
import { HelpCard } from './HelpCard';
import { MeterPanel } from './MeterPanel';
import { ModeSelector } from './ModeSelector';
import { NextDrawShortcuts } from './NextDrawShortcuts';
import { RecentDraws } from './RecentDraws';
import { useModeSelection } from './useModeSelection';
import { DrawLimitNotice } from '../draws/DrawLimitNotice';

type Props = Pick<ScreenProps<'Meter'>, 'navigation'>;

export function IdleMeter({ navigation }: Props) {
  const { settings, updateSettings } = useSettings();
  const { fallbackReason, selectMode } = useModeSelection();

  return (
    <ScrollContent>
      {fallbackReason === 'revoked' && <CameraRevokedNotice />}
      {/* After Save, this mounts during the transition back to the Meter. */}
      <DeferredContent>
        <MeterPanel timer={IDLE_TIMER} />
        <CurrentTagSelectors />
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
      </DeferredContent>
      {fallbackReason === 'denied' && (
        <CameraPermissionSheet onClose={() => selectMode('manual')} />
      )}
    </ScrollContent>
  );
}
