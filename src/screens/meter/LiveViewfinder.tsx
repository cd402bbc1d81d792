import { useState } from 'react';
import { View } from 'react-native';

import { Viewfinder } from '@/components/Viewfinder';
import { estimateLiveGpm } from '@/domain/recognition';
import type { RunningTimer } from '@/domain/timer';
import { useIsShortScreen } from '@/hooks/useIsShortScreen';
import { useTotalRecognition } from '@/hooks/useTotalRecognition';

type Props = {
  timer: RunningTimer;
  onEstimate: (gpm: number) => void;
};

export function LiveViewfinder({ timer, onEstimate }: Props) {
  const isShortScreen = useIsShortScreen();
  const [isLastFrameUsable, setIsLastFrameUsable] = useState(false);
  const { preview, cameraStatus } = useTotalRecognition({
    onFrame(sample) {
      const gpm = sample && estimateLiveGpm(timer, sample);
      setIsLastFrameUsable(gpm !== null);
      if (gpm !== null) onEstimate(gpm);
    },
  });

  return (
    <View className="w-full" style={{ aspectRatio: isShortScreen ? 3.1 : 2.4 }}>
      <Viewfinder
        preview={preview}
        cameraStatus={cameraStatus}
        boxColor={isLastFrameUsable ? 'green' : 'text'}
      />
    </View>
  );
}
