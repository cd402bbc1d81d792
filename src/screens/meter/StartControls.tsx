import { AppText } from '@/components/AppText';
import { useSettings } from '@/contexts/SettingsContext';
import { useTimer } from '@/contexts/TimerContext';
import { formatGallons } from '@/utils/formatNumbers';

import { TimerButton } from './TimerButton';

export function StartControls() {
  const { offsetGal } = useSettings().settings;
  const { startDraw } = useTimer();

  return (
    <>
      <AppText variant="caption" color="muted" className="text-center">
        {offsetGal === 0 ? (
          'Tap Start as the nozzle opens'
        ) : (
          <>
            Tap Start as the pump passes{' '}
            <AppText variant="captionStrong">{formatGallons(offsetGal)}</AppText> gal
          </>
        )}
      </AppText>
      <TimerButton label="Start" onPress={startDraw} />
    </>
  );
}
