import { useState } from 'react';

import { AppText } from '@/components/AppText';
import type { RunningTimer } from '@/domain/timer';
import { useIsShortScreen } from '@/hooks/useIsShortScreen';

import { LiveViewfinder } from './LiveViewfinder';
import { MeterPanel } from './MeterPanel';

type Props = { timer: RunningTimer; tagsLabel: string };

/** A new estimate re-renders the panel only: neither the camera view nor the Stop button. */
export function LiveEstimate({ timer, tagsLabel }: Props) {
  const isShortScreen = useIsShortScreen();
  const [gpm, setGpm] = useState<number | null>(null);

  return (
    <>
      <MeterPanel timer={timer} gpmLabel="Live estimate" gpm={gpm} />
      <LiveViewfinder timer={timer} onEstimate={setGpm} />
      {/* On a short screen, Stop needs the height. */}
      {!isShortScreen && (
        <AppText variant="captionStrong" numberOfLines={2} className="text-center">
          {tagsLabel}
        </AppText>
      )}
    </>
  );
}
