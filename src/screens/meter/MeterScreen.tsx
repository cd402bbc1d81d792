import { useEffect, useRef } from 'react';
import { View, type ScrollView } from 'react-native';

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
  const isTiming = isStarted(timer) && prompt?.kind !== 'reboot';
  const scrollViewRef = useRef<ScrollView>(null);

  useEffect(() => {
    if (isTiming) scrollViewRef.current?.scrollTo({ y: 0, animated: false });
  }, [isTiming]);

  return (
    <ScreenLayout
      header={<MeterHeader navigation={navigation} />}
      footer={!isTiming && <StartControls />}
    >
      <View className="shrink">
        <ScrollContent ref={scrollViewRef}>
          <MeterInstruments timer={isTiming ? timer : IDLE_TIMER} />
          {isTiming ? (
            <CurrentDrawSummary timer={timer} />
          ) : (
            // After Save, this mounts during the transition back to the Meter.
            <DeferredContent>
              <DrawSetup navigation={navigation} />
            </DeferredContent>
          )}
        </ScrollContent>
      </View>
      {isTiming && <StopControls />}
      <MeterSheets />
    </ScreenLayout>
  );
}
