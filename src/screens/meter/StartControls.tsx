import { AppText } from '@/components/AppText';
import { PumpResetChip } from '@/components/PumpResetChip';
import { useSettings } from '@/contexts/SettingsContext';
import { useTimer } from '@/contexts/TimerContext';
import { getTimingStartGal, type RunningTimer } from '@/domain/timer';
import { formatGallons } from '@/utils/formatNumbers';

import { StartTotalRow } from './StartTotalRow';
import { TimerButton } from './TimerButton';

function StartHint({ startTotal, offsetGal }: Pick<RunningTimer, 'startTotal' | 'offsetGal'>) {
  if (offsetGal === 0) return 'Tap Start as the nozzle opens';
  return (
    <>
      Tap Start as the pump passes{' '}
      <AppText variant="captionStrong">
        {formatGallons(getTimingStartGal({ startTotal, offsetGal }))}
      </AppText>{' '}
      gal
    </>
  );
}

export function StartControls() {
  const { offsetGal, mode } = useSettings().settings;
  const { timer, captureStartTotal, confirmTotal, startDraw } = useTimer();
  const startTotal = timer.status === 'capturingStart' ? timer.startTotal : null;
  const needsStartTotal = mode === 'camera' && startTotal === null;

  return (
    <>
      {startTotal !== null && (
        <>
          <StartTotalRow startTotal={startTotal} onRetake={captureStartTotal} />
          <PumpResetChip startTotal={startTotal} onPress={() => confirmTotal(0)} />
        </>
      )}
      <AppText variant="caption" color="muted" className="text-center">
        {needsStartTotal ? (
          'Lift the nozzle and let the pump reset first'
        ) : (
          <StartHint startTotal={startTotal} offsetGal={offsetGal} />
        )}
      </AppText>
      {needsStartTotal ? (
        <TimerButton label="Capture start total" onPress={captureStartTotal} />
      ) : (
        <TimerButton label="Start" onPress={startDraw} />
      )}
    </>
  );
}
