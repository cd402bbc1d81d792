import { useState } from 'react';

import { isRunningCameraDraw, type TimerState } from '@/domain/timer';

import { LiveViewfinder } from './LiveViewfinder';
import { MeterPanel } from './MeterPanel';

type Props = { timer: TimerState };

/** The panel, and during a Camera draw the viewfinder that feeds its live estimate. */
export function MeterInstruments({ timer }: Props) {
  const [estimate, setEstimate] = useState<{ drawId: string; gpm: number }>();
  const isEstimating = isRunningCameraDraw(timer);

  return (
    <>
      <MeterPanel
        timer={timer}
        gpmLabel={isEstimating ? 'Live estimate' : 'Flow rate'}
        gpm={isEstimating && estimate?.drawId === timer.drawId ? estimate.gpm : null}
      />
      {isEstimating && (
        <LiveViewfinder
          timer={timer}
          onEstimate={(gpm) => setEstimate({ drawId: timer.drawId, gpm })}
        />
      )}
    </>
  );
}
