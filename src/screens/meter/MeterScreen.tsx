import { useDeferredValue, useEffect, useRef } from 'react';
import { View, type ScrollView } from 'react-native';

import { ScreenLayout } from '@/components/ScreenLayout';
import { ScrollContent } from '@/components/ScrollContent';
import { isStarted } from '@/domain/timer';
import type { ScreenProps } from '@/routes/types';

import { CurrentDrawSummary } from './CurrentDrawSummary';
import { DrawSetup } from './DrawSetup';
import { MeterHeader } from './MeterHeader';
import { MeterInstruments } from './MeterInstruments';
import { MeterSheets } from './MeterSheets';
import { StartControls } from './StartControls';
import { StopControls } from './StopControls';
import { useDisplayedTimer } from './useDisplayedTimer';

export function MeterScreen({ navigation }: ScreenProps<'Meter'>) {
  const timer = useDisplayedTimer();
  const isTiming = isStarted(timer);
  // The setup is large, so it mounts and unmounts one render after the rest has changed.
  const isSetupMounted = useDeferredValue(!isTiming);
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
          <MeterInstruments timer={timer} />
          {isTiming && <CurrentDrawSummary timer={timer} />}
          {isSetupMounted && (
            <View className={isTiming ? 'hidden' : 'gap-3'}>
              <DrawSetup navigation={navigation} />
            </View>
          )}
        </ScrollContent>
      </View>
      {isTiming && <StopControls />}
      <MeterSheets />
    </ScreenLayout>
  );
}
