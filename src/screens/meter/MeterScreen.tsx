import { ScreenLayout } from '@/components/ScreenLayout';
import { useTimer } from '@/contexts/TimerContext';
import { isStarted } from '@/domain/timer';
import type { ScreenProps } from '@/routes/types';

import { IdleMeter } from './IdleMeter';
import { MeterHeader } from './MeterHeader';
import { MeterSheets } from './MeterSheets';
import { RunningMeter } from './RunningMeter';
import { StartControls } from './StartControls';

export function MeterScreen({ navigation }: ScreenProps<'Meter'>) {
  const { timer, prompt } = useTimer();
  // After a reboot, the stored start time gives no elapsed time to show.
  const isTiming = isStarted(timer) && prompt?.kind !== 'reboot';

  return (
    <ScreenLayout
      header={<MeterHeader navigation={navigation} />}
      footer={!isTiming && <StartControls />}
    >
      {isTiming ? <RunningMeter timer={timer} /> : <IdleMeter navigation={navigation} />}
      <MeterSheets />
    </ScreenLayout>
  );
}
