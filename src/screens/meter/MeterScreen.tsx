import { useDeferredValue } from 'react';
import { View } from 'react-native';

import { DeferredContent } from '@/components/DeferredContent';
import { ScreenLayout } from '@/components/ScreenLayout';
import { ScrollContent } from '@/components/ScrollContent';
import { useTimer } from '@/contexts/TimerContext';
import { IDLE_TIMER, isStarted } from '@/domain/timer';
import type { ScreenProps } from '@/routes/types';

import { CurrentDrawSummary } from './CurrentDrawSummary';
import { DrawSetup } from './DrawSetup';
import { MeterHeader } from './MeterHeader';
import { MeterInstruments } from './MeterInstruments';
import { MeterSheets } from './MeterSheets';
import { StartControls } from './StartControls';
import { StopControls } from './StopControls';

export function MeterScreen({ navigation }: ScreenProps<'Meter'>) {
  const { timer, prompt } = useTimer();
  // After a reboot, the stored start time gives no elapsed time to show.
  const startedTimer = isStarted(timer) && prompt?.kind !== 'reboot' ? timer : null;
  // Lags behind Save and Discard by one render, so that the screen above closes first.
  const deferredTimer = useDeferredValue(startedTimer);
  const displayedTimer = startedTimer ?? deferredTimer;

  return (
    <ScreenLayout
      header={<MeterHeader navigation={navigation} />}
      footer={!displayedTimer && <StartControls />}
    >
      <View className="shrink">
        <ScrollContent>
          <MeterInstruments timer={displayedTimer ?? IDLE_TIMER} />
          {displayedTimer ? (
            <CurrentDrawSummary timer={displayedTimer} />
          ) : (
            // After Save, this mounts during the transition back to the Meter.
            <DeferredContent>
              <DrawSetup navigation={navigation} />
            </DeferredContent>
          )}
        </ScrollContent>
      </View>
      {displayedTimer && <StopControls />}
      <MeterSheets />
    </ScreenLayout>
  );
}
