import { useKeepAwake } from 'expo-keep-awake';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { useTimer } from '@/contexts/TimerContext';

import { TimerButton } from './TimerButton';

function KeepAwake() {
  useKeepAwake('running-timer', { suppressDeactivateWarnings: true });
  return null;
}

export function StopControls() {
  const { timer, stopDraw } = useTimer();
  return (
    <View className="grow gap-2 px-4 pb-2.5">
      {timer.status === 'running' && <KeepAwake />}
      <AppText variant="caption" color="muted" className="text-center">
        Close the nozzle and tap Stop together
      </AppText>
      <TimerButton label="Stop" onPress={stopDraw} />
    </View>
  );
}
