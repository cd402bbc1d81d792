import { AppText } from '@/components/AppText';
import { PumpResetChip } from '@/components/PumpResetChip';
import { useSettings } from '@/contexts/SettingsContext';
import { useTimer } from '@/contexts/TimerContext';
import { getTimingStartGal } from '@/domain/timer';
import { formatGallons } from '@/utils/formatNumbers';

import { StartTotalRow } from './StartTotalRow';
import { TimerButton } from './TimerButton';

export function StartControls() {
  const { offsetGal, mode } = useSettings().settings;
  const { timer, captureStartTotal, confirmTotal, startDraw } = useTimer();
  const startTotal = timer.status === 'capturingStart' ? timer.startTotal : null;

  if (mode === 'camera' && startTotal === null) {
    return (
      <>
        <AppText variant="caption" color="muted" className="text-center">
          Lift the nozzle and let the pump reset first
        </AppText>
        <TimerButton label="Capture start total" onPress={captureStartTotal} />
      </>
    );
  }

  return (
    <>
      {startTotal !== null && (
        <>
          <StartTotalRow startTotal={startTotal} onRetake={captureStartTotal} />
          <PumpResetChip startTotal={startTotal} onPress={() => confirmTotal(0)} />
        </>
      )}
      <AppText variant="caption" color="muted" className="text-center">
        {offsetGal === 0 ? (
          'Tap Start as the nozzle opens'
        ) : (
          <>
            Tap Start as the pump passes{' '}
            <AppText variant="captionStrong">
              {formatGallons(getTimingStartGal({ startTotal, offsetGal }))}
            </AppText>{' '}
            gal
          </>
        )}
      </AppText>
      <TimerButton label="Start" onPress={startDraw} />
    </>
  );
}
