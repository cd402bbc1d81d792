import Feather from '@expo/vector-icons/Feather';

import { HeaderBar } from '@/components/HeaderBar';
import { IconButton, type IconProps } from '@/components/IconButton';
import type { ScreenProps } from '@/routes/types';

function SitesIcon(props: IconProps) {
  return <Feather name="map-pin" {...props} />;
}

function HelpIcon(props: IconProps) {
  return <Feather name="help-circle" {...props} />;
}

type Props = Pick<ScreenProps<'Meter'>, 'navigation'>;

export function MeterHeader({ navigation }: Props) {
  return (
    <HeaderBar title="DrawRate">
      <IconButton label="Sites" icon={SitesIcon} onPress={() => navigation.navigate('Sites')} />
      <IconButton label="Help" icon={HelpIcon} onPress={() => navigation.navigate('Help')} />
    </HeaderBar>
  );
}
