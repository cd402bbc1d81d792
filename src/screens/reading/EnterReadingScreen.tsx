import { useState } from 'react';

import { useTimer } from '@/contexts/TimerContext';
import type { ScreenProps } from '@/routes/types';

import { DiscardDrawGuard } from './DiscardDrawGuard';
import { ReadingEditor } from './ReadingEditor';

export function EnterReadingScreen({ navigation }: ScreenProps<'EnterReading'>) {
  // Fixed at mount: Save and Discard reset the timer before the screen closes.
  const [timer] = useState(useTimer().timer);
  if (timer.status !== 'stopped') {
    throw new Error(`timer.status must be "stopped", but is "${timer.status}"`);
  }

  return (
    <>
      <ReadingEditor timer={timer} navigation={navigation} />
      <DiscardDrawGuard status="stopped" />
    </>
  );
}
