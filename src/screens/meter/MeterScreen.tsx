import Feather from '@expo/vector-icons/Feather';

import { HeaderBar } from '@/components/HeaderBar';
import { IconButton, type IconProps } from '@/components/IconButton';
import { ScreenLayout } from '@/components/ScreenLayout';
import { useTimer } from '@/contexts/TimerContext';
import { isStarted } from '@/domain/timer';
import type { ScreenProps } from '@/routes/types';

import { IdleMeter } from './IdleMeter';
import { MeterSheets } from './MeterSheets';
import { RunningMeter } from './RunningMeter';
import { StartControls } from './StartControls';

function SitesIcon(props: IconProps) {
  return <Feather name="map-pin" {...props} />;
}

function HelpIcon(props: IconProps) {
  return <Feather name="help-circle" {...props} />;
}

export function MeterScreen({ navigation }: ScreenProps<'Meter'>) {
  const { timer, prompt } = useTimer();
  // After a reboot, the stored start time gives no elapsed time to show.
  const isTiming = isStarted(timer) && prompt?.kind !== 'reboot';

  return (
    <ScreenLayout
      header={
        <HeaderBar title="DrawRate">
          <IconButton label="Sites" icon={SitesIcon} onPress={() => navigation.navigate('Sites')} />
          <IconButton label="Help" icon={HelpIcon} onPress={() => navigation.navigate('Help')} />
        </HeaderBar>
      }
      footer={!isTiming && <StartControls />}
    >
      {isTiming ? <RunningMeter timer={timer} /> : <IdleMeter navigation={navigation} />}
      <MeterSheets />
    </ScreenLayout>
  );
}
