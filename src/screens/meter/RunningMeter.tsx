import { useKeepAwake } from 'expo-keep-awake';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { ScrollContent } from '@/components/ScrollContent';
import { useDrawLog } from '@/contexts/DrawLogContext';
import { useSettings } from '@/contexts/SettingsContext';
import { useTimer } from '@/contexts/TimerContext';
import { getTimingStartGal, isManualDraw, type StartedTimer } from '@/domain/timer';
import { formatDrawTags } from '@/utils/drawLabels';
import { formatGallons } from '@/utils/formatNumbers';

import { LiveEstimate } from './LiveEstimate';
import { MeterPanel } from './MeterPanel';
import { TimerButton } from './TimerButton';

function KeepAwake() {
  useKeepAwake('running-timer', { suppressDeactivateWarnings: true });
  return null;
}

type Props = { timer: StartedTimer };

export function RunningMeter({ timer }: Props) {
  const { selectedTags } = useSettings();
  const { getSiteName } = useDrawLog();
  const { stopDraw } = useTimer();
  const tagsLabel = formatDrawTags(selectedTags, getSiteName(selectedTags.siteId));

  return (
    <>
      {timer.status === 'running' && <KeepAwake />}
      <View className="shrink">
        <ScrollContent>
          {timer.status === 'running' && !isManualDraw(timer) ? (
            <LiveEstimate timer={timer} tagsLabel={tagsLabel} />
          ) : (
            <>
              <MeterPanel timer={timer} />
              <View accessible className="gap-0.5 rounded-xl border border-border bg-card p-3">
                <AppText variant="heading" numberOfLines={2} className="text-center">
                  {tagsLabel}
                </AppText>
                <AppText variant="caption" color="muted" className="text-center">
                  Started at {formatGallons(getTimingStartGal(timer))} gal
                </AppText>
              </View>
            </>
          )}
        </ScrollContent>
      </View>
      <View className="grow gap-2 px-4 pb-2.5">
        <AppText variant="caption" color="muted" className="text-center">
          Close the nozzle and tap Stop together
        </AppText>
        <TimerButton label="Stop" onPress={stopDraw} />
      </View>
    </>
  );
}
