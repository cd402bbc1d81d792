import { View } from 'react-native';

import { OffsetSelector } from '@/components/OffsetSelector';
import { useSettings } from '@/contexts/SettingsContext';
import type { ScreenProps } from '@/routes/types';

import { CameraPermissionSheet } from './CameraPermissionSheet';
import { CameraRevokedNotice } from './CameraRevokedNotice';
import { CurrentTagSelectors } from './CurrentTagSelectors';
import { HelpCard } from './HelpCard';
import { ModeSelector } from './ModeSelector';
import { NextDrawShortcuts } from './NextDrawShortcuts';
import { RecentDraws } from './RecentDraws';
import { useModeSelection } from './useModeSelection';
import { DrawLimitNotice } from '../draws/DrawLimitNotice';

type Props = Pick<ScreenProps<'Meter'>, 'navigation'>;

/** The choices for the next draw, and the recent draws. */
export function DrawSetup({ navigation }: Props) {
  const { settings, updateSettings } = useSettings();
  const { fallbackReason, selectMode } = useModeSelection();

  return (
    <>
      {fallbackReason === 'revoked' && <CameraRevokedNotice />}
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
      {fallbackReason === 'denied' && (
        <CameraPermissionSheet onClose={() => selectMode('manual')} />
      )}
    </>
  );
}
